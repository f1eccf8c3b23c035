import { formatPhone } from '../../utils/names';
import { findNameRange, findPhoneRange } from '../../utils/search';

export function getDisplayName({ name, phone }) {
  return name || formatPhone(phone);
}

/**
 * The two lines of a contact's row, each `{text, range}`, where `range` is the match of the search `query`.
 * The second line is the phone, unless only the e-mail shows why the contact matched.
 */
export function buildRowLines(contact, query) {
  const formattedPhone = formatPhone(contact.phone);
  const name = { text: contact.name, range: findNameRange(contact.name, query) };
  const phone = { text: formattedPhone, range: findPhoneRange(formattedPhone, query) };
  const email = { text: contact.email, range: findNameRange(contact.email, query) };
  if (!contact.name) return [phone, contact.email ? email : { text: 'No name yet', range: null }];
  return [name, email.range && !name.range && !phone.range ? email : phone];
}

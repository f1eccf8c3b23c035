import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}

/** The first character of the first and of the last word. Scripts without capitals get one character. */
export function getInitials(name) {
  const firstCharacters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  const [first] = firstCharacters;
  const hasCase = first.toUpperCase() !== first.toLowerCase();
  return (hasCase && firstCharacters.length > 1 ? first + firstCharacters.at(-1) : first).toUpperCase();
}

export function formatPhone(phone) {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

export function getContactTitle({ contactName, contactPhone }) {
  return contactName || formatPhone(contactPhone);
}

/** For sentences such as "Maya will receive". */
export function getContactShortName({ contactName }) {
  return getFirstName(contactName) || 'This customer';
}

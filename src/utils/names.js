import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}

/**
 * The first letter of the first and of the last word. Scripts without capitals get one letter, and a name
 * without a letter gets its first character.
 */
export function getInitials(name) {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  if (letters.length === 0) return [...name.trim()][0] ?? '';
  const [first] = letters;
  const hasCase = first.toUpperCase() !== first.toLowerCase();
  return (hasCase && letters.length > 1 ? first + letters.at(-1) : first).toUpperCase();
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

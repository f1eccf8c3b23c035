export const MAX_TEXT_LENGTH = 4096;

/** The user's words for a `text` past `maxLength`, or undefined. It counts code points, as the server does. */
export function getLengthError(text, maxLength) {
  const excessLength = [...text.trim()].length - maxLength;
  if (excessLength <= 0) return undefined;
  return `The limit is ${maxLength.toLocaleString('en')} characters. Remove ${excessLength.toLocaleString('en')}.`;
}

/** react-hook-form rules for a required text. */
export function buildTextRules(blankMessage, maxLength) {
  return { validate: (text) => (text.trim() === '' ? blankMessage : getLengthError(text, maxLength)) };
}

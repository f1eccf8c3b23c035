import { formatNumber } from './formatCount';

export const MAX_TEXT_LENGTH = 4096;

// Anything but whitespace, control and format characters, combining marks, and the Hangul and Braille blanks.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;

/** Whether `text` has no visible character. `trim()` keeps zero-width ones. */
export function isBlank(text) {
  return !VISIBLE_CHARACTER_PATTERN.test(text);
}

/** The user's words for a `text` past `maxLength`, or undefined. It counts code points, as the server does. */
export function getLengthError(text, maxLength) {
  const excessLength = [...text.trim()].length - maxLength;
  if (excessLength <= 0) return undefined;
  return `The limit is ${formatNumber(maxLength)} characters. Remove ${formatNumber(excessLength)}.`;
}

/** react-hook-form rules for a required text. */
export function buildTextRules(blankMessage, maxLength) {
  return { validate: (text) => (isBlank(text) ? blankMessage : getLengthError(text, maxLength)) };
}

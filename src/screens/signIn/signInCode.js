import { parseDigits } from 'libphonenumber-js/min';

export const CODE_LENGTH = 6;

/** The code after the field's text changes to `text`. A whole code pasted after `previousCode` replaces it. */
export function parseCodeInput(text, previousCode) {
  const digits = parseDigits(text);
  const isCodeAppended =
    digits.startsWith(previousCode) && digits.length === previousCode.length + CODE_LENGTH;
  return isCodeAppended ? digits.slice(-CODE_LENGTH) : digits.slice(0, CODE_LENGTH);
}

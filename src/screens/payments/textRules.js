export const MAX_TITLE_LENGTH = 100;
export const MAX_DESCRIPTION_LENGTH = 200;

/** As the server stores a title or a description. */
export function collapseWhitespace(text) {
  return text.trim().replace(/\s+/g, ' ');
}

/** The react-hook-form rules of a required line of text. */
export function buildLineRules(requiredMessage, maxLength) {
  function validate(text) {
    const { length } = [...collapseWhitespace(text)];
    if (length === 0) return requiredMessage;
    return length <= maxLength || `Use at most ${maxLength} characters. Remove ${length - maxLength}.`;
  }
  return { validate };
}

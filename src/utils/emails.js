const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

/** react-hook-form rules and TextField props of an e-mail field. */
export const EMAIL_RULES = {
  pattern: { value: EMAIL_PATTERN, message: "That doesn't look like an e-mail address." },
};
export const EMAIL_INPUT_PROPS = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false };

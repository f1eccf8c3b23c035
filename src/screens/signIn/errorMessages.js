export const SIGN_IN_ERROR_MESSAGES = {
  no_invitation: 'No invitation found for this e-mail',
  invalid: "That doesn't look like an e-mail address",
  email_failed: "We couldn't send the e-mail. Try again in a moment.",
  code_incorrect: "That code isn't right. Check the latest e-mail.",
  code_expired: 'That code no longer works. Ask for a new one.',
};

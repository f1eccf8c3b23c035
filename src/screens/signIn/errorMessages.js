import { EMAIL_RULES } from '../../utils/emails';

export const SIGN_IN_ERROR_MESSAGES = {
  no_invitation: 'No invitation found for this e-mail',
  invalid: EMAIL_RULES.pattern.message,
  email_failed: "We couldn't send the e-mail. Try again in a moment.",
  code_incorrect: "That code isn't right. Check the latest e-mail.",
  code_expired: 'That code no longer works. Ask for a new one.',
};

const EXPIRED_LINK_MESSAGE = 'That link no longer works. Ask for a new code.';

export const LINK_ERROR_MESSAGES = {
  no_invitation: SIGN_IN_ERROR_MESSAGES.no_invitation,
  invalid: EXPIRED_LINK_MESSAGE,
  code_incorrect: EXPIRED_LINK_MESSAGE,
  code_expired: EXPIRED_LINK_MESSAGE,
};

export const PROVIDER_ERROR_MESSAGES = {
  no_invitation: SIGN_IN_ERROR_MESSAGES.no_invitation,
  email_unverified: "That account's e-mail isn't verified. Verify it there, or sign in with a code.",
  provider_failed: "That sign-in didn't work. Try again, or sign in with a code.",
  invalid_grant: 'That sign-in expired. Try again.',
};

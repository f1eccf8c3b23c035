import { EMAIL_RULES } from '../../utils/emails';

export const TEAM_ERROR_MESSAGES = {
  invalid: EMAIL_RULES.pattern.message,
  already_member: "They're already on the team.",
  already_invited: "They're already invited. Open their invitation to send it again.",
  last_admin: 'The studio needs an admin. Make someone else an admin first.',
  email_failed: "We couldn't send the e-mail. Try again in a moment.",
  not_found: "They're no longer on the team.",
  throttled: "That's a lot of invitations. Try again in an hour.",
};

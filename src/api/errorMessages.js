const COMMON_MESSAGES = {
  network_error: "Can't reach Foyer. Check your connection.",
  timeout: 'That took too long. Check your connection.',
  throttled: 'Too many tries. Wait a few minutes.',
  permission_denied: 'Only an admin can do that.',
  not_found: 'That no longer exists.',
  invalid: "Some of that isn't valid. Check it and try again.",
  body_too_large: "That's too large to send.",
  body_too_long: 'That message is too long.',
  window_closed: 'The 24-hour reply window has closed.',
  too_many_classes: 'A studio can have 200 classes. Delete one first.',
  too_many_members: 'A studio can have 500 people. Remove someone or revoke an invitation first.',
  too_many_quick_replies: 'A studio can have 1,000 quick replies. Delete one first.',
  too_many_tags: 'A studio can have 500 tags. Delete one first.',
  too_many_templates: 'A studio can have 500 templates. Delete one first.',
};

/**
 * Returns the user's words for an API error.
 *
 * @param {import('./types').ApiError} error
 * @param {Record<string, string>} [messages] The caller's own texts, by error code.
 */
export function getErrorMessage(error, messages) {
  return messages?.[error?.code] ?? COMMON_MESSAGES[error?.code] ?? 'Something went wrong. Try again.';
}

/** Whether the same request can succeed later. */
export function isRetryable(error) {
  return error.status === 0 || error.status === 429 || error.status >= 500;
}

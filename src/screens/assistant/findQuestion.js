const MAX_BURST_GAP_MS = 30_000;

/**
 * Returns the customer's latest burst of consecutive messages as one text, or '' if there is none.
 *
 * @param {import('../../api/types').Message[]} messages Newest first.
 * @param {string} [beforeMessageId] Only messages older than this one count.
 */
export function findQuestion(messages, beforeMessageId) {
  const burst = [];
  for (const message of messages.slice(messages.findIndex(({ id }) => id === beforeMessageId) + 1)) {
    const isInbound = message.senderType === 'contact';
    const gapMs = Date.parse(burst[0]?.createdAt) - Date.parse(message.createdAt);
    if (burst.length > 0 && (!isInbound || gapMs > MAX_BURST_GAP_MS)) break;
    if (isInbound) burst.unshift(message);
  }
  return burst
    .map(({ body }) => body)
    .join(' ')
    .trim();
}

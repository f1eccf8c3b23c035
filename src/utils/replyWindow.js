import { addHours } from 'date-fns/addHours';

import { formatDuration } from './dates';

const REPLY_WINDOW_HOURS = 24;

/** When free-form sending ends, in milliseconds. It is 0 for a contact who has never written. */
export function getWindowEnd({ lastInboundAt }) {
  return lastInboundAt ? addHours(lastInboundAt, REPLY_WINDOW_HOURS).getTime() : 0;
}

/** "23 h to reply", or null once the window is closed. */
export function formatWindowTimeLeft(conversation, now) {
  const windowEnd = getWindowEnd(conversation);
  // One millisecond less, so that a full window reads "23 h" and not "1 d".
  return now < windowEnd
    ? `${formatDuration(Math.max(now, Date.parse(conversation.lastInboundAt)), windowEnd - 1)} to reply`
    : null;
}

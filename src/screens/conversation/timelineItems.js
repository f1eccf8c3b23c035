import { isSameDay } from 'date-fns/isSameDay';

import { compareMessages } from '../../store/messages/entities';

const GROUP_INTERVAL_MS = 5 * 60 * 1000;

function areGrouped(older, newer) {
  return (
    older.senderType === newer.senderType &&
    older.senderMemberId === newer.senderMemberId &&
    older.status !== 'failed' &&
    Date.parse(newer.createdAt) - Date.parse(older.createdAt) < GROUP_INTERVAL_MS
  );
}

/** The oldest of the last `count` inbound messages as of `version`. Undefined while it is in an unloaded page. */
function findFirstUnreadMessage(messages, { count, version }) {
  return messages.filter(
    ({ direction, createdSequence }) => direction === 'in' && createdSequence <= version,
  )[count - 1];
}

/** Messages in flight stay the newest. One that failed to send sorts by its time, before any later reply. */
function sortMessages(messages) {
  const isInFlight = ({ isUnsent, status }) => isUnsent && status !== 'failed';
  const settledMessages = messages.filter((message) => !isInFlight(message));
  return [...messages.filter(isInFlight), ...settledMessages.sort(compareMessages)];
}

/** Messages and notes as `[{message} or {note}]`, newest first. The messages keep their order. */
function mergeEntries(messages, notes, hasOlderPage) {
  const entries = [];
  const remainingNotes = [...notes];
  for (const message of messages) {
    while (remainingNotes[0]?.createdAt > message.createdAt) entries.push({ note: remainingNotes.shift() });
    entries.push({ message });
  }
  return hasOlderPage ? entries : [...entries, ...remainingNotes.map((note) => ({ note }))];
}

/**
 * Turns `messages` and `notes` (each newest first) into list items (newest first): messages with `isGroupStart`
 * and `isGroupEnd`, notes, a separator before each day, and a divider before the `unreadRange`.
 */
export function buildTimelineItems({ messages, notes = [], hasOlderPage = false, unreadRange }) {
  const firstUnreadMessage = unreadRange && findFirstUnreadMessage(messages, unreadRange);
  const items = [];
  let previousTimestamp = null;
  for (const { message, note } of mergeEntries(sortMessages(messages), notes, hasOlderPage).reverse()) {
    const { id, createdAt } = message ?? note;
    if (!previousTimestamp || !isSameDay(previousTimestamp, createdAt)) {
      items.push({ type: 'day', key: `day:${id}`, timestamp: createdAt });
    }
    previousTimestamp = createdAt;
    if (note) {
      items.push({ type: 'note', key: id, note });
      continue;
    }
    if (message === firstUnreadMessage)
      items.push({ type: 'unread', key: 'unread', count: unreadRange.count });

    const previousItem = items.at(-1);
    const continuesGroup = previousItem.type === 'message' && areGrouped(previousItem.message, message);
    if (continuesGroup) previousItem.isGroupEnd = false;
    items.push({ type: 'message', key: id, message, isGroupStart: !continuesGroup, isGroupEnd: true });
  }
  return items.reverse();
}

import { isSameDay } from 'date-fns/isSameDay';

const GROUP_INTERVAL_MS = 5 * 60 * 1000;

function areGrouped(older, newer) {
  return (
    older.senderType === newer.senderType &&
    older.senderMemberId === newer.senderMemberId &&
    older.status !== 'failed' &&
    Date.parse(newer.createdAt) - Date.parse(older.createdAt) < GROUP_INTERVAL_MS
  );
}

/**
 * Turns `messages` (newest first) into list items (newest first): bubbles that know where their group starts
 * and ends, a separator before each day, and the divider before `unreadMarker.messageId`.
 */
export function buildTimelineItems({ messages, unreadMarker }) {
  const items = [];
  for (const message of [...messages].reverse()) {
    const previousMessage = items.at(-1)?.message;
    if (!previousMessage || !isSameDay(previousMessage.createdAt, message.createdAt)) {
      items.push({ type: 'day', key: `day:${message.id}`, timestamp: message.createdAt });
    }
    if (message.id === unreadMarker?.messageId)
      items.push({ type: 'unread', key: 'unread', count: unreadMarker.count });

    const previousItem = items.at(-1);
    const continuesGroup = previousItem.type === 'message' && areGrouped(previousItem.message, message);
    if (continuesGroup) previousItem.isGroupEnd = false;
    items.push({
      type: 'message',
      key: message.id,
      message,
      isGroupStart: !continuesGroup,
      isGroupEnd: true,
    });
  }
  return items.reverse();
}

/** The oldest of the last `unreadCount` inbound messages, or null when nothing is unread. */
export function findUnreadMarker(messages, unreadCount) {
  const unreadMessages = messages.filter(({ direction }) => direction === 'in').slice(0, unreadCount);
  return unreadMessages.length > 0
    ? { messageId: unreadMessages.at(-1).id, count: unreadMessages.length }
    : null;
}

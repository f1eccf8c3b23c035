import { compareConversations } from '../../store/conversations/entities';

/**
 * The rows to show while the list is scrolled down, given the rows as they were when scrolling began.
 * Those keep their order, later pages follow them, and a new row that sorts before the last one is omitted.
 */
export function applyFrozenOrder(rows, frozenRows) {
  const frozenIndexes = new Map(frozenRows.map(({ id }, index) => [id, index]));
  const lastFrozenRow = frozenRows.at(-1);
  const keptRows = rows
    .filter(({ id }) => frozenIndexes.has(id))
    .sort((a, b) => frozenIndexes.get(a.id) - frozenIndexes.get(b.id));
  const laterRows = rows.filter(
    (row) => !frozenIndexes.has(row.id) && (!lastFrozenRow || compareConversations(row, lastFrozenRow) > 0),
  );
  return { rows: [...keptRows, ...laterRows], laterRows };
}

/** Whether `rows` has an inbound message newer than every message of `frozenRows`. */
export function hasNewMessages(rows, frozenRows) {
  const newestFrozenTime = frozenRows.reduce(
    (newest, { lastMessageAt }) => (lastMessageAt > newest ? lastMessageAt : newest),
    '',
  );
  return rows.some(({ lastInboundAt }) => lastInboundAt !== null && lastInboundAt > newestFrozenTime);
}

import { compareConversations } from '../../store/conversations/entities';

/**
 * The rows to show while the list is scrolled down, given the rows as they were when scrolling began.
 * Those keep their order, later pages follow them, and a row that would enter above waits for the top.
 */
export function applyHeldOrder(rows, heldRows) {
  const heldIndexes = new Map(heldRows.map(({ id }, index) => [id, index]));
  const lastHeldRow = heldRows.at(-1);
  const keptRows = rows
    .filter(({ id }) => heldIndexes.has(id))
    .sort((a, b) => heldIndexes.get(a.id) - heldIndexes.get(b.id));
  const laterRows = rows.filter(
    (row) => !heldIndexes.has(row.id) && (!lastHeldRow || compareConversations(row, lastHeldRow) > 0),
  );
  return { rows: [...keptRows, ...laterRows], laterRows };
}

/** Whether a customer wrote after everything that `heldRows` showed. */
export function hasNewMessages(rows, heldRows) {
  const newestHeldTime = heldRows.reduce(
    (newest, { lastMessageAt }) => (lastMessageAt > newest ? lastMessageAt : newest),
    '',
  );
  return rows.some(({ lastInboundAt }) => lastInboundAt !== null && lastInboundAt > newestHeldTime);
}

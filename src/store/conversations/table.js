import { mergeByVersion } from '../mergeByVersion';
import { eventsReceived, resyncCompleted, syncReset } from '../sync/actions';
import { compareConversations, createTombstone } from './entities';
import { conversationNotFound, conversationsReceived, pageReceived } from './slice';

// `entities` holds conversations and tombstones by id. `sortedRows` indexes the conversations in list order.
const EMPTY_TABLE = { entities: {}, sortedRows: [] };

/** Binary search: the index that `row` has, or would have, in `sortedRows`. */
function findSortedIndex(sortedRows, row) {
  let [low, high] = [0, sortedRows.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareConversations(sortedRows[middle], row) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the table of `entities`, which differs from `table.entities` at most in `changedIds`. */
export function updateTable(table, entities, changedIds) {
  if (entities === table.entities) return table;
  const sortedRows = table.sortedRows.slice();
  for (const id of new Set(changedIds)) {
    const [oldRow, newRow] = [table.entities[id], entities[id]];
    if (oldRow && !oldRow.isDeleted) sortedRows.splice(findSortedIndex(sortedRows, oldRow), 1);
    if (newRow && !newRow.isDeleted) sortedRows.splice(findSortedIndex(sortedRows, newRow), 0, newRow);
  }
  return { entities, sortedRows };
}

function mergeConversations(table, conversations) {
  const ids = conversations.map(({ id }) => id);
  return updateTable(table, mergeByVersion(table.entities, conversations), ids);
}

/** A plain reducer: Immer would walk the whole table after each event, to freeze it. */
export function reduceConversationTable(table = EMPTY_TABLE, { type, payload }) {
  switch (type) {
    case syncReset.type:
      return EMPTY_TABLE;
    case conversationsReceived.type:
      return mergeConversations(table, payload);
    case pageReceived.type:
      return mergeConversations(table, payload.results);
    case eventsReceived.type:
    case resyncCompleted.type:
      return mergeConversations(table, payload.conversations);
    case conversationNotFound.type:
      // Ids are never reused, so no version can bring the conversation back.
      return mergeConversations(table, [createTombstone({ id: payload, version: Number.MAX_SAFE_INTEGER })]);
    default:
      return table;
  }
}

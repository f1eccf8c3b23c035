import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { selectCachedRowsById } from '../cache/selectors';
import { selectMemberId } from '../session/selectors';
import { applyChanges, compareConversations } from './entities';
import { createListPredicate } from './listKeys';
import { UNLOADED_LIST } from './slice';
import { updateTable } from './table';

export const selectLists = (state) => state.conversations.lists;
export const selectList = (state, listKey) => selectLists(state)[listKey] ?? UNLOADED_LIST;

/** The server's entities and tombstones, without optimistic changes. */
export const selectServerEntities = (state) => state.conversationTable.entities;

/** The table with the optimistic changes applied. */
const selectTable = createSelector(
  [(state) => state.conversationTable, (state) => state.conversations.overlays],
  (serverTable, overlays) => {
    const pendingRequests = Object.values(overlays);
    if (pendingRequests.length === 0) return serverTable;
    const entities = { ...serverTable.entities };
    for (const { ids, changes } of pendingRequests) {
      for (const id of ids) {
        if (entities[id] && !entities[id].isDeleted) entities[id] = applyChanges(entities[id], changes);
      }
    }
    const changedIds = pendingRequests.flatMap(({ ids }) => ids);
    return updateTable(serverTable, entities, changedIds);
  },
);

export const selectIsConversationDeleted = (state, id) => Boolean(selectServerEntities(state)[id]?.isDeleted);

/** @returns {import('../../api/types').Conversation | undefined} The live entity, or else its cached copy. */
export function selectConversation(state, id) {
  const conversation = selectTable(state).entities[id] ?? selectCachedRowsById(state)[id];
  return conversation?.isDeleted ? undefined : conversation;
}

function deriveRows(sortedRows, listKey, memberId, boundarySortKey) {
  const matchesFilter = createListPredicate(listKey, memberId);
  return sortedRows.filter(
    (row) => matchesFilter(row) && (!boundarySortKey || compareConversations(row, boundarySortKey) <= 0),
  );
}

// One entry for each list that can be on screen or cached at the same time.
const deriveRowsMemoized = lruMemoize(deriveRows, { maxSize: 4 });

const selectOfflineRows = createSelector([selectCachedRowsById, selectTable], (cachedRows, { entities }) =>
  Object.values(cachedRows)
    .map((row) => entities[row.id] ?? row)
    .filter(({ isDeleted }) => !isDeleted)
    .sort(compareConversations),
);

const NO_ROWS = [];

/**
 * The conversations of a list, in order: those that match its filter and sort at or before its boundary.
 * Until its first page arrives, a list shows its part of "all", and until then its part of the offline cache.
 */
export function selectListRows(state, listKey) {
  const list = selectList(state, listKey);
  if (!list.isLoaded && listKey === 'archived') return NO_ROWS;
  const { isLoaded, boundarySortKey } = list.isLoaded ? list : selectList(state, 'all');
  const sortedRows = isLoaded ? selectTable(state).sortedRows : selectOfflineRows(state);
  return deriveRowsMemoized(sortedRows, listKey, selectMemberId(state), boundarySortKey);
}

export function selectHasListFailed(state, listKey) {
  const list = selectList(state, listKey);
  return list.hasFailed || (!list.isLoaded && state.sync.hasResetFailed);
}

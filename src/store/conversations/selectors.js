import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { selectCachedRowsById } from '../cache/selectors';
import { selectMemberId } from '../session/selectors';
import { applyChanges, compareConversations } from './entities';
import { createListPredicate } from './listKeys';
import { UNLOADED_LIST } from './slice';

export const selectLists = (state) => state.conversations.lists;
export const selectList = (state, listKey) => selectLists(state)[listKey] ?? UNLOADED_LIST;

/** The server's entities and tombstones, without optimistic changes. */
export const selectServerEntities = (state) => state.conversations.entities;

const selectEntities = createSelector(
  [selectServerEntities, (state) => state.conversations.overlays],
  (serverEntities, overlays) => {
    const pendingRequests = Object.values(overlays);
    if (pendingRequests.length === 0) return serverEntities;
    const entities = { ...serverEntities };
    for (const { ids, changes } of pendingRequests) {
      for (const id of ids) {
        if (entities[id] && !entities[id].isDeleted) entities[id] = applyChanges(entities[id], changes);
      }
    }
    return entities;
  },
);

export const selectIsConversationDeleted = (state, id) => Boolean(selectServerEntities(state)[id]?.isDeleted);

/** @returns {import('../../api/types').Conversation | undefined} The live entity, or else its cached copy. */
export function selectConversation(state, id) {
  const conversation = selectEntities(state)[id] ?? selectCachedRowsById(state)[id];
  return conversation?.isDeleted ? undefined : conversation;
}

function deriveRows(entities, listKey, memberId, boundarySortKey) {
  const matchesFilter = createListPredicate(listKey, memberId);
  return Object.values(entities)
    .filter(
      (row) => matchesFilter(row) && (!boundarySortKey || compareConversations(row, boundarySortKey) <= 0),
    )
    .sort(compareConversations);
}

// One entry for each list that can be on screen or cached at the same time.
const deriveRowsMemoized = lruMemoize(deriveRows, { maxSize: 4 });

const selectOfflineRowsById = createSelector([selectCachedRowsById, selectEntities], (cachedRows, entities) =>
  Object.fromEntries(Object.keys(cachedRows).map((id) => [id, entities[id] ?? cachedRows[id]])),
);

const NO_ROWS = [];

/**
 * The conversations of a list, in order: those that match its filter and sort at or before its boundary.
 * Until its first page arrives, a list shows its part of "all", and until then its part of the offline cache.
 */
export function selectListRows(state, listKey) {
  const memberId = selectMemberId(state);
  const list = selectList(state, listKey);
  if (list.isLoaded)
    return deriveRowsMemoized(selectEntities(state), listKey, memberId, list.boundarySortKey);
  if (listKey === 'archived') return NO_ROWS;

  const allList = selectList(state, 'all');
  if (allList.isLoaded)
    return deriveRowsMemoized(selectEntities(state), listKey, memberId, allList.boundarySortKey);
  return deriveRowsMemoized(selectOfflineRowsById(state), listKey, memberId, null);
}

export function selectHasListFailed(state, listKey) {
  const list = selectList(state, listKey);
  return list.hasFailed || (!list.isLoaded && state.sync.hasResetFailed);
}

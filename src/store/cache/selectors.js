import { createSelector } from '@reduxjs/toolkit';

export const selectCachedInboxRows = (state) => state.cachedInbox.rows;

export const selectCacheEntries = createSelector(
  [(state) => state.cachedConversations],
  ({ _persist, ...entries }) => entries,
);

export const selectCachedMessages = (state, conversationId) =>
  state.cachedConversations[conversationId]?.messages;
export const selectCachedNotes = (state, conversationId) => state.cachedConversations[conversationId]?.notes;

export const selectCachedRowsById = createSelector(
  [selectCachedInboxRows, selectCacheEntries],
  (rows, entries) => {
    const openedRows = Object.values(entries).flatMap(({ conversation }) => conversation ?? []);
    return Object.fromEntries([...openedRows, ...rows].map((row) => [row.id, row]));
  },
);

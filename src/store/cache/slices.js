import { createAction, createSlice } from '@reduxjs/toolkit';

import { canDeleteConversations, listDeletedIds } from '../conversations/deletions';
import { MAX_TIMELINE_COUNT, timelineOpened } from '../messages/slice';

/** Payload: `{inboxRows?, entries}`, where `entries` maps conversation ids to `{conversation?, messages?}`. */
export const cacheUpdated = createAction('cache/updated');
/** Payload: `{conversationId, notes}`. */
export const notesCached = createAction('cache/notesCached');

/** The inbox's first page. */
export const cachedInboxSlice = createSlice({
  name: 'cachedInbox',
  initialState: { rows: [] },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(cacheUpdated, (state, { payload }) => {
        if (payload.inboxRows) state.rows = payload.inboxRows;
      })
      .addMatcher(canDeleteConversations, (state, action) => {
        const deletedIds = listDeletedIds(action);
        if (deletedIds.length > 0) state.rows = state.rows.filter(({ id }) => !deletedIds.includes(id));
      }),
});

/** The last opened conversations: `{[id]: {openIndex, conversation?, messages?, notes?}}`. */
export const cachedConversationsSlice = createSlice({
  name: 'cachedConversations',
  initialState: {},
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(timelineOpened, (state, { payload: id }) => {
        const lastOpenIndex = Math.max(0, ...Object.values(state).map(({ openIndex }) => openIndex));
        state[id] = { ...state[id], openIndex: lastOpenIndex + 1 };
        // An entry with nothing to read, opened while offline, is evicted before any readable one.
        const getRank = (key) => (key === id || state[key].messages ? state[key].openIndex : 0);
        const rankedIds = Object.keys(state).sort((a, b) => getRank(b) - getRank(a));
        for (const evictedId of rankedIds.slice(MAX_TIMELINE_COUNT + 1)) delete state[evictedId];
      })
      .addCase(cacheUpdated, (state, { payload }) => {
        for (const [id, entry] of Object.entries(payload.entries)) Object.assign(state[id], entry);
        const readableIds = Object.keys(state).filter((id) => state[id].messages);
        readableIds.sort((a, b) => state[b].openIndex - state[a].openIndex);
        for (const evictedId of readableIds.slice(MAX_TIMELINE_COUNT)) delete state[evictedId];
      })
      .addCase(notesCached, (state, { payload: { conversationId, notes } }) => {
        if (state[conversationId]) state[conversationId].notes = notes;
      })
      .addMatcher(canDeleteConversations, (state, action) => {
        for (const id of listDeletedIds(action)) delete state[id];
      }),
});

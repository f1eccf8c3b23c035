import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';

import { mergeByVersion } from '../mergeByVersion';
import { eventsReceived, resyncCompleted, syncReset } from '../sync/actions';
import { createTombstone, getConversationSortKey } from './entities';

export const UNLOADED_LIST = {
  isLoaded: false,
  nextCursor: null,
  boundarySortKey: null,
  isNextPageRequested: false,
  hasFailed: false,
};

// The table is replaced, not drafted: Immer would create a proxy for each entity that the merge reads.
function mergeConversations(state, conversations) {
  state.entities = mergeByVersion(original(state).entities, conversations);
}

export const conversationsSlice = createSlice({
  name: 'conversations',
  initialState: { entities: {}, lists: {}, overlays: {} },
  reducers: {
    conversationsReceived(state, { payload: conversations }) {
      mergeConversations(state, conversations);
    },
    /** The server's `not_found`, never a proxy's 404. Ids are never reused, so no version can bring the conversation back. */
    conversationNotFound(state, { payload: id }) {
      mergeConversations(state, [createTombstone({ id, version: Number.MAX_SAFE_INTEGER })]);
    },
    listOpened(state, { payload: listKey }) {
      state.lists[listKey] ??= UNLOADED_LIST;
    },
    nextPageRequested(state, { payload: listKey }) {
      const list = state.lists[listKey];
      if (list?.nextCursor) state.lists[listKey] = { ...list, isNextPageRequested: true, hasFailed: false };
    },
    pageReceived(state, { payload: { listKey, results, nextCursor } }) {
      mergeConversations(state, results);
      const boundarySortKey = nextCursor ? getConversationSortKey(results.at(-1)) : null;
      state.lists[listKey] = { ...UNLOADED_LIST, isLoaded: true, nextCursor, boundarySortKey };
    },
    pageFailed(state, { payload: listKey }) {
      state.lists[listKey] = { ...state.lists[listKey], isNextPageRequested: false, hasFailed: true };
    },
    overlayAdded(state, { payload: { requestId, ids, changes } }) {
      state.overlays[requestId] = { ids, changes };
    },
    overlayRemoved(state, { payload: requestId }) {
      delete state.overlays[requestId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(syncReset, (state) => {
        state.entities = {};
        for (const listKey of Object.keys(state.lists)) state.lists[listKey] = UNLOADED_LIST;
      })
      .addMatcher(isAnyOf(eventsReceived, resyncCompleted), (state, { payload }) => {
        mergeConversations(state, payload.conversations);
      }),
});

export const {
  conversationsReceived,
  conversationNotFound,
  listOpened,
  nextPageRequested,
  pageReceived,
  pageFailed,
  overlayAdded,
  overlayRemoved,
} = conversationsSlice.actions;

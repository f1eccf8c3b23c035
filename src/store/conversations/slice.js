import { createAction, createSlice } from '@reduxjs/toolkit';

import { syncReset } from '../sync/actions';
import { getConversationSortKey } from './entities';

/** Payload: conversations from a response. */
export const conversationsReceived = createAction('conversations/conversationsReceived');
/** Payload: an id for which the server, and not a proxy, answered `not_found`. */
export const conversationNotFound = createAction('conversations/conversationNotFound');

export const UNLOADED_LIST = {
  isLoaded: false,
  nextCursor: null,
  boundarySortKey: null,
  isNextPageRequested: false,
  hasFailed: false,
};

/** The lists and the optimistic changes. The conversations themselves are in table.js. */
export const conversationsSlice = createSlice({
  name: 'conversations',
  initialState: { lists: {}, overlays: {} },
  reducers: {
    listOpened(state, { payload: listKey }) {
      state.lists[listKey] ??= UNLOADED_LIST;
    },
    nextPageRequested(state, { payload: listKey }) {
      const list = state.lists[listKey];
      if (list?.nextCursor) state.lists[listKey] = { ...list, isNextPageRequested: true, hasFailed: false };
    },
    pageReceived(state, { payload: { listKey, results, nextCursor } }) {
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
    builder.addCase(syncReset, (state) => {
      for (const listKey of Object.keys(state.lists)) state.lists[listKey] = UNLOADED_LIST;
    }),
});

export const { listOpened, nextPageRequested, pageReceived, pageFailed, overlayAdded, overlayRemoved } =
  conversationsSlice.actions;

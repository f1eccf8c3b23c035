import { nanoid } from '@reduxjs/toolkit';

import { bindDispatchToEpoch } from '../sync/epoch';
import { getListParams } from './listKeys';
import { selectList } from './selectors';
import {
  conversationNotFound,
  conversationsReceived,
  overlayAdded,
  overlayRemoved,
  pageFailed,
  pageReceived,
} from './slice';

export const PAGE_SIZE = 30;
export const MAX_BULK_SIZE = 200;

/** Fetches the first page of an unloaded list, or the page after its boundary. */
export function fetchPage(listKey) {
  return async (dispatch, getState, { request }) => {
    const dispatchInEpoch = bindDispatchToEpoch(dispatch, getState);
    const cursor = selectList(getState(), listKey).nextCursor;
    const params = { ...getListParams(listKey), cursor, limit: PAGE_SIZE };
    try {
      dispatchInEpoch(pageReceived({ listKey, ...(await request({ url: '/conversations', params })) }));
    } catch (error) {
      dispatchInEpoch(pageFailed(listKey));
      // Only a first page is retried automatically. A later one shows Retry in place.
      if (!cursor) throw error;
    }
  };
}

export function fetchConversation(id) {
  return async (dispatch, getState, { request }) => {
    const dispatchInEpoch = bindDispatchToEpoch(dispatch, getState);
    try {
      dispatchInEpoch(conversationsReceived([await request({ url: `/conversations/${id}` })]));
    } catch (error) {
      if (error.code !== 'not_found') throw error;
      dispatchInEpoch(conversationNotFound(id));
    }
  };
}

async function requestUpdate(request, ids, changes) {
  if (ids.length === 1)
    return [await request({ method: 'PATCH', url: `/conversations/${ids[0]}`, data: changes })];
  return (await request({ method: 'POST', url: '/conversations/bulk', data: { ...changes, ids } })).results;
}

/**
 * Shows `changes` at once and sends them. Rejects with an ApiError, after which the overlay is gone.
 * Updates are sent in order, so that an Undo cannot overtake its action.
 */
export function updateConversations(ids, changes) {
  return async (dispatch, getState, { request, runInOrder }) => {
    const dispatchInEpoch = bindDispatchToEpoch(dispatch, getState);
    const requestId = nanoid();
    dispatch(overlayAdded({ requestId, ids, changes }));
    try {
      const conversations = await runInOrder('updates', () => requestUpdate(request, ids, changes));
      dispatchInEpoch(conversationsReceived(conversations));
    } finally {
      dispatch(overlayRemoved(requestId));
    }
  };
}

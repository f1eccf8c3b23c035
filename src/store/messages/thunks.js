import { conversationNotFound } from '../conversations/slice';
import { bindDispatchToEpoch } from '../sync/epoch';
import { selectTimeline } from './selectors';
import {
  messagesReceived,
  olderPageFailed,
  olderPageReceived,
  refreshFailed,
  refreshReceived,
  refreshSent,
  timelineReset,
} from './slice';

/** Fetches what a stale timeline lacks: the changes since its last fetch, or else its newest page. */
export function refreshTimeline(conversationId) {
  return async (dispatch, getState, { request }) => {
    const dispatchInEpoch = bindDispatchToEpoch(dispatch, getState);
    const after = selectTimeline(getState(), conversationId).lastSyncedMessageId;
    dispatch(refreshSent({ conversationId }));
    try {
      const page = await request({ url: `/conversations/${conversationId}/messages`, params: { after } });
      dispatchInEpoch(refreshReceived({ conversationId, after, page }));
    } catch (error) {
      if (error.code === 'not_found') dispatchInEpoch(conversationNotFound(conversationId));
      else if (error.status === 410) dispatchInEpoch(timelineReset({ conversationId }));
      else {
        dispatchInEpoch(refreshFailed({ conversationId }));
        throw error;
      }
    }
  };
}

export function fetchOlderMessages(conversationId) {
  return async (dispatch, getState, { request }) => {
    const dispatchInEpoch = bindDispatchToEpoch(dispatch, getState);
    const cursor = selectTimeline(getState(), conversationId).nextCursor;
    try {
      const page = await request({ url: `/conversations/${conversationId}/messages`, params: { cursor } });
      dispatchInEpoch(olderPageReceived({ conversationId, cursor, page }));
    } catch (error) {
      dispatchInEpoch(
        error.code === 'not_found'
          ? conversationNotFound(conversationId)
          : olderPageFailed({ conversationId }),
      );
    }
  };
}

/** Queues again a message that the server has as failed. Rejects with an ApiError. */
export function retryFailedMessage(messageId) {
  return async (dispatch, getState, { request }) => {
    const dispatchInEpoch = bindDispatchToEpoch(dispatch, getState);
    dispatchInEpoch(
      messagesReceived([await request({ method: 'POST', url: `/messages/${messageId}/retry` })]),
    );
  };
}

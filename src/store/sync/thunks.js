import { api, buildChangeTags, RESOURCES } from '../../api/api';
import { createTombstone } from '../conversations/entities';
import { eventsReceived, resyncCompleted, syncReset, transientFrameReceived } from './actions';
import { bindDispatchToEpoch } from './epoch';
import { selectSync } from './selectors';
import { resetFailed, resetRequired, resyncRequired, sequenceObserved, syncRequestSent } from './slice';

const MESSAGE_EVENT_TYPES = new Set(['message.created', 'message.status', 'assistant.message']);

function applyAndInvalidate(action) {
  return (dispatch) => {
    dispatch(action);
    dispatch(api.util.invalidateTags(RESOURCES));
  };
}

export function resetFromServer() {
  return async (dispatch, getState, { request }) => {
    const dispatchInEpoch = bindDispatchToEpoch(dispatch, getState);
    dispatch(syncRequestSent());
    try {
      const me = await request({ url: '/me' });
      dispatchInEpoch(applyAndInvalidate(syncReset({ me, receivedAt: Date.now() })));
    } catch (error) {
      dispatchInEpoch(resetFailed());
      throw error;
    }
  };
}

export function resynchronize() {
  return async (dispatch, getState, { request }) => {
    const dispatchInEpoch = bindDispatchToEpoch(dispatch, getState);
    const params = { afterSequence: selectSync(getState()).syncedSequence };
    dispatch(syncRequestSent());
    try {
      const { results, tombstones, sequence } = await request({ url: '/conversations/changes', params });
      const conversations = [...results, ...tombstones.map(createTombstone)];
      dispatchInEpoch(applyAndInvalidate(resyncCompleted({ conversations, sequence })));
    } catch (error) {
      dispatchInEpoch(error.status === 410 ? resetRequired() : resyncRequired());
      if (error.status !== 410) throw error;
    }
  };
}

function groupEvents(events) {
  const groups = { conversations: [], messages: [], changedTags: [] };
  for (const { type, data } of events) {
    if (type === 'conversation.updated') groups.conversations.push(data);
    else if (type === 'conversation.deleted') groups.conversations.push(createTombstone(data));
    else if (MESSAGE_EVENT_TYPES.has(type)) groups.messages.push(data);
    else if (type === 'resource.changed' && RESOURCES.includes(data.resource)) {
      groups.changedTags.push(...buildChangeTags(data));
    }
  }
  return groups;
}

/** Applies one batch of WebSocket frames, with one action for all its events. */
export function receiveFrames(frames) {
  return (dispatch, getState) => {
    const { syncedSequence } = selectSync(getState());
    const events = [];
    for (const frame of frames) {
      if (frame.sequence === undefined) dispatch(transientFrameReceived(frame));
      else if (frame.type === 'heartbeat' || syncedSequence === null)
        dispatch(sequenceObserved(frame.sequence));
      else if (frame.sequence > syncedSequence) events.push(frame);
    }
    if (events.length === 0) return;

    const { conversations, messages, changedTags } = groupEvents(events);
    dispatch(eventsReceived({ sequences: events.map(({ sequence }) => sequence), conversations, messages }));
    if (changedTags.length > 0) dispatch(api.util.invalidateTags(changedTags));
  };
}

/** Repeats now every request that is waiting out its backoff. */
export function retrySynchronization() {
  return (dispatch, getState, { realtime }) => realtime.retryNow();
}

/** Sends a transient frame. It is dropped while the socket is closed. */
export function sendTransientFrame(frame) {
  return (dispatch, getState, { realtime }) => realtime.sendFrame(frame);
}

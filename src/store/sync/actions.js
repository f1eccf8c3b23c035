import { createAction } from '@reduxjs/toolkit';

/** Payload: `{me, receivedAt}`. Empties the table, the lists and the timelines. */
export const syncReset = createAction('sync/reset');

/** Payload: `{conversations, sequence}`, from `/conversations/changes`. */
export const resyncCompleted = createAction('sync/resyncCompleted');

/** Payload: `{sequences, conversations, messages}`, the new events of one batch of frames. */
export const eventsReceived = createAction('sync/eventsReceived');

/** Payload: a frame without a sequence, such as `typing`. */
export const transientFrameReceived = createAction('sync/transientFrameReceived');

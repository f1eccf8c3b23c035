import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { messagesReceived, olderPageReceived, refreshReceived } from '../messages/slice';
import { sessionStarted, signedOut } from '../session/actions';
import { sessionRestored } from '../session/slice';
import { eventsReceived } from '../sync/actions';

// `texts` is keyed by conversation id, `unsentMessages` by message id.
const initialState = { texts: {}, unsentMessages: {} };

function removeConfirmedMessages(state, messages) {
  for (const { id } of messages) delete state.unsentMessages[id];
}

function deleteEntries(table, shouldDelete) {
  for (const [key, value] of Object.entries(table)) if (shouldDelete(value)) delete table[key];
}

/** What the member wrote and the server does not have yet. It survives a reset, a 401 and a studio switch. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, { payload: { conversationId, memberId, text } }) {
      if (text) state.texts[conversationId] = { memberId, text };
      else delete state.texts[conversationId];
    },
    unsentMessageAdded(state, { payload: message }) {
      state.unsentMessages[message.id] = message;
    },
    /** Does nothing once the server has confirmed the message. */
    unsentMessageChanged(state, { payload: { id, ...changes } }) {
      if (state.unsentMessages[id]) Object.assign(state.unsentMessages[id], changes);
    },
    unsentMessageRemoved(state, { payload: id }) {
      delete state.unsentMessages[id];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(sessionStarted, (state, { payload }) => {
        const memberIds = payload.memberships.map(({ memberId }) => memberId);
        deleteEntries(state.texts, ({ memberId }) => !memberIds.includes(memberId));
        deleteEntries(state.unsentMessages, ({ senderMemberId }) => !memberIds.includes(senderMemberId));
      })
      .addCase(sessionRestored, (state) => {
        // Their requests ended with the previous process.
        for (const message of Object.values(state.unsentMessages)) {
          if (message.status !== 'failed')
            Object.assign(message, { status: 'failed', errorCode: 'network_error' });
        }
      })
      .addCase(messagesReceived, (state, { payload }) => removeConfirmedMessages(state, payload))
      .addCase(eventsReceived, (state, { payload }) => removeConfirmedMessages(state, payload.messages))
      .addMatcher(isAnyOf(refreshReceived, olderPageReceived), (state, { payload }) => {
        removeConfirmedMessages(state, payload.page.results);
      }),
});

export const { draftChanged, unsentMessageAdded, unsentMessageChanged, unsentMessageRemoved } =
  draftsSlice.actions;

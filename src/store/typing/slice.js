import { createSlice } from '@reduxjs/toolkit';

import { eventsReceived } from '../sync/actions';

function removeTyping(state, { conversationId, memberId }) {
  return state.filter((entry) => entry.conversationId !== conversationId || entry.memberId !== memberId);
}

/** The typing members: `[{conversationId, memberId, frameId}]`, where `frameId` identifies the latest frame. */
export const typingSlice = createSlice({
  name: 'typing',
  initialState: [],
  reducers: {
    typingReported: (state, { payload }) => [...removeTyping(state, payload), payload],
    typingExpired: (state, { payload }) => state.filter(({ frameId }) => frameId !== payload),
  },
  extraReducers: (builder) =>
    builder.addCase(eventsReceived, (state, { payload }) =>
      payload.messages
        .filter(({ senderMemberId, status }) => senderMemberId && status === 'queued')
        .reduce(
          (entries, { conversationId, senderMemberId }) =>
            removeTyping(entries, { conversationId, memberId: senderMemberId }),
          state,
        ),
    ),
});

export const { typingReported, typingExpired } = typingSlice.actions;

/** The ids are sorted, so that the names keep their order as frames arrive. */
export function selectTypingMemberIds(state, conversationId) {
  return state.typing
    .filter((entry) => entry.conversationId === conversationId)
    .map(({ memberId }) => memberId)
    .sort();
}

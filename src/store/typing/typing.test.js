import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { ADMIN, AGENT, buildMessage, buildToken } from '../../testing/samples';
import { eventsReceived, transientFrameReceived } from '../sync/actions';
import { addTypingListeners } from './listeners';
import { selectTypingMemberIds, typingSlice } from './slice';

const CONVERSATION_ID = 'conversation-1';
let store;

beforeEach(() => {
  jest.useFakeTimers();
  const listeners = createListenerMiddleware();
  addTypingListeners(listeners.startListening);
  store = configureStore({
    reducer: { typing: typingSlice.reducer, session: (state = { token: buildToken(ADMIN) }) => state },
    middleware: () => [listeners.middleware],
  });
});

function receiveTypingFrame(member, conversationId = CONVERSATION_ID) {
  store.dispatch(transientFrameReceived({ type: 'typing', data: { conversationId, memberId: member.id } }));
}

function listTypingIds() {
  return selectTypingMemberIds(store.getState(), CONVERSATION_ID);
}

test('a teammate is typing until 6 s after their latest frame', async () => {
  receiveTypingFrame(AGENT);
  await jest.advanceTimersByTimeAsync(3000);
  receiveTypingFrame(AGENT);

  await jest.advanceTimersByTimeAsync(5999);
  expect(listTypingIds()).toEqual([AGENT.id]);
  await jest.advanceTimersByTimeAsync(1);
  expect(listTypingIds()).toEqual([]);
});

test("a teammate's message ends their typing", () => {
  receiveTypingFrame(AGENT);

  store.dispatch(
    eventsReceived({ messages: [buildMessage({ senderMemberId: AGENT.id, status: 'queued' })] }),
  );

  expect(listTypingIds()).toEqual([]);
});

test("the member's own frames and those of other conversations are not listed", () => {
  receiveTypingFrame(ADMIN);
  receiveTypingFrame(AGENT, 'conversation-2');

  expect(listTypingIds()).toEqual([]);
});

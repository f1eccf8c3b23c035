import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, navigateTo, pressControl, renderApp } from '../../testing/renderApp';
import { AGENT, buildConversation, buildMessage, buildPage } from '../../testing/samples';
import { buildHttpError } from '../../testing/stubServer';

const LEARNING = {
  id: 'learning-1',
  question: 'Do I need grip socks?',
  answer: 'Yes.',
  originalAnswer: '',
  replacesQuestion: null,
  status: 'pending',
  createdBy: AGENT.id,
  createdAt: '2026-01-01T10:00:00.000Z',
};

function buildFutureTime(delayMs) {
  return new Date(Date.now() + delayMs).toISOString();
}

async function renderConversation({ overrides, routes }) {
  const conversation = buildConversation(overrides);
  const app = await renderApp({ conversations: [conversation], messages: [buildMessage()], routes });
  await navigateTo('Conversation', { conversationId: conversation.id });
  await advanceTime();
  return app;
}

test('the chip changes to Active when the pause ends', async () => {
  await renderConversation({ overrides: { assistantPausedUntil: buildFutureTime(5000) } });
  expect(screen.getByRole('button', { name: /Assistant: Paused until/ })).toBeOnTheScreen();

  await advanceTime(5000);

  expect(screen.getByRole('button', { name: 'Assistant: Active' })).toBeOnTheScreen();
});

test('each pause duration shows when it would end', async () => {
  jest.setSystemTime(new Date(2027, 0, 12, 9, 30));
  await renderConversation({});

  await pressControl('button', 'Assistant: Active');

  for (const label of [/^until 10:30/, /^until 1?[13]:30/, /^until Wed 0?9:30/])
    expect(screen.getByText(label)).toBeOnTheScreen();
});

test('the spinner ends in a reason when no event arrives', async () => {
  const request = { id: 'request-1', automatic: false, status: 'pending', expiresAt: buildFutureTime(5000) };
  await renderConversation({
    routes: { 'GET /conversations/conversation-1/assistant-activity': { request } },
  });
  expect(screen.getByText('The assistant is writing…')).toBeOnTheScreen();

  await advanceTime(5000);

  expect(screen.getByText('The assistant took too long and sent nothing')).toBeOnTheScreen();
});

test('a failed save keeps the edited answer and shows the error', async () => {
  const routes = {
    'GET /learnings': buildPage([LEARNING]),
    'POST /learnings/learning-1/approve': () => Promise.reject(buildHttpError(403, 'permission_denied')),
  };
  await renderApp({ routes });
  await navigateTo('Learnings');
  await pressControl('button', 'Edit');
  fireEvent.changeText(screen.getByLabelText('Answer'), 'Only on the reformer.');

  await pressControl('button', 'Save and approve');

  expect(screen.getByText('Only an admin can do that.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('Only on the reformer.');
});

test('a retried learning keeps its id until it is edited', async () => {
  const routes = {
    'GET /learnings': buildPage([]),
    'POST /learnings': () => Promise.reject({ code: 'ERR_NETWORK' }),
  };
  const { server } = await renderApp({ routes });
  await navigateTo('Learnings');
  await pressControl('button', 'Teach');
  fireEvent.changeText(screen.getByLabelText('Question'), 'Showers?');

  for (const answer of ['Yes.', 'Yes.', 'Yes, two.']) {
    fireEvent.changeText(screen.getByLabelText('Answer'), answer);
    await pressControl('button', 'Save for review');
  }

  const ids = server.listRequests('POST /learnings').map(({ data }) => data.id);
  expect(ids.map((id) => id === ids[0])).toEqual([true, true, false]);
});

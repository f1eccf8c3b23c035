import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, navigateTo, pressControl, renderApp } from '../../testing/renderApp';
import { buildConversation, buildMessage, buildPage } from '../../testing/samples';
import { buildHttpError } from '../../testing/stubServer';

const HOUR_MS = 3_600_000;
const SEND_ROUTE = 'POST /conversations/conversation-1/messages';
const TEMPLATE = {
  id: 'template-1',
  name: 'Follow up',
  language: 'en',
  bodyText: 'Hi {{1}}, still interested?',
  variableCount: 1,
  approved: true,
};

async function renderConversation({ inboundAgeMs = 0, routes } = {}) {
  const conversation = buildConversation({
    lastInboundAt: new Date(Date.now() - inboundAgeMs).toISOString(),
  });
  const app = await renderApp({
    conversations: [conversation],
    messages: [buildMessage()],
    routes: { 'GET /templates': buildPage([TEMPLATE]), ...routes },
  });
  await navigateTo('Conversation', { conversationId: conversation.id });
  await advanceTime();
  return app;
}

function getComposer() {
  return screen.getByPlaceholderText('Message');
}

test('the template button replaces the composer at the moment the window closes, and the draft stays', async () => {
  const closingTime = Date.now() + 5000;
  await renderConversation({ inboundAgeMs: 24 * HOUR_MS - 5000 });
  fireEvent.changeText(getComposer(), 'See you at');

  await advanceTime(closingTime - Date.now() - 200);
  expect(getComposer()).toBeOnTheScreen();
  await advanceTime(400);

  expect(screen.queryByPlaceholderText('Message')).toBeNull();
  expect(screen.getByRole('button', { name: 'Window closed – send template' })).toBeOnTheScreen();
  expect(screen.getByTestId('kept-draft')).toHaveTextContent(/See you at/);
});

test('a window_closed answer keeps the draft and offers the templates', async () => {
  const refuseMessage = () => Promise.reject(buildHttpError(409, 'window_closed'));
  await renderConversation({ routes: { [SEND_ROUTE]: refuseMessage } });
  fireEvent.changeText(getComposer(), 'See you at 18:00');

  await pressControl('button', 'Send');

  expect(await screen.findByRole('button', { name: 'Follow up' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('See you at 18:00', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a text of 4,097 characters is refused with the limit, and the draft stays', async () => {
  const { server } = await renderConversation();

  fireEvent.changeText(getComposer(), 'a'.repeat(4097));
  await pressControl('button', 'Send');

  expect(screen.getByText('The limit is 4,096 characters. Remove 1.')).toBeOnTheScreen();
  expect(getComposer()).toHaveDisplayValue('a'.repeat(4097));
  expect(server.listRequests(SEND_ROUTE)).toEqual([]);
});

test('an emoji replaces the selected text, and the next one follows it', async () => {
  await renderConversation();
  fireEvent.changeText(getComposer(), 'Hi X Maya');
  fireEvent(getComposer(), 'selectionChange', { nativeEvent: { selection: { start: 3, end: 4 } } });

  await pressControl('button', 'Emoji');
  await pressControl('button', 'grinning face');
  await pressControl('button', 'winking face');

  expect(getComposer()).toHaveDisplayValue('Hi 😀😉 Maya');
});

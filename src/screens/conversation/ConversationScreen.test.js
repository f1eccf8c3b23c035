import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime, getCurrentRoute, navigateTo, pressControl, renderApp } from '../../testing/renderApp';
import { buildConversation, buildMessage, buildPage } from '../../testing/samples';
import { buildHttpError } from '../../testing/stubServer';

const HOUR_MS = 3_600_000;
const SEND_ROUTE = 'POST /conversations/conversation-1/messages';
const UPDATE_ROUTE = 'PATCH /conversations/conversation-1';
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

function failAfter(delayMs) {
  return new Promise((resolve, reject) => setTimeout(reject, delayMs, { code: 'ERR_NETWORK' }));
}

async function sendText(text) {
  fireEvent.changeText(getComposer(), text);
  await pressControl('button', 'Send');
}

function scrollTimeline(offsetY) {
  const size = { width: 390, height: 600 };
  const nativeEvent = { contentOffset: { y: offsetY }, contentSize: size, layoutMeasurement: size };
  fireEvent.scroll(screen.getByTestId('timeline'), { nativeEvent });
}

async function receiveMessage(server, body) {
  server.sendEvent('message.created', buildMessage({ id: 'message-2', createdSequence: 101, body }));
  server.sendEvent('conversation.updated', buildConversation({ unreadCount: 1 }));
  await advanceTime(200);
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
  expect(screen.getByTestId('saved-draft')).toHaveTextContent(/See you at/);
});

test('a window_closed response keeps the draft and offers the templates', async () => {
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

test('the avatar opens the contact', async () => {
  await renderConversation();

  await pressControl('button', 'Open contact');

  expect(getCurrentRoute()).toMatchObject({ name: 'Contact', params: { contactId: 'contact-1' } });
});

test('Send is disabled for a reply of only zero-width characters', async () => {
  await renderConversation();

  fireEvent.changeText(getComposer(), '\u200b \u200d');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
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

test('Backspace in the emoji panel deletes the emoji before the cursor', async () => {
  await renderConversation();
  fireEvent.changeText(getComposer(), 'Hi 😀 Maya');
  fireEvent(getComposer(), 'selectionChange', { nativeEvent: { selection: { start: 5, end: 5 } } });

  await pressControl('button', 'Emoji');
  await pressControl('button', 'Backspace');

  expect(getComposer()).toHaveDisplayValue('Hi  Maya');
});

test('an emoji from the search is inserted, and is then listed as recent', async () => {
  await renderConversation();
  await pressControl('button', 'Emoji');
  await pressControl('button', 'Search emoji');

  fireEvent.changeText(screen.getByPlaceholderText('Search emoji'), 'thumb');
  await pressControl('button', 'thumbs up');
  await pressControl('button', 'All emoji');

  expect(getComposer()).toHaveDisplayValue('👍');
  expect(within(screen.getByTestId('recent-emojis')).getByText('👍')).toBeOnTheScreen();
});

test('a message that arrives while the list is scrolled up is unread until it is shown', async () => {
  const { server } = await renderConversation();
  scrollTimeline(300);

  await receiveMessage(server, 'Anyone there?');
  expect(server.listRequests(UPDATE_ROUTE)).toEqual([]);
  scrollTimeline(0);
  await advanceTime();

  expect(screen.getByText('Anyone there?')).toBeOnTheScreen();
  expect(server.listRequests(UPDATE_ROUTE).map(({ data }) => data)).toEqual([{ readVersion: 102 }]);
});

test('a new message is deferred and counted while a send is in flight', async () => {
  const { server } = await renderConversation({ routes: { [SEND_ROUTE]: () => new Promise(() => {}) } });
  await sendText('One moment');
  scrollTimeline(300);

  await receiveMessage(server, 'Anyone there?');

  expect(screen.getByRole('button', { name: 'Jump to latest, 1 new' })).toBeOnTheScreen();
  expect(screen.queryByText('Anyone there?')).toBeNull();
});

test('a window_closed response to Retry offers the templates', async () => {
  const handleSend = jest
    .fn()
    .mockRejectedValueOnce({ code: 'ERR_NETWORK' })
    .mockRejectedValueOnce(buildHttpError(409, 'window_closed'));
  await renderConversation({ routes: { [SEND_ROUTE]: handleSend } });
  await sendText('See you at 18:00');

  await pressControl('button', 'Retry');

  expect(await screen.findByRole('button', { name: 'Follow up' })).toBeOnTheScreen();
});

test('an unsent message is discarded after a confirmation', async () => {
  await renderConversation({ routes: { [SEND_ROUTE]: () => Promise.reject({ code: 'ERR_NETWORK' }) } });
  await sendText('See you at 18:00');

  await pressControl('button', 'Discard message');
  expect(screen.getByText('See you at 18:00', { includeHiddenElements: true })).toBeOnTheScreen();
  await pressControl('button', 'Discard');

  expect(screen.queryByText('See you at 18:00')).toBeNull();
});

test('a pending read report is not repeated', async () => {
  const { server } = await renderConversation({ routes: { [UPDATE_ROUTE]: () => failAfter(12_000) } });
  await receiveMessage(server, 'Anyone there?');

  await advanceTime(13_000);

  expect(server.listRequests(UPDATE_ROUTE)).toHaveLength(1);
});

test('a send that fails after the member has left shows a toast that opens the conversation', async () => {
  await renderConversation({ routes: { [SEND_ROUTE]: () => failAfter(2000) } });
  await sendText('See you at 18:00');
  await pressControl('button', 'Back');

  await advanceTime(2000);
  expect(screen.getByText("Your reply to Maya Lindqvist wasn't sent")).toBeOnTheScreen();
  await pressControl('button', 'Open');

  expect(screen.getByText('Not sent: No connection')).toBeOnTheScreen();
});

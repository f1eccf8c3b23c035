import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '../../testing/renderApp';
import { buildConversation, buildPage } from '../../testing/samples';
import { buildHttpError } from '../../testing/stubServer';

const MAYA = buildConversation({ lastMessageAt: '2026-01-02T10:00:00.000Z' });
const TOMAS = buildConversation({
  id: 'conversation-2',
  contactName: 'Tomás Ferreira',
  contactPhone: '+351912345678',
  lastMessageAt: '2026-01-01T10:00:00.000Z',
});

async function renderInbox(options) {
  const app = await renderApp({ conversations: [MAYA, TOMAS], ...options });
  await pressControl('tab', /Inbox/);
  return app;
}

function getRow(name) {
  return screen.getByRole('button', { name });
}

function performRowAction(name, actionName) {
  fireEvent(getRow(name), 'accessibilityAction', { nativeEvent: { actionName } });
  return advanceTime();
}

async function searchFor(text) {
  fireEvent.changeText(screen.getByPlaceholderText('Search name or number'), text);
  await advanceTime();
}

test('a live event updates the unread count of its row', async () => {
  const { server } = await renderInbox();

  server.sendEvent('conversation.updated', { ...MAYA, unreadCount: 3 });
  await advanceTime();

  expect(getRow(/Maya Lindqvist, 3 unread/)).toBeOnTheScreen();
});

test('a screen reader archives a row through an accessibility action', async () => {
  const routes = { 'PATCH /conversations/conversation-1': { ...MAYA, archived: true, version: 2 } };
  await renderInbox({ routes });

  await performRowAction(/Maya/, 'archive');

  expect(screen.queryByRole('button', { name: /Maya/ })).toBeNull();
});

test('a failed archive restores the row and offers Retry', async () => {
  const routes = {
    'PATCH /conversations/conversation-1': () => Promise.reject(buildHttpError(503, 'unavailable')),
  };
  await renderInbox({ routes });

  await performRowAction(/Maya/, 'archive');

  expect(getRow(/Maya/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a search counts its matches among the loaded rows', async () => {
  await renderInbox();

  await searchFor('TOMAS');

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('a live event adds a matching row to the search results', async () => {
  const { server } = await renderInbox();
  await searchFor('priya');

  server.sendEvent(
    'conversation.updated',
    buildConversation({ id: 'conversation-3', contactName: 'Priya Nair' }),
  );
  await advanceTime();

  expect(getRow(/Priya Nair/)).toBeOnTheScreen();
});

test('a failed first page shows Retry, which loads it', async () => {
  const listConversations = jest.fn().mockRejectedValue(buildHttpError(500, 'server_error'));
  await renderInbox({ routes: { 'GET /conversations': listConversations } });
  listConversations.mockResolvedValue(buildPage([MAYA]));

  await pressControl('button', 'Retry');

  expect(getRow(/Maya/)).toBeOnTheScreen();
});

test('offline, the bulk actions are disabled', async () => {
  const { services } = await renderInbox();
  await performRowAction(/Maya/, 'select');

  act(() => services.network.setValue(false));

  expect(screen.getByRole('button', { name: 'Archive' })).toBeDisabled();
});

test('the assign sheet assigns every selected conversation', async () => {
  const { server } = await renderInbox({ routes: { 'POST /conversations/bulk': buildPage([]) } });
  await performRowAction(/Maya/, 'select');
  await pressControl('checkbox', /Tomás/);

  await pressControl('button', 'Assign');
  await pressControl('radio', 'Leo Marsh');

  expect(server.listRequests('POST /conversations/bulk')[0].data).toEqual({
    ids: [MAYA.id, TOMAS.id],
    assigneeId: 'member-2',
  });
});

test('the filter is kept while another tab is open', async () => {
  await renderInbox();
  await pressControl('radio', 'Unassigned');

  await pressControl('tab', 'Home');
  await pressControl('tab', /Inbox/);

  expect(screen.getByRole('radio', { name: 'Unassigned' })).toBeChecked();
});

test('"Select all" during a search keeps the rows selected before it', async () => {
  await renderInbox();
  await performRowAction(/Maya/, 'select');
  await searchFor('tomas');

  await pressControl('button', 'Select all');

  expect(screen.getByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
});

test('a toast moves to the top while a sheet is open', async () => {
  const routes = { 'PATCH /conversations/conversation-1': { ...MAYA, archived: true, version: 2 } };
  await renderInbox({ routes });
  await performRowAction(/Maya/, 'archive');

  await pressControl('radio', 'Tag');

  expect(screen.getByTestId('toast-container')).toHaveStyle({ top: 4 });
});

test('a selection stops at the limit, and says so', async () => {
  const conversations = Array.from({ length: 200 }, (_, index) => ({ ...TOMAS, id: `other-${index}` }));
  await renderInbox({ conversations: [MAYA, ...conversations] });
  await performRowAction(/Maya/, 'select');

  await pressControl('button', 'Select all');

  expect(screen.getByText('You can select up to 200 at a time')).toBeOnTheScreen();
  expect(screen.getByText('200 selected')).toBeOnTheScreen();
});

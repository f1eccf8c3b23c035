import { advanceTime, pressControl, renderApp } from '../../testing/renderApp';
import { buildConversation } from '../../testing/samples';
import { RowContent } from './components/RowContent';

jest.mock('./components/RowContent', () => ({ RowContent: jest.fn(() => null) }));

const CONVERSATIONS = Array.from({ length: 30 }, (_, index) =>
  buildConversation({
    id: `conversation-${index}`,
    contactName: `Customer ${index}`,
    lastMessageAt: new Date(Date.UTC(2026, 0, 1) - index * 60_000).toISOString(),
  }),
);

async function renderInbox() {
  const { server } = await renderApp({ conversations: CONVERSATIONS });
  await pressControl('tab', /Inbox/);
  await advanceTime(2000);
  RowContent.mockClear();
  return server;
}

function listRenderedIds() {
  return [...new Set(RowContent.mock.calls.map(([{ conversation }]) => conversation.id))];
}

test.each([
  ['changes a row', { unreadCount: 1 }],
  ['moves a row to the top', { lastMessageAt: '2026-01-02T00:00:00.000Z' }],
])('an event that %s renders only that row', async (description, changes) => {
  const server = await renderInbox();

  server.sendEvent('conversation.updated', { ...CONVERSATIONS[3], ...changes });
  await advanceTime(2000);

  expect(listRenderedIds()).toEqual([CONVERSATIONS[3].id]);
});

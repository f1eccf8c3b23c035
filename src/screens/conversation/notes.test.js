import { screen } from '@testing-library/react-native';

import { advanceTime, navigateTo, pressControl, renderApp } from '../../testing/renderApp';
import { AGENT, buildConversation, buildMessage, buildPage } from '../../testing/samples';

const NOTES_ROUTE = 'GET /conversations/conversation-1/notes';
const NOTE_HOURS = [12, 11, 9, 8];

const buildTimestamp = (hour) => new Date(2026, 0, 5, hour).toISOString();

/** One note per page. The cursor is an index of NOTE_HOURS. */
function listNotes({ params }) {
  const index = Number(params.cursor);
  const hour = NOTE_HOURS[index];
  const note = {
    id: `note-${hour}`,
    authorId: AGENT.id,
    body: `Written at ${hour}`,
    createdAt: buildTimestamp(hour),
  };
  return buildPage([note], index + 1 < NOTE_HOURS.length ? String(index + 1) : null);
}

/** The only loaded message is from 10:00. A request for an older page stays pending. */
async function renderConversation({ messageCursor }) {
  const messagePage = buildPage([buildMessage({ createdAt: buildTimestamp(10) })], messageCursor);
  const listMessages = ({ params }) => (params.cursor ? new Promise(() => {}) : messagePage);
  const { server } = await renderApp({
    conversations: [buildConversation()],
    routes: { [NOTES_ROUTE]: listNotes, 'GET /conversations/conversation-1/messages': listMessages },
  });
  await navigateTo('Conversation', { conversationId: 'conversation-1' });
  for (let pageIndex = 0; pageIndex < NOTE_HOURS.length; pageIndex += 1) await advanceTime();
  return server;
}

const listNoteBodies = () =>
  screen.getAllByText(/Written at/).map(({ props }) => [props.children].flat().join(''));

test('the timeline fetches notes only until they pass its oldest message', async () => {
  const server = await renderConversation({ messageCursor: 'older' });

  expect(listNoteBodies()).toEqual(['Written at 12', 'Written at 11']);
  expect(server.listRequests(NOTES_ROUTE)).toHaveLength(3);
});

test('a timeline without an older page shows every note', async () => {
  await renderConversation({ messageCursor: null });

  expect(listNoteBodies()).toHaveLength(NOTE_HOURS.length);
});

test('the Notes sheet reaches the notes before the loaded messages', async () => {
  await renderConversation({ messageCursor: 'older' });
  await pressControl('button', 'Conversation menu');
  await pressControl('button', 'Notes');

  await pressControl('button', 'Show earlier notes');

  expect(screen.getByText('Written at 8')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show earlier notes' })).toBeNull();
});

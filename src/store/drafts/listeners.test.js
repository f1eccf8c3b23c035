import { ADMIN, buildConversation, buildToken } from '../../testing/samples';
import { createStubServer } from '../../testing/stubServer';
import { createStubServices } from '../../testing/stubServices';
import { conversationNotFound, listOpened } from '../conversations/slice';
import { createStore } from '../createStore';
import { resetFromServer } from '../sync/thunks';
import { selectDraftText, selectUnsentMessagesById } from './selectors';
import { draftChanged } from './slice';
import { sendAttachment, setDraftText } from './thunks';

const PDF = { kind: 'document', uri: 'file:///1.pdf', mimeType: 'application/pdf', fileName: '1.pdf' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const advanceTime = () => jest.advanceTimersByTimeAsync(500);

async function startStore(routes) {
  const server = createStubServer({
    member: ADMIN,
    conversations: [buildConversation()],
    messages: [],
    routes,
  });
  const services = createStubServices({ server, token: buildToken(ADMIN) });
  const media = { storeAttachment: jest.fn(), createUploadPart: () => null, deleteAttachment: jest.fn() };
  const store = createStore({ ...services, media });
  await advanceTime();
  store.dispatch(listOpened('all'));
  await advanceTime();
  return { server, store, media };
}

test('a deleted conversation loses its draft, its unsent messages and their files', async () => {
  const { server, store, media } = await startStore();
  store.dispatch(setDraftText('conversation-1', 'Bring a mat'));
  await store.dispatch(sendAttachment('conversation-1', PDF, ''));
  const [[messageId]] = media.storeAttachment.mock.calls;

  server.sendEvent('conversation.deleted', { id: 'conversation-1' });
  await advanceTime();

  expect(selectDraftText(store.getState(), 'conversation-1')).toBe('');
  expect(selectUnsentMessagesById(store.getState())).toEqual({});
  expect(media.deleteAttachment).toHaveBeenCalledWith(messageId);
});

test("a not_found response keeps a draft of the user's other studio", async () => {
  const { store } = await startStore();
  store.dispatch(draftChanged({ conversationId: 'south-1', memberId: 'south-member', text: 'Bring a mat' }));

  store.dispatch(conversationNotFound('south-1'));

  expect(selectDraftText(store.getState(), 'south-1')).toBe('Bring a mat');
});

test.each([
  ['discards the draft of a deleted conversation', undefined, ''],
  ['keeps the draft of an unloaded conversation', buildConversation({ id: 'old' }), 'Bring a mat'],
  [
    'keeps a draft whose conversation fails to load',
    () => Promise.reject({ code: 'ERR_NETWORK' }),
    'Bring a mat',
  ],
])('a reset %s', async (description, route, expectedText) => {
  const { server, store } = await startStore({ 'GET /conversations/old': route });
  store.dispatch(setDraftText('old', 'Bring a mat'));

  await store.dispatch(resetFromServer());
  await advanceTime();

  expect(server.listRequests('GET /conversations/old')).toHaveLength(1);
  expect(selectDraftText(store.getState(), 'old')).toBe(expectedText);
});

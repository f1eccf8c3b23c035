import { directoryApi } from '../api/directoryApi';
import { createSession } from '../testing/simulation/modelApi';
import { createTestEnvironment } from '../testing/simulation/testEnvironment';
import { listOpened } from './conversations/slice';
import { updateConversations } from './conversations/thunks';
import { selectDraftText, selectUnsentMessagesById } from './drafts/selectors';
import { setDraftText } from './drafts/thunks';
import { sessionStarted } from './session/actions';
import { signOut, switchStudio } from './session/thunks';
import { selectConnectionStatus } from './sync/selectors';

const POST_MESSAGE = /POST .*messages$/;
const UNAUTHORIZED = { response: { status: 401, data: { code: 'not_authenticated' } } };

// Every id of the first studio starts with "north-".
const STUDIO_DATA = /north-[cm]\d/;

async function startInConversation() {
  const app = createTestEnvironment();
  const id = app.studio.createConversation();
  app.studio.receiveMessage(id, 'Hello');
  await app.startInbox();
  await app.openConversation(id);
  return {
    app,
    id,
    clock: app.clock,
    dumpAll: () => JSON.stringify([app.store.getState(), [...app.storage.values]]),
  };
}

const listUnsent = (app) => Object.values(app.select(selectUnsentMessagesById));

async function expireSession(app) {
  app.planNextRequest(/changes$/, UNAUTHORIZED);
  await app.returnToForeground();
}

test('sign-out wipes the store, the storage and the token, drafts included', async () => {
  const { app, id, clock, dumpAll } = await startInConversation();
  app.dispatch(setDraftText(id, 'Draft'));
  app.planNextRequest(POST_MESSAGE, { isRequestLost: true });
  await app.sendText(id, 'Unsent');

  app.dispatch(signOut());
  await clock.advance(2000);

  expect(dumpAll()).not.toMatch(/north/);
  expect(app.token).toBeNull();
  expect(app.transport.listOpenSockets()).toEqual([]);
});

test('sign-out also wipes cached conversations that could not be listed at the start', async () => {
  const { app, clock, dumpAll } = await startInConversation();
  jest.spyOn(app.storage, 'getAllKeys').mockRejectedValueOnce(new Error('The database is locked.'));
  await app.startInbox();

  app.dispatch(signOut());
  await clock.advance(2000);

  expect(dumpAll()).not.toMatch(/north/);
});

test('sign-out removes cached rows from a storage that refuses every write', async () => {
  const { app, clock } = await startInConversation();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  app.storage.limits.maxTotalBytes = 1;

  app.dispatch(signOut());
  await clock.advance(2000);

  expect(JSON.stringify([...app.storage.values])).not.toMatch(STUDIO_DATA);
  jest.restoreAllMocks();
});

describe('after a 401 and a restart', () => {
  async function expireWithDrafts() {
    const context = await startInConversation();
    const { app, id } = context;
    app.dispatch(setDraftText(id, 'Draft'));
    app.planNextRequest(POST_MESSAGE, { isRequestLost: true });
    await app.sendText(id, 'Unsent');
    await expireSession(app);
    await app.startApp();
    return context;
  }

  test('no message or row remains', async () => {
    const { dumpAll } = await expireWithDrafts();

    expect(dumpAll()).not.toMatch(/Hello|Customer/);
  });

  test('the same member gets the draft and the unsent message back', async () => {
    const { app, id } = await expireWithDrafts();

    await app.dispatchAndFlush(sessionStarted(createSession(app.studio)));

    expect(app.select(selectDraftText, id)).toBe('Draft');
    expect(listUnsent(app)).toMatchObject([{ body: 'Unsent', status: 'failed' }]);
  });

  test('another member gets neither', async () => {
    const { app, dumpAll } = await expireWithDrafts();

    await app.dispatchAndFlush(sessionStarted(createSession(app.studio, { memberId: 'teammate' })));

    expect(dumpAll()).not.toMatch(/"Draft|"Unsent/);
  });
});

test('a queued message is not sent as the next member who signs in', async () => {
  const { app, id, clock } = await startInConversation();
  app.planNextRequest(POST_MESSAGE, { responseDelayMs: 1000 });
  await app.sendText(id, 'In flight');
  await app.sendText(id, 'Queued');

  app.dispatch(signOut());
  app.dispatch(sessionStarted(createSession(app.studio, { memberId: 'teammate' })));
  await clock.advance(2000);

  expect(app.studio.listMessages(id).map(({ body }) => body)).toEqual(['Hello', 'In flight']);
});

describe('a studio switch', () => {
  test('leaves nothing of the old studio, also from responses and frames in flight', async () => {
    const { app, id, clock, dumpAll } = await startInConversation();
    const otherId = app.otherStudio.createConversation();
    for (const pattern of [/conversations$/, /PATCH/, POST_MESSAGE, /members$/, /changes$/]) {
      app.planNextRequest(pattern, { responseDelayMs: 500 });
    }
    await app.returnToForeground();
    app.dispatch(listOpened('mine'));
    app.dispatch(updateConversations([id], { pinned: true }));
    app.dispatch(directoryApi.endpoints.listMembers.initiate());
    await app.sendText(id, 'In flight');
    app.deliverFramesAfter([500], () => app.studio.receiveMessage(id, 'Late'));

    await app.dispatchAndFlush(switchStudio(app.otherStudio.id));
    app.dispatch(listOpened('all'));
    await clock.advance(3000);

    expect(dumpAll()).not.toMatch(STUDIO_DATA);
    expect(app.store.getState().directory).toMatchObject({ me: { studio: { id: 'south' } }, members: [] });
    expect(app.listRowIds()).toEqual([otherId]);
  });

  test("keeps a queued message as failed, and does not post it with the new studio's token", async () => {
    const { app, id, clock } = await startInConversation();
    app.planNextRequest(POST_MESSAGE, { responseDelayMs: 1000 });
    await app.sendText(id, 'In flight');
    await app.sendText(id, 'Queued');

    app.dispatch(switchStudio(app.otherStudio.id));
    await clock.advance(2000);

    expect(app.listRequests(POST_MESSAGE)).toHaveLength(1);
    expect(listUnsent(app)).toMatchObject([{ body: 'Queued', status: 'failed' }]);
  });

  test("does not make the new studio's updates wait for the old studio's", async () => {
    const { app, id } = await startInConversation();
    const otherId = app.otherStudio.createConversation();
    app.planNextRequest(/PATCH/, { responseDelayMs: 10_000 });
    await app.dispatchAndFlush(updateConversations([id], { pinned: true }));
    await app.dispatchAndFlush(switchStudio(app.otherStudio.id));

    await app.dispatchAndFlush(updateConversations([otherId], { pinned: true }));

    expect(app.otherStudio.conversations.get(otherId).pinned).toBe(true);
  });

  test('to the current studio connects again', async () => {
    const { app } = await startInConversation();

    await app.dispatchAndFlush(switchStudio(app.studio.id));

    expect(app.select(selectConnectionStatus)).toBe('connected');
  });
});

import { createMemoryStorage } from '../../testing/simulation/memoryStorage';
import { createTestEnvironment } from '../../testing/simulation/testEnvironment';
import { selectConversation } from '../conversations/selectors';
import { selectMe, selectMembers } from '../directory/selectors';
import { selectDraftText } from '../drafts/selectors';
import { setDraftText } from '../drafts/thunks';
import { selectVisibleMessages } from '../messages/selectors';
import { selectThemeName } from '../preferences/slice';
import { selectCachedNotes } from './selectors';
import storageVersion1 from './storageVersion1.json';

async function startWithConversations({ conversationCount = 1, messageCount = 1, body = 'Hello' } = {}) {
  const app = createTestEnvironment();
  const ids = Array.from({ length: conversationCount }, () => app.studio.createConversation());
  for (const id of ids) {
    for (let index = 0; index < messageCount; index += 1) app.studio.receiveMessage(id, body);
  }
  await app.startInbox();
  return { app, ids, id: ids[0], storage: app.storage, clock: app.clock };
}

async function visitConversations(app, ids) {
  for (const id of ids) {
    await app.openConversation(id);
    await app.closeConversation(id);
  }
}

function restartOffline(app) {
  app.network.setValue(false);
  return app.startInbox();
}

test('20 conversations of 100 messages of 1,500 characters are readable after an offline restart', async () => {
  const body = 'ü'.repeat(1500);
  const { app, ids, storage } = await startWithConversations({
    conversationCount: 20,
    messageCount: 100,
    body,
  });
  storage.limits.maxValueBytes = 2_000_000;
  await visitConversations(app, ids);

  await restartOffline(app);

  for (const id of ids) {
    await app.openConversation(id);
    expect(app.select(selectConversation, id)).toEqual(app.studio.conversations.get(id));
    expect(app.listBodies(id)).toEqual(Array(100).fill(body));
  }
});

test('the cache keeps the 20 conversations that were opened last', async () => {
  const { app, ids } = await startWithConversations({ conversationCount: 22 });
  await visitConversations(app, ids);

  await restartOffline(app);

  expect(ids.filter((id) => app.listBodies(id).length > 0)).toEqual(ids.slice(2));
});

test('opening uncached conversations offline evicts no readable one', async () => {
  const { app, ids } = await startWithConversations({ conversationCount: 25 });
  await visitConversations(app, ids.slice(0, 20));
  await restartOffline(app);

  await visitConversations(app, ids.slice(20));

  expect(ids.filter((id) => app.listBodies(id).length > 0)).toEqual(ids.slice(0, 20));
});

test("the inbox's first page is readable after an offline restart", async () => {
  const { app, clock } = await startWithConversations({ conversationCount: 35 });
  const rowIds = app.listRowIds();
  await clock.advance(1000);

  await restartOffline(app);

  expect(rowIds).toHaveLength(30);
  expect(app.listRowIds()).toEqual(rowIds);
});

test('entering the background saves the newest message and draft, though timers stop there', async () => {
  const { app, id, clock } = await startWithConversations();
  await app.openConversation(id);
  app.studio.receiveMessage(id, 'Newest');
  await clock.advance(20);
  app.dispatch(setDraftText(id, 'Draft'));

  app.appState.setValue(false);
  clock.cancelAppTimers();
  await clock.advance(0);
  await restartOffline(app);

  expect(app.listBodies(id)).toEqual(['Newest', 'Hello']);
  expect(app.select(selectDraftText, id)).toBe('Draft');
});

test('a message that is stored both as unsent and as cached has one bubble', async () => {
  const { app, id, storage, clock } = await startWithConversations();
  await app.openConversation(id);
  app.planNextRequest(/POST .*messages$/, { requestDelayMs: 100 });
  await app.sendText(id, 'Reply');
  const draftsBeforeConfirmation = storage.values.get('foyer.drafts');
  await clock.advance(2000);
  storage.values.set('foyer.drafts', draftsBeforeConfirmation);

  await restartOffline(app);

  expect(app.select(selectVisibleMessages, id)).toMatchObject([{ status: 'queued' }, { body: 'Hello' }]);
});

describe.each([
  ['truncated', (storage, key) => storage.values.set(key, storage.values.get(key).slice(0, 9))],
  [
    'unreadable',
    (storage, key) => {
      const { getItem } = storage;
      storage.getItem = (name) => (name === key ? Promise.reject(new Error('Row too big.')) : getItem(name));
    },
  ],
])('a stored value that is %s', (name, damageValue) => {
  test.each(['cachedInbox', 'directory', 'preferences', 'cachedConversations:_persist'])(
    'in %s costs no draft, and the inbox loads',
    async (key) => {
      const { app, id, storage } = await startWithConversations();
      await app.dispatchAndFlush(setDraftText(id, 'Draft'));
      damageValue(storage, `foyer.${key}`);

      await app.startInbox();

      expect(app.select(selectDraftText, id)).toBe('Draft');
      expect(app.listRowIds()).toEqual([id]);
    },
  );

  test('in one conversation loses only that conversation', async () => {
    const { app, ids, storage } = await startWithConversations({ conversationCount: 2 });
    await visitConversations(app, ids);
    damageValue(storage, `foyer.cachedConversations:${ids[0]}`);

    await restartOffline(app);

    expect(ids.map(app.listBodies)).toEqual([[], ['Hello']]);
  });
});

describe('a full storage', () => {
  async function fillStorage() {
    const context = await startWithConversations({ conversationCount: 3, messageCount: 10 });
    await visitConversations(context.app, context.ids.slice(0, 2));
    context.storage.limits.maxTotalBytes = context.storage.countBytes();
    return context;
  }

  test('still shows a conversation that it cannot cache', async () => {
    const { app, ids } = await fillStorage();

    await app.openConversation(ids[2]);

    expect(app.listBodies(ids[2])).toHaveLength(10);
  });

  test('evicts cached conversations to save a draft', async () => {
    const { app, id } = await fillStorage();

    await app.dispatchAndFlush(setDraftText(id, 'Draft'));
    await restartOffline(app);

    expect(app.select(selectDraftText, id)).toBe('Draft');
  });

  test('does not replace a newer draft with one whose write had to be repeated', async () => {
    const { app, id, storage, clock } = await fillStorage();
    const { removeItem } = storage;
    storage.removeItem = (key) =>
      removeItem(key).then(() => new Promise((resolve) => clock.schedule(resolve, 100)));

    await app.dispatchAndFlush(setDraftText(id, 'Older'));
    await app.dispatchAndFlush(setDraftText(id, 'Newer'));
    await clock.advance(500);
    await restartOffline(app);

    expect(app.select(selectDraftText, id)).toBe('Newer');
  });
});

// The fixture is what a released app left on a phone. Never edit it: add a migration, and a fixture per version.
test('a storage of format version 1 opens offline', async () => {
  const app = createTestEnvironment({ storage: createMemoryStorage(storageVersion1) });

  await restartOffline(app);
  const [id] = app.listRowIds();
  await app.openConversation(id);

  expect(app.select(selectConversation, id)).toMatchObject({ contactName: 'Maya Lindqvist', unreadCount: 1 });
  expect(app.select(selectVisibleMessages, id)).toMatchObject([
    { body: 'Yes, at 18:00', status: 'failed', content: { kind: 'text', body: 'Yes, at 18:00' } },
    { body: 'Is there a class tonight?' },
  ]);
  expect(app.select(selectDraftText, id)).toBe('Bring a mat');
  expect(app.select(selectCachedNotes, id)).toMatchObject([{ body: 'Prefers evenings' }]);
  expect(app.select(selectMe).studio.currency).toBe('EUR');
  expect(app.select(selectMembers)).toMatchObject([{ name: 'Ana Costa' }]);
  expect(app.select(selectThemeName)).toBe('dark');
});

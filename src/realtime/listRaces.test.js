import { selectCacheEntries } from '../store/cache/selectors';
import { selectConversation, selectIsConversationDeleted } from '../store/conversations/selectors';
import { listOpened, nextPageRequested } from '../store/conversations/slice';
import { updateConversations } from '../store/conversations/thunks';
import { createTestEnvironment } from '../testing/simulation/testEnvironment';

const RESET_REQUIRED = { response: { status: 410, data: { code: 'reset_required' } } };

async function startWithConversation(options) {
  const app = createTestEnvironment(options);
  const id = app.studio.createConversation();
  await app.startInbox();
  return { app, id, studio: app.studio, clock: app.clock };
}

/** Starts a reset whose `/me` reaches the server after `requestDelayMs`. */
function startReset(app, requestDelayMs) {
  app.planNextRequest(/changes$/, RESET_REQUIRED);
  app.planNextRequest(/GET \/me$/, { requestDelayMs });
  return app.returnToForeground();
}

test('the inbox loads after a restart on which /me fails once', async () => {
  const { app, id, studio, clock } = await startWithConversation();
  const newId = studio.createConversation();
  app.planNextRequest(/GET \/me$/, { isRequestLost: true, requestDelayMs: 50 });

  await app.startInbox();
  await clock.advance(1000);

  expect(app.listRowIds()).toEqual([newId, id]);
});

test('opening a cached conversation that was deleted removes its cache entry', async () => {
  const { app, id, studio } = await startWithConversation();
  await app.openConversation(id);
  app.dropFrames(() => studio.deleteConversation(id));
  await app.startApp();
  expect(app.select(selectCacheEntries)).toHaveProperty([id]);

  await app.openConversation(id);

  expect(app.select(selectIsConversationDeleted, id)).toBe(true);
  expect([...app.storage.values.keys()].join()).not.toContain(id);
});

test("a proxy's 404 page does not delete the conversation", async () => {
  const { app, id, studio, clock } = await startWithConversation();
  studio.receiveMessage(id, 'Hello');
  app.planNextRequest(/messages$/, { response: { status: 404, data: '<h1>Not Found</h1>' } });

  await app.openConversation(id);
  await clock.advance(1000);

  expect(app.listRowIds()).toEqual([id]);
  expect(app.listBodies(id)).toEqual(['Hello']);
});

test('a PATCH response from before a reset does not restore a row whose deletion was missed', async () => {
  const { app, id, studio, clock } = await startWithConversation();
  await startReset(app, 100);
  app.planNextRequest(/PATCH/, { responseDelayMs: 200 });
  await app.dispatchAndFlush(updateConversations([id], { pinned: true }));

  app.dropFrames(() => studio.deleteConversation(id));
  await clock.advance(300);

  expect(app.listRowIds()).toEqual([]);
});

test('an update that arrives after a reset does not restore a row whose deletion was dropped', async () => {
  const { app, id, studio, clock } = await startWithConversation();
  await startReset(app, 100);

  app.deliverFramesAfter([200], () => studio.updateConversation(id, { pinned: true }));
  app.dropFrames(() => studio.deleteConversation(id));
  await clock.advance(300);

  expect(app.listRowIds()).toEqual([]);
});

test('an event that repeats after a newer one leaves the newer state', async () => {
  const { app, id, studio, clock } = await startWithConversation();
  // The gap keeps syncedSequence below both events, so only their versions can order them.
  app.dropFrames(() => studio.changeResource('tags'));

  app.deliverFramesAfter([0, 100], () => studio.updateConversation(id, { assigneeId: 'first' }));
  studio.updateConversation(id, { assigneeId: 'second' });
  await clock.advance(200);

  expect(app.select(selectConversation, id).assigneeId).toBe('second');
});

test('a stale page that arrives after an event leaves the newer state', async () => {
  const { app, id, studio, clock } = await startWithConversation();
  app.planNextRequest(/conversations$/, { responseDelayMs: 100 });
  await app.dispatchAndFlush(listOpened('unassigned'));

  studio.updateConversation(id, { assigneeId: 'teammate' });
  await clock.advance(200);

  expect(app.listRowIds('unassigned')).toEqual([]);
});

test('a stale page does not restore a deleted row', async () => {
  const { app, id, studio, clock } = await startWithConversation();
  app.planNextRequest(/conversations$/, { responseDelayMs: 100 });
  await app.dispatchAndFlush(listOpened('unassigned'));

  studio.deleteConversation(id);
  await clock.advance(200);

  expect(app.listRowIds('unassigned')).toEqual([]);
});

describe('with one of three pages loaded', () => {
  async function startWithPages() {
    const app = createTestEnvironment({ limits: { pageSize: 1 } });
    const ids = [1000, 2000, 3000].map((ageMs) => app.studio.createConversation({ ageMs }));
    await app.startInbox();
    return { app, ids };
  }

  test('a message for a conversation that is not loaded adds its row, with no request', async () => {
    const { app, ids } = await startWithPages();

    app.studio.receiveMessage(ids[2], 'Hello');
    await app.clock.advance(100);

    expect(app.listRowIds()).toEqual([ids[2], ids[0]]);
    expect(app.listRequests(/conversations/)).toHaveLength(1);
  });

  test('a changed row past the boundary stays hidden until it is paged in', async () => {
    const { app, ids } = await startWithPages();

    app.studio.updateConversation(ids[2], { assigneeId: 'teammate' });
    await app.clock.advance(100);
    expect(app.listRowIds()).toEqual([ids[0]]);

    await app.dispatchAndFlush(nextPageRequested('all'));
    await app.dispatchAndFlush(nextPageRequested('all'));
    expect(app.listRowIds()).toEqual(ids);
  });

  test('a failed page keeps the loaded rows, and Retry loads it', async () => {
    const { app, ids } = await startWithPages();
    app.planNextRequest(/conversations$/, { isRequestLost: true });

    await app.dispatchAndFlush(nextPageRequested('all'));
    expect(app.listRowIds()).toEqual([ids[0]]);

    await app.dispatchAndFlush(nextPageRequested('all'));
    expect(app.listRowIds()).toEqual([ids[0], ids[1]]);
  });
});

test('an optimistic change shows at once and ends with its failed request', async () => {
  const { app, id, clock } = await startWithConversation();
  app.planNextRequest(/PATCH/, { isRequestLost: true, requestDelayMs: 100 });

  const result = app.dispatch(updateConversations([id], { archived: true })).catch((error) => error);
  expect(app.listRowIds()).toEqual([]);
  await clock.advance(100);

  expect(await result).toMatchObject({ code: 'network_error' });
  expect(app.listRowIds()).toEqual([id]);
});

test('an Undo does not overtake its slow action', async () => {
  const { app, id, studio, clock } = await startWithConversation();
  app.planNextRequest(/PATCH/, { requestDelayMs: 100 });

  app.dispatch(updateConversations([id], { archived: true }));
  app.dispatch(updateConversations([id], { archived: false }));
  await clock.advance(200);

  expect(studio.conversations.get(id).archived).toBe(false);
});

test('the next heartbeat reveals a dropped last event', async () => {
  const { app, id, studio, clock } = await startWithConversation();

  app.dropFrames(() => studio.updateConversation(id, { archived: true }));
  await clock.advance(21_000);

  expect(app.listRowIds()).toEqual([]);
});

test('events that arrive out of order within 500 ms cause no resynchronization', async () => {
  const { app, id, studio, clock } = await startWithConversation();

  app.deliverFramesAfter([400], () => studio.updateConversation(id, { pinned: true }));
  studio.updateConversation(id, { pinned: false });
  await clock.advance(2000);

  expect(app.listRequests(/changes$/)).toEqual([]);
});

import { selectIsTimelineCurrent, selectTimeline, selectVisibleMessages } from '../store/messages/selectors';
import { MAX_TIMELINE_COUNT, olderPageRequested } from '../store/messages/slice';
import { postUnsentMessage } from '../store/drafts/thunks';
import { createTestEnvironment } from '../testing/simulation/testEnvironment';

const GET_MESSAGES = /GET .*messages$/;
const POST_MESSAGE = /POST .*messages$/;

async function startWithMessages(messageCount, options) {
  const app = createTestEnvironment(options);
  const { studio, clock } = app;
  const id = studio.createConversation();
  for (let number = 1; number <= messageCount; number += 1) {
    studio.receiveMessage(id, `m${number}`, { ageMs: (messageCount - number + 1) * 1000 });
  }
  await app.startInbox();
  return { app, id, studio, clock };
}

test('a late message that is older than an unloaded one stays hidden until it is paged in', async () => {
  const { app, id, studio, clock } = await startWithMessages(101);
  await app.openConversation(id);

  studio.receiveMessage(id, 'late', { ageMs: 500_000 });
  await clock.advance(100);
  expect(app.listBodies(id).at(-1)).toBe('m2');

  await app.dispatchAndFlush(olderPageRequested({ conversationId: id }));
  expect(app.listBodies(id).slice(-3)).toEqual(['m2', 'm1', 'late']);
});

test('a missed message is fetched when a resynchronization completes before an older response', async () => {
  const { app, id, studio, clock } = await startWithMessages(1);
  app.planNextRequest(GET_MESSAGES, { responseDelayMs: 300 });
  await app.openConversation(id);

  app.dropFrames(() => studio.receiveMessage(id, 'missed'));
  await app.returnToForeground();
  await clock.advance(300);

  expect(app.listBodies(id)).toEqual(['missed', 'm1']);
});

test('a message that is missed during a resynchronization is fetched', async () => {
  const { app, id, studio, clock } = await startWithMessages(1);
  app.planNextRequest(/changes$/, { requestDelayMs: 300 });
  await app.returnToForeground();
  await app.openConversation(id);

  app.dropFrames(() => studio.receiveMessage(id, 'missed'));
  await clock.advance(300);

  expect(app.listBodies(id)).toEqual(['missed', 'm1']);
});

test('opening a conversation twice in quick succession sends one request', async () => {
  const { app, id, clock } = await startWithMessages(1);
  app.planNextRequest(GET_MESSAGES, { responseDelayMs: 300 });

  await app.openConversation(id);
  await app.closeConversation(id);
  await app.openConversation(id);
  await clock.advance(1000);

  expect(app.listRequests(GET_MESSAGES)).toHaveLength(1);
  expect(app.listBodies(id)).toEqual(['m1']);
});

test('a message from the background and one right after resuming are both shown', async () => {
  const { app, id, studio, clock } = await startWithMessages(1);
  await app.openConversation(id);
  app.appState.setValue(false);
  app.transport.listOpenSockets()[0].close();
  studio.receiveMessage(id, 'A');

  app.appState.setValue(true);
  await clock.advance(50);
  studio.receiveMessage(id, 'B');
  await clock.advance(1000);

  expect(app.listBodies(id)).toEqual(['B', 'A', 'm1']);
});

test('statuses that arrive as read, delivered, sent end as read', async () => {
  const { app, id, studio, clock } = await startWithMessages(1);
  await app.openConversation(id);
  const message = studio.sendMessage(id, { body: 'Reply' });

  for (const [status, delayMs] of Object.entries({ sent: 300, delivered: 200, read: 100 })) {
    app.deliverFramesAfter([delayMs], () => studio.setMessageStatus(message.id, status));
  }
  await clock.advance(400);

  expect(app.select(selectVisibleMessages, id)[0].status).toBe('read');
});

test('a 410 for a timeline reloads only that timeline', async () => {
  const { app, id, studio } = await startWithMessages(1, { limits: { maxMessageChangeCount: 1 } });
  await app.openConversation(id);
  app.dropFrames(() => studio.receiveMessage(id, 'missed'));

  await app.returnToForeground();

  expect(app.listBodies(id)).toEqual(['missed', 'm1']);
  expect(app.listRequests(/GET \/me$/)).toHaveLength(1);
});

test('a stale timeline is not current until its response arrives', async () => {
  const { app, id, clock } = await startWithMessages(1);
  await app.openConversation(id);
  app.planNextRequest(GET_MESSAGES, { responseDelayMs: 300 });

  await app.returnToForeground();
  expect(app.select(selectIsTimelineCurrent, id)).toBe(false);

  await clock.advance(300);
  expect(app.select(selectIsTimelineCurrent, id)).toBe(true);
});

test('a failed older page loads after the next resynchronization', async () => {
  const { app, id } = await startWithMessages(80);
  app.planNextRequest(GET_MESSAGES, {});
  app.planNextRequest(GET_MESSAGES, { isRequestLost: true });
  await app.openConversation(id);
  expect(app.listBodies(id)).toHaveLength(50);

  await app.returnToForeground();

  expect(app.listBodies(id)).toHaveLength(80);
});

test('only the most recently opened timelines stay in memory', async () => {
  const { app, studio } = await startWithMessages(0);
  const ids = Array.from({ length: MAX_TIMELINE_COUNT + 5 }, () => studio.createConversation());

  for (const id of ids) {
    await app.openConversation(id);
    await app.closeConversation(id);
  }

  expect(ids.filter((id) => app.select(selectTimeline, id))).toEqual(ids.slice(5));
});

describe('sending', () => {
  async function sendWithPlan(plan) {
    const context = await startWithMessages(0);
    const { app, id } = context;
    await app.openConversation(id);
    app.planNextRequest(POST_MESSAGE, plan);
    return { ...context, listBubbles: () => app.select(selectVisibleMessages, id) };
  }

  test.each(['delivered', 'failed'])(
    'a %s event that arrives before the POST response leaves one bubble with that status',
    async (status) => {
      const { app, id, studio, clock, listBubbles } = await sendWithPlan({ responseDelayMs: 300 });
      await app.sendText(id, 'Reply');

      studio.setMessageStatus(listBubbles()[0].id, status);
      await clock.advance(400);

      expect(listBubbles()).toMatchObject([{ body: 'Reply', status }]);
    },
  );

  test('a POST that times out after its echo leaves one bubble that has not failed', async () => {
    const { app, id, clock, listBubbles } = await sendWithPlan({ responseDelayMs: 20_000 });

    await app.sendText(id, 'Reply');
    await clock.advance(16_000);

    expect(listBubbles()).toMatchObject([{ body: 'Reply', status: 'queued' }]);
  });

  test('Retry after a lost response sends nothing twice', async () => {
    const { app, id, studio, listBubbles } = await sendWithPlan({ isResponseLost: true });
    app.transport.policy.planFrame = () => [];
    await app.sendText(id, 'Reply');
    expect(listBubbles()).toMatchObject([{ status: 'failed' }]);

    await app.dispatchAndFlush(postUnsentMessage(listBubbles()[0].id));

    expect(studio.listMessages(id)).toHaveLength(1);
    expect(listBubbles()).toEqual(studio.listMessages(id));
  });

  test('messages reach the server in the order in which they were written', async () => {
    const { app, id, studio, clock } = await sendWithPlan({ requestDelayMs: 300 });

    await app.sendText(id, 'First');
    await app.sendText(id, 'Second');
    await clock.advance(400);

    expect(studio.listMessages(id).map(({ body }) => body)).toEqual(['First', 'Second']);
  });
});

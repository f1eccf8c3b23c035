import { selectToken } from '../store/session/selectors';
import { tokenRenewed } from '../store/session/slice';
import { selectConnectionStatus } from '../store/sync/selectors';
import { sendTransientFrame } from '../store/sync/thunks';
import { selectServerEntities } from '../store/conversations/selectors';
import { createSession } from '../testing/simulation/modelApi';
import { createTestEnvironment } from '../testing/simulation/testEnvironment';

async function startConnected() {
  const app = createTestEnvironment();
  await app.startInbox();
  return { app, clock: app.clock, transport: app.transport, socket: app.transport.sockets[0] };
}

function listReconnectDelays({ sockets }) {
  return sockets.slice(2).map(({ createdAt }, index) => createdAt - sockets[index + 1].createdAt);
}

test('heartbeats keep an idle socket open', async () => {
  const { clock, transport, socket } = await startConnected();

  await clock.advance(300_000);

  expect(transport.sockets).toEqual([socket]);
});

test('a socket is replaced after two missed heartbeats, and not after one', async () => {
  const { clock, transport, socket } = await startConnected();
  socket.close();

  await clock.advance(39_000);
  expect(transport.listOpenSockets()).toHaveLength(0);

  await clock.advance(8000);
  expect(transport.listOpenSockets()).toHaveLength(1);
});

test('reconnects back off with jitter from 0.5 s to 30 s and never stop', async () => {
  const { app, clock, transport, socket } = await startConnected();
  transport.policy.shouldRefuseSocket = () => true;

  socket.closeFromServer();
  await clock.advance(499);
  expect(transport.sockets).toHaveLength(1);
  await clock.advance(3_600_000);

  const delays = listReconnectDelays(transport);
  expect(delays[0]).toBeLessThanOrEqual(2000);
  expect(Math.min(...delays.slice(5))).toBeGreaterThanOrEqual(15_000);
  expect(Math.max(...delays)).toBeLessThanOrEqual(30_000);
  expect(new Set(delays).size).toBeGreaterThan(100);
  expect(app.select(selectConnectionStatus)).toBe('reconnecting');
});

test('a reconnect fetches what was missed', async () => {
  const { app, clock, socket } = await startConnected();
  socket.closeFromServer();
  const id = app.studio.createConversation();

  await clock.advance(1000);

  expect(app.select(selectConnectionStatus)).toBe('connected');
  expect(app.listRowIds()).toEqual([id]);
});

test('the return of the network replaces a connection attempt that hangs', async () => {
  const { app, clock } = await startConnected();
  app.network.setValue(false);
  await clock.advance(2000);

  app.network.setValue(true);
  await clock.advance(0);

  expect(app.select(selectConnectionStatus)).toBe('connected');
});

test('close code 4401 ends the session, with no reconnect', async () => {
  const { app, clock, transport, socket } = await startConnected();

  socket.closeFromServer(4401);
  await clock.advance(60_000);

  expect(app.select(selectToken)).toBeNull();
  expect(transport.sockets).toEqual([socket]);
});

test('close code 4401 for a token that was renewed since reconnects with the new one', async () => {
  const { app, clock, transport, socket } = await startConnected();
  const { token } = createSession(app.studio, { jti: 'renewed' });
  app.dispatch(tokenRenewed(token));

  socket.closeFromServer(4401);
  await clock.advance(1000);

  expect(transport.listOpenSockets()).toMatchObject([{ token }]);
});

test('frames that arrive within 16 ms change the table once', async () => {
  const { app, clock } = await startConnected();
  const tables = new Set();
  app.store.subscribe(() => tables.add(app.select(selectServerEntities)));

  for (const delayMs of [0, 5, 15, 40]) app.deliverFramesAfter([delayMs], app.studio.createConversation);
  await clock.advance(100);

  expect([...tables].map((table) => Object.keys(table).length)).toEqual([3, 4]);
});

test('a transient frame is sent on an open socket and dropped without one', async () => {
  const { app, socket } = await startConnected();

  app.dispatch(sendTransientFrame({ type: 'first' }));
  socket.closeFromServer();
  app.dispatch(sendTransientFrame({ type: 'second' }));

  expect(socket.sentFrames).toEqual([{ type: 'first' }]);
});

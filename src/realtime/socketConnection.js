import { getBackoffDelay } from './backoff';

const BATCH_INTERVAL_MS = 16;
const CONNECT_TIMEOUT_MS = 15_000;
// The server sends a heartbeat every 20 s. This is two missed ones, and a margin.
const SILENCE_TIMEOUT_MS = 45_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Keeps one WebSocket open until `close`, and hands its frames to `onFrames` in batches.
 * `onOpen` fires at the first frame: only then has the server subscribed the socket to the studio.
 */
export function openSocketConnection({ createSocket, onOpen, onLoss, onFrames, onUnauthorized }) {
  let socket = null;
  let isOpen = false;
  let failureCount = 0;
  let pendingFrames = [];
  // Either the silence timeout of the socket, or the backoff before the next one.
  let connectionTimer;
  let batchTimer;

  function setConnectionTimer(callback, delayMs) {
    clearTimeout(connectionTimer);
    connectionTimer = setTimeout(callback, delayMs);
  }

  function connect() {
    discardSocket();
    socket = createSocket();
    socket.onmessage = handleMessage;
    socket.onclose = ({ code }) => (code === UNAUTHORIZED_CLOSE_CODE ? onUnauthorized() : handleLoss());
    setConnectionTimer(handleLoss, CONNECT_TIMEOUT_MS);
  }

  function discardSocket() {
    if (!socket) return;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
    isOpen = false;
  }

  function handleLoss() {
    discardSocket();
    failureCount += 1;
    setConnectionTimer(connect, getBackoffDelay(failureCount));
    onLoss();
  }

  function handleMessage({ data }) {
    setConnectionTimer(handleLoss, SILENCE_TIMEOUT_MS);
    if (pendingFrames.push(JSON.parse(data)) === 1) batchTimer = setTimeout(flushFrames, BATCH_INTERVAL_MS);
    if (isOpen) return;
    isOpen = true;
    failureCount = 0;
    onOpen();
  }

  function flushFrames() {
    const frames = pendingFrames;
    pendingFrames = [];
    onFrames(frames);
  }

  connect();

  return {
    /** Skips the rest of the backoff. */
    reconnectNow() {
      if (!socket) connect();
    },
    /** For a socket, or a connection attempt, that may be dead. */
    replaceSocket: connect,
    /** For a socket that is known to be dead, before its timeout would show it. */
    dropSocket: handleLoss,
    sendFrame(frame) {
      if (isOpen) socket.send(JSON.stringify(frame));
    },
    close() {
      clearTimeout(connectionTimer);
      clearTimeout(batchTimer);
      discardSocket();
    },
  };
}

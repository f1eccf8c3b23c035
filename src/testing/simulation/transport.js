import { decodeToken } from './modelApi';

const HEARTBEAT_INTERVAL_MS = 20_000;

export const RELIABLE_POLICY = {
  /**
   * Returns `{requestDelayMs, responseDelayMs, isRequestLost, isResponseLost, response}`, all optional.
   * `response` answers instead of the server.
   */
  planRequest: () => ({}),
  /** Returns the delay of each copy of the frame: none drops it, two repeat it. */
  planFrame: () => [0],
  shouldRefuseSocket: () => false,
};

/** The network between the app and the model API. `transport.policy` decides each delay and fault. */
export function createTransport({ clock, studios, handleRequest }) {
  const transport = { policy: RELIABLE_POLICY, requests: [], sockets: [] };
  const listOpenSockets = () => transport.sockets.filter(({ isOpen }) => isOpen);

  function sendFrame(socket, frame) {
    for (const delayMs of transport.policy.planFrame(frame)) {
      clock.schedule(() => socket.receiveFrame(frame), delayMs);
    }
  }

  for (const studio of studios) {
    studio.publishFrame = (frame) => {
      for (const socket of transport.sockets) {
        if (socket.isOpen && socket.studio === studio) sendFrame(socket, frame);
      }
    };
  }

  function createSocket(url) {
    const token = url.split('token=')[1];
    let timer;
    const socket = {
      token,
      studio: studios.find(({ id }) => id === decodeToken(token).studioId),
      createdAt: Date.now(),
      isOpen: false,
      sentFrames: [],
      send: (text) => socket.sentFrames.push(JSON.parse(text)),
      receiveFrame: (frame) => socket.isOpen && socket.onmessage?.({ data: JSON.stringify(frame) }),
      /** Ends the connection without a close event, as a dead network does. */
      close() {
        socket.isOpen = false;
        clock.cancel(timer);
      },
      closeFromServer(code = 1006) {
        socket.close();
        socket.onclose?.({ code });
      },
    };
    function sendHeartbeat() {
      socket.isOpen = true;
      sendFrame(socket, { type: 'heartbeat', sequence: socket.studio.sequence });
      timer = clock.schedule(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    }
    timer = clock.schedule(transport.policy.shouldRefuseSocket() ? socket.closeFromServer : sendHeartbeat);
    transport.sockets.push(socket);
    return socket;
  }

  /** An axios adapter. */
  function sendRequest({ method, url, params, data, headers, timeout }) {
    const token = headers.Authorization?.replace('Bearer ', '');
    const request = { method: method.toUpperCase(), url, params, data: data && JSON.parse(data), token };
    const plan = transport.policy.planRequest(request);
    transport.requests.push(request);

    return new Promise((resolve, reject) => {
      const rejectWith = (details) => reject({ message: `${request.method} ${url} failed.`, ...details });
      const timeoutTimer = clock.schedule(() => rejectWith({ code: 'ECONNABORTED' }), timeout);
      function deliverResponse(response) {
        clock.cancel(timeoutTimer);
        if (!response || plan.isResponseLost) rejectWith({ code: 'ERR_NETWORK' });
        else if (response.status >= 400) rejectWith({ response });
        else resolve(response);
      }
      clock.schedule(() => {
        const response = !plan.isRequestLost && { status: 200, ...(plan.response ?? handleRequest(request)) };
        request.status = response.status;
        clock.schedule(() => deliverResponse(response), plan.responseDelayMs);
      }, plan.requestDelayMs);
    });
  }

  return Object.assign(transport, { createSocket, sendRequest, listOpenSockets });
}

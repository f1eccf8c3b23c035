import { ADMIN, AGENT, buildPage, buildToken, STUDIO } from './samples';

const INITIAL_SEQUENCE = 100;

/** Throw it from a route to answer with an error. */
export function buildHttpError(status, code) {
  return Object.assign(new Error(code), { response: { status, data: { code, message: code } } });
}

function createDefaultRoutes({ member, conversations, messages }, getSequence) {
  const memberships = [
    { memberId: member.id, studioId: STUDIO.id, studioName: STUDIO.name, role: member.role },
  ];
  return {
    'GET /me': () => ({
      member,
      studio: STUDIO,
      memberships,
      sequence: getSequence(),
      serverTime: new Date().toISOString(),
    }),
    'POST /auth/studio': { token: buildToken(member), memberships },
    'GET /members': buildPage([ADMIN, AGENT]),
    'GET /auth/providers': buildPage([]),
    'GET /home/metrics': {
      currency: 'EUR',
      assistantSalesMinor: 0,
      dailySales: [],
      chatsHandled: 0,
      newLeads: 0,
    },
    'GET /tags': buildPage([]),
    'GET /conversations': buildPage(conversations),
    'GET /conversations/counts': {
      all: conversations.length,
      mine: 0,
      unassigned: 0,
      needsAttention: 0,
      unread: 0,
    },
    'GET /conversations/changes': () => ({ results: [], tombstones: [], sequence: getSequence() }),
    ...Object.fromEntries(
      conversations.flatMap((conversation) => [
        [`GET /conversations/${conversation.id}`, conversation],
        [
          `GET /conversations/${conversation.id}/messages`,
          buildPage(messages.filter(({ conversationId }) => conversationId === conversation.id)),
        ],
      ]),
    ),
  };
}

/**
 * Answers the app's requests from `routes`: `{'GET /path': body or ({params, data}) => body}`.
 * A request without a route gets a 404.
 */
export function createStubServer({ routes, ...content }) {
  let sequence = INITIAL_SEQUENCE;
  let socket = null;
  const allRoutes = { ...createDefaultRoutes(content, () => sequence), ...routes };
  const requests = [];
  const sendFrame = (frame) => socket.onmessage?.({ data: JSON.stringify(frame) });

  return {
    async httpAdapter(config) {
      const data = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      const request = { route: `${config.method.toUpperCase()} ${config.url}`, params: config.params, data };
      requests.push(request);
      const route = allRoutes[request.route];
      if (route === undefined) throw buildHttpError(404, 'not_found');
      return { status: 200, config, data: typeof route === 'function' ? await route(request) : route };
    },
    createSocket() {
      socket = { send: () => {}, close: () => {} };
      Promise.resolve().then(() => sendFrame({ type: 'heartbeat', sequence }));
      return socket;
    },
    /** The `{params, data}` of each request to `route`, such as 'POST /devices'. */
    listRequests: (route) => requests.filter((request) => request.route === route),
    sendFrame,
    /** Sends an event with the next sequence, which is also the entity's version. */
    sendEvent(type, data) {
      sequence += 1;
      sendFrame({ type, sequence, data: { ...data, version: sequence } });
    },
  };
}

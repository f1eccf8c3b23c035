import { postGatewayControl, requestJson, urls } from './stack.mjs';

const MEMBERS = [
  { name: 'Ana Costa', role: 'admin' },
  { name: 'Leo Marsh', role: 'agent' },
  { name: 'Sofia Brandão', role: 'agent' },
];

function addApiClient(member) {
  return {
    ...member,
    callApi: (method, path, body) => requestJson(urls.api + path, { method, body, token: member.token }),
  };
}

function createCustomer(studio, { name, phone }) {
  const identity = { studioId: studio.id, name, phone };
  return {
    name,
    phone,
    pageUrl: `${urls.gateway}/?${new URLSearchParams(identity)}`,
    /** Resolves once the server has stored the message. `options` can hold `hoursAgo`, `kind` and `media`. */
    sendMessage: (body, options) => postGatewayControl('inbound', { ...identity, body, ...options }),
    setFailureMode: (failureMode) => postGatewayControl('failure-mode', { ...identity, failureMode }),
    async listReceivedMessages() {
      const { messages } = await requestJson(`${urls.gateway}/control/chat?${new URLSearchParams(identity)}`);
      return messages.filter(({ sender }) => sender === 'studio');
    },
    async getConversation() {
      const { results } = await studio.admin.callApi('GET', '/conversations?limit=100');
      return results.find(({ contactPhone }) => contactPhone === phone);
    },
  };
}

/**
 * Creates a studio with an admin and two agents.
 *
 * `seed` is 'none', 'catalogue' (templates, classes and the like) or 'busy' (also 120 conversations).
 * With `isSignedIn` false, the members are only invited.
 * The assistant answers or escalates 2 s after each inbound message, unless `isAssistantEnabled` is false.
 */
export async function createStudio({
  name = 'Northlight Pilates',
  currency = 'EUR',
  seed = 'none',
  isSignedIn = true,
  isAssistantEnabled = true,
  members = MEMBERS,
} = {}) {
  const suffix = crypto.randomUUID().slice(0, 6);
  const invitations = members.map((member) => ({
    email: `${member.name.split(' ')[0].toLowerCase()}@${suffix}.example`,
    ...member,
  }));
  const body = {
    name,
    currency,
    timezone: 'Europe/Lisbon',
    seed,
    isSignedIn,
    isAssistantEnabled,
    members: invitations,
  };
  const fixture = await requestJson(urls.fixtures.replace('localhost', '127.0.0.1'), {
    method: 'POST',
    body,
  });

  const studio = { ...fixture, members: fixture.members.map(addApiClient) };
  [studio.admin, studio.agent] = studio.members;
  let customerCount = 0;
  studio.createCustomer = (
    customerName = 'Maya Lindqvist',
    phone = `+447700900${String(500 + customerCount++)}`,
  ) => createCustomer(studio, { name: customerName, phone });
  return studio;
}

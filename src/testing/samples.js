export const STUDIO = {
  id: 'studio-1',
  name: 'Northlight Pilates',
  currency: 'EUR',
  currencyDigits: 2,
  timezone: 'Europe/Lisbon',
  assistantEnabled: true,
};

const MEMBER = { studioId: STUDIO.id, status: 'active' };
export const ADMIN = {
  ...MEMBER,
  id: 'member-1',
  userId: 'user-1',
  name: 'Ana Costa',
  email: 'ana@example.com',
  role: 'admin',
};
export const AGENT = {
  ...MEMBER,
  id: 'member-2',
  userId: 'user-2',
  name: 'Leo Marsh',
  email: 'leo@example.com',
  role: 'agent',
};

/** An unsigned JWT: the app only decodes it. */
export function buildToken({ id, studioId, role }) {
  return `header.${btoa(JSON.stringify({ memberId: id, studioId, role, sessionId: 'session-1' }))}.signature`;
}

export function buildPage(results, nextCursor = null) {
  return { results, nextCursor };
}

/** @returns {import('../api/types').Conversation} */
export function buildConversation(overrides) {
  const now = new Date().toISOString();
  return {
    id: 'conversation-1',
    version: 1,
    contactId: 'contact-1',
    contactName: 'Maya Lindqvist',
    contactPhone: '+447700900123',
    assigneeId: null,
    tagIds: [],
    pinned: false,
    archived: false,
    needsAttention: false,
    attentionReason: null,
    unreadCount: 0,
    lastMessage: {
      id: 'message-1',
      senderType: 'contact',
      senderMemberId: null,
      kind: 'text',
      status: 'delivered',
      preview: 'Hello',
    },
    lastMessageAt: now,
    lastInboundAt: now,
    assistantPausedUntil: null,
    handledByAssistantOnly: true,
    ...overrides,
  };
}

/** @returns {import('../api/types').Message} */
export function buildMessage(overrides) {
  return {
    id: 'message-1',
    conversationId: 'conversation-1',
    version: 1,
    createdSequence: 1,
    direction: 'in',
    senderType: 'contact',
    senderMemberId: null,
    kind: 'text',
    originalKind: '',
    body: 'Hello',
    mediaUrl: null,
    media: null,
    payment: null,
    externalId: 'external-1',
    status: 'delivered',
    errorCode: null,
    errorText: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

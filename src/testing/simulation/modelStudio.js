const PREVIEW_LENGTH = 120;

export const formatTime = (ageMs = 0) => new Date(Date.now() - ageMs).toISOString();

/** One studio's data and writes, with the server's versions and events. Entities are never mutated. */
export function createModelStudio(id) {
  const studio = {
    id,
    memberId: `${id}-member`,
    sequence: 0,
    conversations: new Map(),
    tombstones: [],
    messages: new Map(),
    publishFrame: () => {},
  };

  function publishEntity(type, values) {
    const data = { ...values, version: ++studio.sequence };
    studio.publishFrame({ type, sequence: data.version, data });
    return data;
  }

  function saveConversation(conversationId, changes) {
    const values = { ...studio.conversations.get(conversationId), ...changes };
    studio.conversations.set(conversationId, publishEntity('conversation.updated', values));
    return studio.conversations.get(conversationId);
  }

  function saveMessage(type, values, conversationChanges) {
    const message = publishEntity(type, values);
    studio.messages.set(message.id, message);
    const { id: messageId, conversationId, senderType, senderMemberId, kind, status, createdAt } = message;
    const conversation = studio.conversations.get(conversationId);
    const preview = message.body.slice(0, PREVIEW_LENGTH);
    const isLast = conversationChanges
      ? !conversation.lastMessage || createdAt >= conversation.lastMessageAt
      : conversation.lastMessage.id === messageId;
    const lastMessage = { id: messageId, senderType, senderMemberId, kind, status, preview };
    if (isLast || conversationChanges) {
      const lastMessageChanges = isLast && { lastMessage, lastMessageAt: createdAt };
      saveConversation(conversationId, { ...conversationChanges, ...lastMessageChanges });
    }
    return message;
  }

  function insertMessage(values, conversationChanges) {
    const createdSequence = studio.sequence + 1;
    const defaults = { id: `${id}-m${createdSequence}`, kind: 'text', senderMemberId: null, createdSequence };
    return saveMessage('message.created', { ...defaults, ...values }, conversationChanges);
  }

  return Object.assign(studio, {
    /** Returns the new conversation's id. */
    createConversation({ ageMs, ...values } = {}) {
      const number = studio.sequence + 1;
      const conversationId = values.id ?? `${id}-c${number}`;
      saveConversation(conversationId, {
        id: conversationId,
        contactId: `${id}-contact${number}`,
        contactName: `Customer ${number}`,
        contactPhone: `+4477009${String(number).padStart(5, '0')}`,
        assigneeId: null,
        tagIds: [],
        pinned: false,
        archived: false,
        needsAttention: false,
        attentionReason: null,
        unreadCount: 0,
        lastMessage: null,
        lastMessageAt: formatTime(ageMs),
        lastInboundAt: null,
        assistantPausedUntil: null,
        handledByAssistantOnly: false,
        ...values,
      });
      return conversationId;
    },

    updateConversation(conversationId, { addTagIds = [], removeTagIds = [], readVersion, ...changes }) {
      const { tagIds, version } = studio.conversations.get(conversationId);
      return saveConversation(conversationId, {
        ...changes,
        ...(readVersion >= version && { unreadCount: 0 }),
        tagIds: [...new Set([...tagIds, ...addTagIds])].filter((tagId) => !removeTagIds.includes(tagId)),
      });
    },

    deleteConversation(conversationId) {
      studio.conversations.delete(conversationId);
      studio.tombstones.push(publishEntity('conversation.deleted', { id: conversationId }));
    },

    /** An inbound message. `ageMs` backdates it, as a late webhook does. */
    receiveMessage(conversationId, body, { ageMs } = {}) {
      const createdAt = formatTime(ageMs);
      const { unreadCount, lastInboundAt } = studio.conversations.get(conversationId);
      return insertMessage(
        { conversationId, body, createdAt, direction: 'in', senderType: 'contact', status: 'delivered' },
        {
          archived: false,
          unreadCount: unreadCount + 1,
          lastInboundAt: lastInboundAt > createdAt ? lastInboundAt : createdAt,
        },
      );
    },

    /** A repeated `values.id` returns the existing message. */
    sendMessage(conversationId, values) {
      const sender = { direction: 'out', senderType: 'member', senderMemberId: studio.memberId };
      return (
        studio.messages.get(values.id) ??
        insertMessage(
          { ...values, ...sender, conversationId, status: 'queued', createdAt: formatTime() },
          { needsAttention: false },
        )
      );
    },

    setMessageStatus: (messageId, status) =>
      saveMessage('message.status', { ...studio.messages.get(messageId), status }),

    changeResource: (resource) => publishEntity('resource.changed', { resource, id: null }),

    listMessages: (conversationId) =>
      [...studio.messages.values()].filter((message) => message.conversationId === conversationId),
  });
}

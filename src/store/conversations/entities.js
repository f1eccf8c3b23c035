/** A tombstone stays in the table, so that a slow page cannot restore the deleted row. */
export function createTombstone({ id, version }) {
  return { id, version, isDeleted: true };
}

export function getConversationSortKey({ pinned, lastMessageAt, id }) {
  return { pinned, lastMessageAt, id };
}

/** The server's order: `(pinned, lastMessageAt, id)` descending. Takes conversations or sort keys. */
export function compareConversations(a, b) {
  if (a.pinned !== b.pinned) return a.pinned ? -1 : 1;
  if (a.lastMessageAt !== b.lastMessageAt) return a.lastMessageAt > b.lastMessageAt ? -1 : 1;
  if (a.id === b.id) return 0;
  return a.id > b.id ? -1 : 1;
}

/**
 * Returns `conversation` as the server will have it after a PATCH with `changes`.
 *
 * @param {import('../../api/types').Conversation} conversation
 * @param {import('../../api/types').Schemas['PatchedUpdateConversationRequest']} changes
 */
export function applyChanges(conversation, changes) {
  const { addTagIds = [], removeTagIds = [], readVersion, markUnread, markHandled, ...fields } = changes;
  const tagIds = [...new Set([...conversation.tagIds, ...addTagIds])];
  const changed = { ...conversation, ...fields, tagIds: tagIds.filter((id) => !removeTagIds.includes(id)) };
  if (readVersion >= conversation.version) changed.unreadCount = 0;
  if (markUnread) changed.unreadCount = Math.max(changed.unreadCount, 1);
  if (markHandled) Object.assign(changed, { needsAttention: false, attentionReason: null });
  return changed;
}

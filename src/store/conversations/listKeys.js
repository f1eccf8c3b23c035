// A list key is 'all', 'mine', 'unassigned', 'needs_attention', 'archived' or 'tag:<id>'.
const TAG_PREFIX = 'tag:';

export function buildTagListKey(tagId) {
  return TAG_PREFIX + tagId;
}

export function getListTagId(listKey) {
  return listKey.startsWith(TAG_PREFIX) ? listKey.slice(TAG_PREFIX.length) : null;
}

/** The query parameters of `GET /conversations`. */
export function getListParams(listKey) {
  if (listKey === 'archived') return { archived: true };
  const tagId = getListTagId(listKey);
  return tagId ? { tagId } : { filter: listKey };
}

/** The same filter as `getListParams`, for conversations that are already in the table. */
export function createListPredicate(listKey, memberId) {
  const { archived = false, filter, tagId } = getListParams(listKey);
  return (conversation) =>
    conversation.archived === archived &&
    (filter !== 'mine' || conversation.assigneeId === memberId) &&
    (filter !== 'unassigned' || conversation.assigneeId === null) &&
    (filter !== 'needs_attention' || conversation.needsAttention) &&
    (!tagId || conversation.tagIds.includes(tagId));
}

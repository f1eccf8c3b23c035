function listIds(conversations) {
  return conversations.map(({ id }) => id);
}

function describeSubject(conversations) {
  return conversations.length === 1 ? 'Conversation' : `${conversations.length} conversations`;
}

/** One update per previous value of `field`, which restores that value in each conversation. */
function buildUndoUpdates(conversations, field, newValue) {
  const previousValues = new Set(conversations.map((conversation) => conversation[field]));
  previousValues.delete(newValue);
  return [...previousValues].map((value) => ({
    ids: listIds(conversations.filter((conversation) => conversation[field] === value)),
    changes: { [field]: value },
  }));
}

/** Each action takes conversations and calls `performAction({update, message?, undoUpdates?})`. */
export function createTriageActions(performAction) {
  function applyChanges(conversations, changes, message, undoUpdates) {
    performAction({ update: { ids: listIds(conversations), changes }, message, undoUpdates });
  }

  function setField(conversations, field, value, message) {
    applyChanges(conversations, { [field]: value }, message, buildUndoUpdates(conversations, field, value));
  }

  return {
    setPinned(conversations, isPinned) {
      setField(
        conversations,
        'pinned',
        isPinned,
        `${describeSubject(conversations)} ${isPinned ? 'pinned' : 'unpinned'}`,
      );
    },
    setArchived(conversations, isArchived) {
      const outcome = isArchived ? 'archived' : 'moved to Inbox';
      setField(conversations, 'archived', isArchived, `${describeSubject(conversations)} ${outcome}`);
    },
    /** `assigneeId` null unassigns. */
    setAssignee(conversations, assigneeId, assigneeName) {
      const outcome = assigneeId ? `assigned to ${assigneeName}` : 'unassigned';
      setField(conversations, 'assigneeId', assigneeId, `${describeSubject(conversations)} ${outcome}`);
    },
    setTag(conversations, tagId, isApplied) {
      applyChanges(conversations, { [isApplied ? 'addTagIds' : 'removeTagIds']: [tagId] });
    },
    markRead(conversations) {
      // Versions are studio-wide, so the highest one covers everything that these rows showed.
      const readVersion = Math.max(...conversations.map(({ version }) => version));
      const unreadIds = listIds(conversations.filter(({ unreadCount }) => unreadCount > 0));
      const undoUpdates = unreadIds.length > 0 ? [{ ids: unreadIds, changes: { markUnread: true } }] : [];
      applyChanges(conversations, { readVersion }, 'Marked as read', undoUpdates);
    },
    markUnread(conversations) {
      applyChanges(conversations, { markUnread: true }, 'Marked as unread');
    },
    markHandled(conversations) {
      applyChanges(conversations, { markHandled: true }, 'Marked as handled');
    },
  };
}

import { getContactTitle } from '../../utils/names';

function listIds(conversations) {
  return conversations.map(({ id }) => id);
}

function describeSubject(conversations) {
  return conversations.length === 1 ? 'Conversation' : `${conversations.length} conversations`;
}

/** A request can fail after the member has opened another conversation, so this names its subject. */
function describeFailure(conversations, verb) {
  const subject =
    conversations.length === 1 ? getContactTitle(conversations[0]) : describeSubject(conversations);
  return `Couldn't ${verb} ${subject}. Check your connection.`;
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

/** Each action takes conversations and calls `performAction({update, failureMessage, message?, undoUpdates?})`. */
export function createTriageActions(performAction) {
  function applyChanges(conversations, changes, { verb = 'update', message, undoUpdates } = {}) {
    const update = { ids: listIds(conversations), changes };
    performAction({ update, failureMessage: describeFailure(conversations, verb), message, undoUpdates });
  }

  function setField(conversations, field, value, { verb, outcome }) {
    const message = `${describeSubject(conversations)} ${outcome}`;
    const undoUpdates = buildUndoUpdates(conversations, field, value);
    applyChanges(conversations, { [field]: value }, { verb, message, undoUpdates });
  }

  return {
    setPinned(conversations, isPinned) {
      const labels = isPinned ? { verb: 'pin', outcome: 'pinned' } : { verb: 'unpin', outcome: 'unpinned' };
      setField(conversations, 'pinned', isPinned, labels);
    },
    setArchived(conversations, isArchived) {
      const labels = isArchived
        ? { verb: 'archive', outcome: 'archived' }
        : { verb: 'unarchive', outcome: 'moved to Inbox' };
      setField(conversations, 'archived', isArchived, labels);
    },
    /** `assigneeId` null unassigns. */
    setAssignee(conversations, assigneeId, assigneeName) {
      const labels = assigneeId
        ? { verb: 'assign', outcome: `assigned to ${assigneeName}` }
        : { verb: 'unassign', outcome: 'unassigned' };
      setField(conversations, 'assigneeId', assigneeId, labels);
    },
    setTag(conversations, tagId, isApplied) {
      const changes = { [isApplied ? 'addTagIds' : 'removeTagIds']: [tagId] };
      applyChanges(conversations, changes, { verb: isApplied ? 'tag' : 'untag' });
    },
    markRead(conversations) {
      // Versions are studio-wide, so the highest one covers everything that these rows showed.
      const readVersion = Math.max(...conversations.map(({ version }) => version));
      const unreadIds = listIds(conversations.filter(({ unreadCount }) => unreadCount > 0));
      const undoUpdates = unreadIds.length > 0 ? [{ ids: unreadIds, changes: { markUnread: true } }] : [];
      applyChanges(conversations, { readVersion }, { message: 'Marked as read', undoUpdates });
    },
    markUnread(conversations) {
      applyChanges(conversations, { markUnread: true }, { message: 'Marked as unread' });
    },
    markHandled(conversations) {
      applyChanges(conversations, { markHandled: true }, { message: 'Marked as handled' });
    },
  };
}

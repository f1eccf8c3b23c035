import { useSelector } from 'react-redux';

import { useMemberLabel } from '../../../hooks/useMemberLabel';
import { useServerTime } from '../../../hooks/useServerTime';
import { selectTagsById } from '../../../store/directory/selectors';
import { selectDraftText, selectHasFailedUnsentMessage } from '../../../store/drafts/selectors';
import { formatRowTime } from '../../../utils/dates';
import { formatCount } from '../../../utils/formatCount';
import { getContactTitle } from '../../../utils/names';
import { formatWindowTimeLeft, getWindowEnd } from '../../../utils/replyWindow';
import { ATTENTION_REASONS } from '../../triage/components/AttentionBadge';
import { formatPreview, SYSTEM_SENDERS } from '../../triage/messageLabels';

const WINDOW_WARNING_MS = 3 * 60 * 60 * 1000;
const DRAFT_SENDER = { label: 'Draft', tone: 'error' };

function usePreview({ id, lastMessage, unreadCount }) {
  const memberLabel = useMemberLabel(lastMessage?.senderMemberId);
  // An unread message matters more than the member's own draft.
  const draftText = useSelector((state) => (unreadCount > 0 ? '' : selectDraftText(state, id).trim()));
  if (draftText) return { sender: DRAFT_SENDER, preview: draftText.replace(/\s+/g, ' ') };
  const sender = memberLabel
    ? { label: memberLabel, tone: 'neutral' }
    : SYSTEM_SENDERS[lastMessage?.senderType];
  return { sender, preview: formatPreview(lastMessage) };
}

/** The texts of one inbox row, which the row draws and a screen reader reads as one label. */
export function useRowDescription(conversation) {
  const { id, lastMessage, lastMessageAt, unreadCount, pinned, attentionReason } = conversation;
  const { sender, preview } = usePreview(conversation);
  const assignee = useMemberLabel(conversation.assigneeId);
  const tagsById = useSelector(selectTagsById);
  const hasUnsentFailure = useSelector((state) => selectHasFailedUnsentMessage(state, id));
  const time = useServerTime((now) => formatRowTime(lastMessageAt, now));
  const windowWarning = useServerTime((now) =>
    getWindowEnd(conversation) - now < WINDOW_WARNING_MS ? formatWindowTimeLeft(conversation, now) : null,
  );

  const title = getContactTitle(conversation);
  const tags = conversation.tagIds.flatMap((tagId) => tagsById[tagId] ?? []);
  const hasFailure = hasUnsentFailure || lastMessage?.status === 'failed';
  const accessibilityLabel = [
    title,
    unreadCount > 0 && `${formatCount(unreadCount)} unread`,
    sender ? `${sender.label}: ${preview}` : preview,
    time,
    pinned && 'Pinned',
    hasFailure && 'Not sent',
    ATTENTION_REASONS[attentionReason]?.label,
    windowWarning,
    ...tags.map(({ name }) => name),
    assignee && `Assigned to ${assignee}`,
  ]
    .filter(Boolean)
    .join(', ');

  return { title, sender, preview, time, assignee, tags, hasFailure, windowWarning, accessibilityLabel };
}

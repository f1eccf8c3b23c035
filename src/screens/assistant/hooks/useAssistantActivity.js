import { useState } from 'react';

import { useGetAssistantActivityQuery } from '../../../api/assistantApi';
import { useIsBefore } from '../../../hooks/useServerTime';

/** A reason stays until the next message, or until an escalated conversation is marked handled. */
function isReasonCurrent(request, conversation) {
  const endedAt = request.finishedAt ?? request.expiresAt;
  return conversation.lastMessageAt <= endedAt && (!request.automatic || conversation.needsAttention);
}

/** Returns `{isWriting, reason, dismissReason}`. `reason` is why no reply came, or null. */
export function useAssistantActivity(conversation) {
  const { currentData: request } = useGetAssistantActivityQuery(conversation.id);
  const [dismissedId, setDismissedId] = useState(null);
  const isPending = request?.status === 'pending';
  // The server sends nothing after `expiresAt`, so the spinner ends even if no event arrives.
  const isWriting = useIsBefore(isPending ? Date.parse(request.expiresAt) : 0);
  const isShown =
    request && !isWriting && request.id !== dismissedId && isReasonCurrent(request, conversation);
  const reason = isPending ? 'timed_out' : request?.reason;

  return { isWriting, reason: isShown ? reason : null, dismissReason: () => setDismissedId(request.id) };
}

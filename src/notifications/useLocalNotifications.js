import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { formatPreview } from '../screens/triage/messageLabels';
import { useServices } from '../services/ServicesContext';
import { selectConversation } from '../store/conversations/selectors';
import { selectMemberId, selectStudioId } from '../store/session/selectors';
import { eventsReceived } from '../store/sync/actions';
import { getContactTitle } from '../utils/names';
import { getConversationIdOnScreen } from './conversationOnScreen';

const CONVERSATION_TIMEOUT_MS = 2000;

function isNewInboundMessage({ direction, version, createdSequence }) {
  return direction === 'in' && version === createdSequence;
}

/** The same rule as the server's: the assignee, or everyone when the conversation is unassigned. */
function buildNotification(state, { id: messageId, conversationId, kind, body }) {
  const conversation = selectConversation(state, conversationId);
  const isRecipient = conversation && [null, selectMemberId(state)].includes(conversation.assigneeId);
  if (!isRecipient || conversationId === getConversationIdOnScreen(state)) return null;
  return {
    title: getContactTitle(conversation),
    body: formatPreview({ kind, preview: body }),
    data: { studioId: selectStudioId(state), conversationId, messageId },
  };
}

/** While `isActive`, shows a local notification for each inbound message that arrives as a live event. */
export function useLocalNotifications(isActive) {
  const dispatch = useDispatch();
  const { push } = useServices();

  useEffect(() => {
    if (!isActive) return undefined;
    const notifiedIds = new Set();

    async function notifyOnce(message, listener) {
      if (notifiedIds.has(message.id)) return;
      notifiedIds.add(message.id);
      // The conversation's event follows the message's, and can be in the next batch of frames.
      const hasConversation = (action, state) =>
        selectConversation(state, message.conversationId)?.version > message.version;
      if (!hasConversation(null, listener.getState()))
        await listener.condition(hasConversation, CONVERSATION_TIMEOUT_MS);
      const notification = buildNotification(listener.getState(), message);
      if (notification) await push.showNotification(notification);
    }

    const effect = ({ payload }, listener) =>
      Promise.all(
        payload.messages.filter(isNewInboundMessage).map((message) => notifyOnce(message, listener)),
      );
    return dispatch(addListener({ actionCreator: eventsReceived, effect }));
  }, [dispatch, push, isActive]);
}

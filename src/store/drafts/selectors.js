import { selectMemberId } from '../session/selectors';

export const selectDraftText = (state, conversationId) => state.drafts.texts[conversationId]?.text ?? '';
export const selectUnsentMessagesById = (state) => state.drafts.unsentMessages;

export function selectHasFailedUnsentMessage(state, conversationId) {
  return Object.values(selectUnsentMessagesById(state)).some(
    (message) => message.conversationId === conversationId && message.status === 'failed',
  );
}

/** The ids of the current studio's conversations that have a draft or an unsent message. */
export function selectDraftConversationIds(state) {
  const memberId = selectMemberId(state);
  const { texts, unsentMessages } = state.drafts;
  const textIds = Object.keys(texts).filter((id) => texts[id].memberId === memberId);
  const messages = Object.values(unsentMessages).filter(({ senderMemberId }) => senderMemberId === memberId);
  return [...new Set([...textIds, ...messages.map(({ conversationId }) => conversationId)])];
}

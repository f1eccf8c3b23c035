export const selectDraftText = (state, conversationId) => state.drafts.texts[conversationId]?.text ?? '';
export const selectUnsentMessagesById = (state) => state.drafts.unsentMessages;

export function selectHasFailedUnsentMessage(state, conversationId) {
  return Object.values(selectUnsentMessagesById(state)).some(
    (message) => message.conversationId === conversationId && message.status === 'failed',
  );
}

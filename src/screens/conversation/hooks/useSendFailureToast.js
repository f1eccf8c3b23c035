import { useToast } from '../../../components/ToastProvider';
import { getCurrentRoute, navigationRef } from '../../../navigation/navigationRef';
import { getContactTitle } from '../../../utils/names';

/**
 * Returns `reportSendResult(error)`, for the result of a send: null or an ApiError. It shows a toast for an
 * error only when the conversation, whose timeline shows the failure, is no longer on screen.
 */
export function useSendFailureToast(conversation) {
  const showToast = useToast();
  const conversationId = conversation.id;

  return function reportSendResult(error) {
    if (!error || getCurrentRoute()?.params?.conversationId === conversationId) return;
    showToast({
      message: `Your reply to ${getContactTitle(conversation)} wasn't sent`,
      actionLabel: 'Open',
      onAction: () => navigationRef.navigate('Conversation', { conversationId }, { pop: true }),
    });
  };
}

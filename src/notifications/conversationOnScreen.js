import { getCurrentRoute } from '../navigation/navigationRef';
import { selectIsForeground } from '../store/device/slice';

/** The id of the conversation that the member is looking at, or null. */
export function getConversationIdOnScreen(state) {
  const route = getCurrentRoute();
  return selectIsForeground(state) && route?.name === 'Conversation' ? route.params.conversationId : null;
}

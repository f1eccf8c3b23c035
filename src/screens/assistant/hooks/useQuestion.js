import { useSelector } from 'react-redux';

import { selectVisibleMessages } from '../../../store/messages/selectors';
import { findQuestion } from '../findQuestion';

/** What the customer asked before the message `beforeMessageId`, or last asked when it is undefined. */
export function useQuestion(conversationId, beforeMessageId) {
  return useSelector((state) => findQuestion(selectVisibleMessages(state, conversationId), beforeMessageId));
}

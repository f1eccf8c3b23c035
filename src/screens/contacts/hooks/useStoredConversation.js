import { useDispatch, useSelector } from 'react-redux';

import { useErrorToast } from '../../../hooks/useErrorToast';
import { selectConversation } from '../../../store/conversations/selectors';
import { fetchConversation } from '../../../store/conversations/thunks';

/** The store's conversation, which is undefined until a page, an event or `loadConversation()` supplies it. */
export function useStoredConversation(conversationId) {
  const dispatch = useDispatch();
  const showError = useErrorToast();
  const conversation = useSelector((state) => selectConversation(state, conversationId));

  function loadConversation() {
    dispatch(fetchConversation(conversationId)).catch((error) =>
      showError(error, { onRetry: loadConversation }),
    );
  }

  return { conversation, loadConversation };
}

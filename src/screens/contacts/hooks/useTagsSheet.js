import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useErrorToast } from '../../../hooks/useErrorToast';
import { selectConversation } from '../../../store/conversations/selectors';
import { fetchConversation } from '../../../store/conversations/thunks';

/** The state of a contact's tags sheet. Tags belong to the conversation, which the store may not have yet. */
export function useTagsSheet(conversationId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const conversation = useSelector((state) => selectConversation(state, conversationId));
  const [isOpen, setIsOpen] = useState(false);

  async function openSheet() {
    if (conversation) setIsOpen(true);
    try {
      // A stored conversation can be a stale copy from the offline cache, so it is fetched too.
      await dispatch(fetchConversation(conversationId));
      if (!conversation && navigation.isFocused()) setIsOpen(true);
    } catch (error) {
      showError(error, { onRetry: openSheet });
    }
  }

  return { conversation, isOpen, openSheet, closeSheet: () => setIsOpen(false) };
}

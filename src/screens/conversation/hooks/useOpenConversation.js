import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectConversation, selectIsConversationDeleted } from '../../../store/conversations/selectors';
import { timelineClosed, timelineOpened } from '../../../store/messages/slice';

/** Keeps the conversation and its timeline synchronized while the screen is mounted. */
export function useOpenConversation(conversationId) {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(timelineOpened(conversationId));
    return () => {
      dispatch(timelineClosed(conversationId));
    };
  }, [dispatch, conversationId]);

  return {
    conversation: useSelector((state) => selectConversation(state, conversationId)),
    isDeleted: useSelector((state) => selectIsConversationDeleted(state, conversationId)),
  };
}

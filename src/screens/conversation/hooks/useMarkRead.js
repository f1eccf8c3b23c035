import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectServerEntities } from '../../../store/conversations/selectors';
import { updateConversations } from '../../../store/conversations/thunks';
import { selectIsForeground, selectIsOnline } from '../../../store/device/slice';
import { selectIsTimelineCurrent } from '../../../store/messages/selectors';

const RETRY_DELAY_MS = 5000;

/** The version to report as read, or null when nothing is unread or the messages are not in view. */
function selectReadVersion(state, conversationId) {
  const conversation = selectServerEntities(state)[conversationId];
  const isTimelineCurrent = selectIsTimelineCurrent(state, conversationId);
  const isVisible = isTimelineCurrent && selectIsForeground(state) && selectIsOnline(state);
  return isVisible && conversation?.unreadCount > 0 ? conversation.version : null;
}

/** Marks the conversation read while it is on screen in the foreground, unless `hasDeferredMessages`. */
export function useMarkRead(conversationId, { hasDeferredMessages }) {
  const dispatch = useDispatch();
  const isEnabled = useIsFocused() && !hasDeferredMessages;
  const readVersion = useSelector((state) => selectReadVersion(state, conversationId));

  useEffect(() => {
    if (!isEnabled || readVersion === null) return undefined;
    let timer;
    let isActive = true;
    // A retry waits for the failure, because pending requests delay the member's other updates.
    function reportRead() {
      dispatch(updateConversations([conversationId], { readVersion })).catch(() => {
        if (isActive) timer = setTimeout(reportRead, RETRY_DELAY_MS);
      });
    }
    reportRead();
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [dispatch, conversationId, isEnabled, readVersion]);
}

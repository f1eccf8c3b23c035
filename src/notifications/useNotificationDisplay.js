import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';

import { useServices } from '../services/ServicesContext';
import { selectIsForeground } from '../store/device/slice';
import { selectOpenConversationIds } from '../store/messages/selectors';
import { getConversationIdOnScreen } from './conversationOnScreen';

/** Hides the notifications of the conversation on screen: those that arrive, and those already shown. */
export function useNotificationDisplay(isEnabled) {
  const { push } = useServices();
  const store = useStore();
  const openConversationId = useSelector((state) =>
    selectIsForeground(state) ? selectOpenConversationIds(state).at(-1) : null,
  );

  useEffect(
    () =>
      push.onReceive(
        ({ conversationId }) => isEnabled && conversationId !== getConversationIdOnScreen(store.getState()),
      ),
    [push, store, isEnabled],
  );

  useEffect(() => {
    if (openConversationId) push.dismissNotifications(openConversationId);
  }, [push, openConversationId]);
}

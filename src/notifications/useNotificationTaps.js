import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { getErrorMessage } from '../api/errorMessages';
import { useToast } from '../components/ToastProvider';
import { navigationRef } from '../navigation/navigationRef';
import { useServices } from '../services/ServicesContext';
import { selectServerEntities } from '../store/conversations/selectors';
import { selectIsOnline } from '../store/device/slice';
import { selectStudioId } from '../store/session/selectors';
import { switchStudio } from '../store/session/thunks';

const UNAVAILABLE_MESSAGE = 'That conversation is no longer available';

function isAccessError({ status }) {
  return status === 403 || status === 404;
}

/** Rejects with a 403 or a 404. Any other failure resolves, since the conversation may be readable offline. */
function verifyAccess(conversationId) {
  return async (dispatch, getState, { request }) => {
    const conversation = selectServerEntities(getState())[conversationId];
    if ((conversation && !conversation.isDeleted) || !selectIsOnline(getState())) return;
    await request({ url: `/conversations/${encodeURIComponent(conversationId)}` }).catch((error) => {
      if (isAccessError(error)) throw error;
    });
  };
}

/** Opens the conversation of a tapped notification, once, in the studio that it belongs to. */
export function useNotificationTaps() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { push } = useServices();
  const currentStudioId = useSelector(selectStudioId);

  const handleTap = useEffectEvent(async ({ studioId = currentStudioId, conversationId }) => {
    try {
      // The switch mounts this hook again, and the unacknowledged tap is repeated to it.
      if (studioId !== currentStudioId) return await dispatch(switchStudio(studioId));
      push.acknowledgeOpen();
      await dispatch(verifyAccess(conversationId));
      return navigationRef.navigate('Conversation', { conversationId }, { pop: true });
    } catch (error) {
      push.acknowledgeOpen();
      navigationRef.navigate('Tabs', { screen: 'Inbox' }, { pop: true });
      return showToast({ message: isAccessError(error) ? UNAVAILABLE_MESSAGE : getErrorMessage(error) });
    }
  });

  useEffect(() => push.onOpen((data) => handleTap(data)), [push]);
}

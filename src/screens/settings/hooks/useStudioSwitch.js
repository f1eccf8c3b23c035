import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useErrorToast } from '../../../hooks/useErrorToast';
import { switchStudio } from '../../../store/session/thunks';

const ERROR_MESSAGES = { not_found: "You're no longer on that studio's team." };

/** `pendingStudioId` is the studio that is being opened, or null. */
export function useStudioSwitch() {
  const dispatch = useDispatch();
  const showError = useErrorToast();
  const [pendingStudioId, setPendingStudioId] = useState(null);

  async function openStudio(studioId) {
    setPendingStudioId(studioId);
    try {
      await dispatch(switchStudio(studioId));
    } catch (error) {
      showError(error, { messages: ERROR_MESSAGES, onRetry: () => openStudio(studioId) });
    }
    setPendingStudioId(null);
  }

  return { pendingStudioId, openStudio };
}

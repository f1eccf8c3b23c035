import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useErrorToast } from '../../../hooks/useErrorToast';

const ERROR_MESSAGES = { not_found: "You're no longer on that studio's team." };

/** `createThunk` is `switchStudio` or `chooseStudio`. `pendingStudioId` is the studio being opened, or null. */
export function useStudioSwitch(createThunk) {
  const dispatch = useDispatch();
  const showError = useErrorToast();
  const [pendingStudioId, setPendingStudioId] = useState(null);

  async function openStudio(studioId) {
    setPendingStudioId(studioId);
    try {
      await dispatch(createThunk(studioId));
    } catch (error) {
      showError(error, { messages: ERROR_MESSAGES, onRetry: () => openStudio(studioId) });
    }
    setPendingStudioId(null);
  }

  return { pendingStudioId, openStudio };
}

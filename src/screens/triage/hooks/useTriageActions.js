import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { useToast } from '../../../components/ToastProvider';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { updateConversations } from '../../../store/conversations/thunks';
import { createTriageActions } from '../triageActions';

const UNDO_FAILURE_MESSAGE = "Couldn't undo that. Check your connection.";

/** The actions of `createTriageActions`, with a toast for Undo and one for Retry. */
export function useTriageActions() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const showError = useErrorToast();

  return useMemo(() => {
    async function sendUpdate({ ids, changes }, failureMessage) {
      try {
        await dispatch(updateConversations(ids, changes));
      } catch (error) {
        const messages = { network_error: failureMessage, timeout: failureMessage };
        showError(error, { messages, onRetry: () => sendUpdate({ ids, changes }, failureMessage) });
      }
    }

    return createTriageActions(({ update, failureMessage, message, undoUpdates }) => {
      sendUpdate(update, failureMessage);
      if (!message) return;
      const undoAction = () =>
        undoUpdates.forEach((undoUpdate) => sendUpdate(undoUpdate, UNDO_FAILURE_MESSAGE));
      const onAction = undoUpdates?.length ? undoAction : undefined;
      showToast({ message, actionLabel: 'Undo', onAction });
    });
  }, [dispatch, showToast, showError]);
}

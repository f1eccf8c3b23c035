import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { useToast } from '../../../components/ToastProvider';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { updateConversations } from '../../../store/conversations/thunks';
import { createTriageActions } from '../triageActions';

/** The actions of `createTriageActions`, with a toast for Undo and one for Retry. */
export function useTriageActions() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const showError = useErrorToast();

  return useMemo(() => {
    async function sendUpdate({ ids, changes }) {
      try {
        await dispatch(updateConversations(ids, changes));
      } catch (error) {
        showError(error, { onRetry: () => sendUpdate({ ids, changes }) });
      }
    }

    return createTriageActions(({ update, message, undoUpdates }) => {
      sendUpdate(update);
      if (!message) return;
      const onAction = undoUpdates?.length ? () => undoUpdates.forEach(sendUpdate) : undefined;
      showToast({ message, actionLabel: 'Undo', onAction });
    });
  }, [dispatch, showToast, showError]);
}

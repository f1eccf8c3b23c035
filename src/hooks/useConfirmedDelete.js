import { useConfirm } from '../components/ConfirmProvider';
import { useToast } from '../components/ToastProvider';
import { useErrorToast } from './useErrorToast';

/** Returns `confirmDelete({title, message, sendRequest, onDeleted?})`. `sendRequest` triggers a mutation. */
export function useConfirmedDelete() {
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();

  async function performDelete({ sendRequest, onDeleted }) {
    const { error } = await sendRequest();
    // A 404 means that a teammate, or an attempt whose response was lost, has already deleted it.
    if (error && error.status !== 404) {
      showError(error, { onRetry: () => performDelete({ sendRequest }) });
      return;
    }
    showToast({ message: 'Deleted' });
    onDeleted?.();
  }

  return async function confirmDelete({ title, message, ...request }) {
    if (await confirm({ title, message, confirmLabel: 'Delete' })) await performDelete(request);
  };
}

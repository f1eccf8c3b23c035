import { useCallback } from 'react';

import { getErrorMessage, isRetryable } from '../api/errorMessages';
import { useToast } from '../components/ToastProvider';

/** Returns `showError(error, {onRetry?, messages?})`. Retry is offered only when repeating can help. */
export function useErrorToast() {
  const showToast = useToast();
  return useCallback(
    (error, { onRetry, messages } = {}) => {
      const onAction = isRetryable(error) ? onRetry : undefined;
      showToast({ message: getErrorMessage(error, messages), actionLabel: 'Retry', onAction });
    },
    [showToast],
  );
}

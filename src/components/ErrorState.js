import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { getErrorMessage } from '../api/errorMessages';
import { useIsOnline } from '../hooks/useIsOnline';
import { EmptyState } from './EmptyState';

/** Content that failed to load. Offline, it says so and offers no Retry: it loads by itself on reconnect. */
export function ErrorState({ title, error, onRetry, style }) {
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title="You're offline"
        message="This will load as soon as you're back online."
        style={style}
      />
    );
  }
  const message = error ? getErrorMessage(error) : 'Check your connection and try again.';
  return (
    <EmptyState
      icon={CloudAlert}
      tone="error"
      title={title}
      message={message}
      actionLabel="Retry"
      onAction={onRetry}
      style={style}
    />
  );
}

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { getErrorMessage } from '../api/errorMessages';
import { useIsOnline } from '../hooks/useIsOnline';
import { EmptyState } from './EmptyState';
import { NoticeCard } from './NoticeCard';

const OFFLINE_STATE = {
  icon: WifiOff,
  tone: 'neutral',
  title: "You're offline",
  message: 'Connect to Wi-Fi or mobile data, and this loads by itself.',
};

/**
 * Content that failed to load. Offline, it says so and offers no Retry: it loads by itself on reconnect.
 * `offlineTitle` names what is missing. `isCompact` is for one section of a screen whose others can be used.
 */
export function ErrorState({ title, offlineTitle = OFFLINE_STATE.title, error, isCompact, onRetry, style }) {
  const Layout = isCompact ? NoticeCard : EmptyState;
  if (!useIsOnline()) return <Layout {...OFFLINE_STATE} title={offlineTitle} style={style} />;
  return (
    <Layout
      icon={CloudAlert}
      tone="error"
      title={title}
      message={error ? getErrorMessage(error) : 'Check your connection and try again.'}
      actionLabel="Retry"
      onAction={onRetry}
      style={style}
    />
  );
}

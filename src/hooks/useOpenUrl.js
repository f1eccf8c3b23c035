import { Linking } from 'react-native';

import { useToast } from '../components/ToastProvider';

/** Returns `openUrl(url)`, which shows a toast when no installed app handles `url`. */
export function useOpenUrl() {
  const showToast = useToast();
  return function openUrl(url) {
    return Linking.openURL(url).catch(() => showToast({ message: 'No app on this phone opens that link' }));
  };
}

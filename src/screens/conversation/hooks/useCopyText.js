import * as Clipboard from 'expo-clipboard';

import { useToast } from '../../../components/ToastProvider';

export function useCopyText() {
  const showToast = useToast();
  return async function copyText(text) {
    await Clipboard.setStringAsync(text);
    showToast({ message: 'Copied' });
  };
}

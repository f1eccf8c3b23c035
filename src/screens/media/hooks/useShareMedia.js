import { useState } from 'react';

import { useToast } from '../../../components/ToastProvider';
import { useServices } from '../../../services/ServicesContext';
import { useFreshUrl } from './useFreshUrl';

/** `shareMedia()` downloads the file and offers it to the phone's other apps. */
export function useShareMedia(media) {
  const services = useServices();
  const showToast = useToast();
  const getFreshUrl = useFreshUrl(media.id);
  const [isSharing, setIsSharing] = useState(false);

  async function shareMedia() {
    if (isSharing) return;
    setIsSharing(true);
    try {
      await services.media.shareFile(media, getFreshUrl);
    } catch {
      const message = "Couldn't download the file. Check your connection.";
      showToast({ message, actionLabel: 'Retry', onAction: shareMedia });
    }
    setIsSharing(false);
  }

  return { shareMedia, isSharing };
}

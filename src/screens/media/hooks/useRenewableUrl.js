import { useRef, useState } from 'react';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { useFreshUrl } from './useFreshUrl';

/**
 * A signed URL that is renewed once when it fails to load. Key the loading component by `loadCount`:
 * a renewed URL can equal the previous one.
 */
export function useRenewableUrl(media, urlField) {
  const isOnline = useIsOnline();
  const getFreshUrl = useFreshUrl(media.id, urlField);
  const [{ renewedUrl, loadCount }, setRenewal] = useState({ renewedUrl: null, loadCount: 0 });
  const [failure, setFailure] = useState(null);
  const isRenewedRef = useRef(false);

  // Reconnecting clears a failure, so the load is repeated.
  if (failure && failure.isOnline !== isOnline) setFailure(null);

  function recordFailure() {
    isRenewedRef.current = false;
    setFailure({ isOnline });
  }

  async function renewUrl() {
    isRenewedRef.current = true;
    try {
      const url = await getFreshUrl();
      setRenewal((previous) => ({ renewedUrl: url, loadCount: previous.loadCount + 1 }));
      setFailure(null);
    } catch {
      recordFailure();
    }
  }

  return {
    url: renewedUrl ?? media[urlField],
    loadCount,
    hasFailed: failure !== null,
    renewUrl,
    handleError: () => (isRenewedRef.current ? recordFailure() : renewUrl()),
    handleLoad() {
      isRenewedRef.current = false;
    },
  };
}

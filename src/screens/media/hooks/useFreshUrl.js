import { useCallback } from 'react';

import { useRenewMediaUrlsMutation } from '../../../api/mediaApi';

/** Returns `getFreshUrl()`, which resolves to `media[urlField]` with a new expiry. */
export function useFreshUrl(mediaId, urlField = 'url') {
  const [renewUrls] = useRenewMediaUrlsMutation();
  return useCallback(
    async () => (await renewUrls(mediaId).unwrap())[urlField],
    [renewUrls, mediaId, urlField],
  );
}

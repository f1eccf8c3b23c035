import { maybeCompleteAuthSession } from 'expo-web-browser';

import { parseSignInLink } from '../../src/services/identityService';

/** In a browser, a provider opens in a popup that returns to /oauth, and a mailed link loads /sign-in. */
export function createBrowserIdentityService(deviceIdentity) {
  maybeCompleteAuthSession();
  return {
    ...deviceIdentity,
    subscribeToSignInLinks(listener) {
      const link = parseSignInLink(window.location.href);
      if (link) {
        // A phone delivers a link once, so a reload must not repeat it.
        window.history.replaceState(null, '', '/');
        listener(link);
      }
      return () => {};
    },
  };
}

import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import * as Linking from 'expo-linking';

/** Returns `{email, code?}` for foyer://sign-in?email=&code=, and null for any other `url`. */
export function parseSignInLink(url) {
  const query = url?.match(/\/sign-in\/?\?([^#]*)/)?.[1];
  const parameters = new URLSearchParams(query ?? '');
  const email = parameters.get('email');
  return email ? { email, code: parameters.get('code') } : null;
}

export function createIdentityService() {
  return {
    /**
     * Signs in at `authorizationEndpoint` in the system browser. Resolves to `{code, codeVerifier}`, to
     * `{errorCode}`, or to `{}` when the user cancels.
     */
    async authorize(authorizationEndpoint) {
      const request = new AuthRequest({ clientId: 'foyer', redirectUri: makeRedirectUri({ path: 'oauth' }) });
      const { type, params, error } = await request.promptAsync({ authorizationEndpoint });
      if (type === 'success') return { code: params.code, codeVerifier: request.codeVerifier };
      return type === 'error' && error.code !== 'access_denied' ? { errorCode: error.code } : {};
    },

    /** Calls `listener({email, code?})` for the link that started the app and each later one. Returns `unsubscribe`. */
    subscribeToSignInLinks(listener) {
      function handleUrl(url) {
        const link = parseSignInLink(url);
        if (link) listener(link);
      }
      Linking.getInitialURL().then(handleUrl);
      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}

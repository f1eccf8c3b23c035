import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../../services/ServicesContext';

/** The mailed link that opened the app, until `clearLink`. Call it above whatever a sign-in remounts. */
export function useSignInLink() {
  const { identity } = useServices();
  const [link, setLink] = useState(null);
  useEffect(() => identity.subscribeToSignInLinks(setLink), [identity]);
  return { link, clearLink: useCallback(() => setLink(null), []) };
}

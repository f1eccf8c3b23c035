import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useRedeemAuthorizationCodeMutation } from '../../../api/authApi';
import { getErrorMessage } from '../../../api/errorMessages';
import { useServices } from '../../../services/ServicesContext';
import { completeSignIn } from '../../../store/session/thunks';
import { PROVIDER_ERROR_MESSAGES } from '../errorMessages';

export function useProviderSignIn() {
  const dispatch = useDispatch();
  const { apiUrl, identity } = useServices();
  const [redeemCode] = useRedeemAuthorizationCodeMutation();
  const [pendingProviderId, setPendingProviderId] = useState(null);
  const [error, setError] = useState(null);

  async function signInWithProvider(providerId) {
    setPendingProviderId(providerId);
    setError(null);
    try {
      const { errorCode, ...grant } = await identity.authorize(
        `${apiUrl}/auth/providers/${providerId}/authorize`,
      );
      if (errorCode) setError({ code: errorCode });
      if (grant.code) dispatch(completeSignIn(await redeemCode(grant).unwrap()));
    } catch (caughtError) {
      setError(caughtError);
    }
    setPendingProviderId(null);
  }

  const errorMessage = error && getErrorMessage(error, PROVIDER_ERROR_MESSAGES);
  return { pendingProviderId, errorMessage, signInWithProvider };
}

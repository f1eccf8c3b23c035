import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useRequestCodeMutation, useVerifyCodeMutation } from '../../../api/authApi';
import { getErrorMessage, isRetryable } from '../../../api/errorMessages';
import { useToast } from '../../../components/ToastProvider';
import { completeSignIn } from '../../../store/session/thunks';
import { SIGN_IN_ERROR_MESSAGES } from '../errorMessages';
import { CODE_LENGTH } from '../signInCode';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

/** `isCodeNew` is whether the app has just requested the code, which delays the next request. */
export function useCodeEntry({ email, isCodeNew }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const [resendDelaySeconds, startCountdown] = useCountdown(isCodeNew ? RESEND_DELAY_SECONDS : 0);
  const [verifyCode, { isLoading: isVerifying }] = useVerifyCodeMutation();
  const [requestCode, { isLoading: isResending }] = useRequestCodeMutation();

  async function submitCode(enteredCode) {
    const { data, error } = await verifyCode({ email, code: enteredCode });
    if (!error) {
      dispatch(completeSignIn(data));
      return;
    }
    if (!isRetryable(error)) setCode('');
    setErrorMessage(getErrorMessage(error, SIGN_IN_ERROR_MESSAGES));
  }

  function changeCode(newCode) {
    setCode(newCode);
    setErrorMessage(null);
    if (newCode.length === CODE_LENGTH && newCode !== code) submitCode(newCode);
  }

  async function resendCode() {
    const { error } = await requestCode(email);
    setErrorMessage(error ? getErrorMessage(error, SIGN_IN_ERROR_MESSAGES) : null);
    if (error) return;
    setCode('');
    startCountdown(RESEND_DELAY_SECONDS);
    showToast({ message: 'We sent you a new code' });
  }

  return {
    code,
    errorMessage,
    isVerifying,
    isResending,
    resendDelaySeconds,
    changeCode,
    submitCode,
    resendCode,
  };
}

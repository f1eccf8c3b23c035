import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { useRequestCodeMutation } from '../../../api/authApi';
import { getErrorMessage } from '../../../api/errorMessages';
import { SIGN_IN_ERROR_MESSAGES } from '../errorMessages';

const normalizeEmail = (email) => email.trim().toLowerCase();

/** `invitedEmail`, from an invitation's link, fills the field. */
export function useEmailEntry(invitedEmail = '') {
  const navigation = useNavigation();
  const { control, handleSubmit, setError } = useForm({ values: { email: invitedEmail } });
  const [requestCode, { isLoading: isSending }] = useRequestCodeMutation();

  function openCodeScreen(email, isCodeNew) {
    navigation.navigate('Code', { email: normalizeEmail(email), isCodeNew });
  }

  async function sendCode({ email }) {
    if (isSending) return;
    const { error } = await requestCode(normalizeEmail(email));
    if (error) setError('email', { message: getErrorMessage(error, SIGN_IN_ERROR_MESSAGES) });
    else openCodeScreen(email, true);
  }

  return {
    control,
    isSending,
    submitEmail: handleSubmit(sendCode),
    enterCode: handleSubmit(({ email }) => openCodeScreen(email, false)),
  };
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useVerifyCodeMutation } from '../../../api/authApi';
import { useConfirm } from '../../../components/ConfirmProvider';
import { useToast } from '../../../components/ToastProvider';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { selectMe } from '../../../store/directory/selectors';
import { selectPendingSession, selectToken } from '../../../store/session/selectors';
import { completeSignIn } from '../../../store/session/thunks';
import { LINK_ERROR_MESSAGES } from '../errorMessages';

/** Acts on `link`, `{email, code?}`. The link of an invitation has no code. */
export function SignInLinkHandler({ link, onHandled }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const [verifyCode] = useVerifyCodeMutation();
  const me = useSelector(selectMe);
  const isChoosingStudio = Boolean(useSelector(selectPendingSession));
  const isProfileLoading = Boolean(useSelector(selectToken)) && !me;

  // The current session ends only once the code has proved valid.
  async function signIn(credentials) {
    showToast({ message: `Signing in as ${credentials.email}…` });
    const { data, error } = await verifyCode(credentials);
    if (error) showError(error, { messages: LINK_ERROR_MESSAGES, onRetry: () => signIn(credentials) });
    else dispatch(completeSignIn(data));
  }

  function confirmAccountChange(email) {
    return confirm({
      title: 'Switch account?',
      message: `This link signs in ${email}. ${me.member.name} is signed out, and their drafts are removed from this phone.`,
      confirmLabel: 'Switch account',
    });
  }

  function openInvitation(email) {
    if (!me) {
      if (!isChoosingStudio) navigation.navigate('SignIn', { email }, { pop: true });
    } else if (email === me.member.email) {
      const hint = me.memberships.length > 1 ? '. Switch studios in Settings.' : '';
      showToast({ message: `You're already signed in${hint}` });
    } else {
      showToast({ message: `That invitation is for ${email}. Sign out to use it.` });
    }
  }

  const handleLink = useEffectEvent(async ({ email, code }) => {
    onHandled();
    if (!code) openInvitation(email);
    else if (email === me?.member.email) showToast({ message: "You're already signed in" });
    else if (!me || (await confirmAccountChange(email))) signIn({ email, code });
  });

  useEffect(() => {
    if (link && !isProfileLoading) handleLink(link);
  }, [link, isProfileLoading]);

  return null;
}

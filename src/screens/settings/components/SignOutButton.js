import { useDispatch } from 'react-redux';

import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { signOut } from '../../../store/session/thunks';

const SIGN_OUT_CONFIRMATION = {
  title: 'Sign out?',
  message: 'Drafts and saved conversations are removed from this phone.',
  confirmLabel: 'Sign out',
};

export function SignOutButton() {
  const dispatch = useDispatch();
  const confirm = useConfirm();

  async function confirmSignOut() {
    if (await confirm(SIGN_OUT_CONFIRMATION)) dispatch(signOut());
  }

  return <Button label="Sign out" variant="danger" size="small" onPress={confirmSignOut} />;
}

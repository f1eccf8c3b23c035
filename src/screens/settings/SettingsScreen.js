import { useDispatch, useSelector } from 'react-redux';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenScrollView, TabHeader } from '../../components/Screen';
import { selectMe } from '../../store/directory/selectors';
import { signOut } from '../../store/session/thunks';

const SIGN_OUT_CONFIRMATION = {
  title: 'Sign out?',
  message: 'Drafts and saved conversations are removed from this phone.',
  confirmLabel: 'Sign out',
};

export function SettingsScreen() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const me = useSelector(selectMe);

  async function confirmSignOut() {
    if (await confirm(SIGN_OUT_CONFIRMATION)) dispatch(signOut());
  }

  return (
    <Screen header={<TabHeader title="Settings" />}>
      <ScreenScrollView>
        {me && (
          <RowCard>
            <ListRow
              label={me.member.name}
              description={me.studio.name}
              leading={<Avatar name={me.member.name} tone="primary" size={48} />}
            />
          </RowCard>
        )}
        <Button label="Sign out" variant="danger" onPress={confirmSignOut} />
      </ScreenScrollView>
    </Screen>
  );
}

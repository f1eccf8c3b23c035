import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, StackHeader } from '../../components/Screen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { selectIsAdmin } from '../../store/directory/selectors';
import { InviteSheet } from './components/InviteSheet';
import { MemberList } from './components/MemberList';
import { MemberSheet } from './components/MemberSheet';

export function TeamScreen({ navigation }) {
  const isAdmin = useSelector(selectIsAdmin);
  const isOnline = useIsOnline();
  // `memberId` outlives `name`, so the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({ name: null, memberId: null });
  const openSheet = (name, memberId = sheet.memberId) => setSheet({ name, memberId });
  const openSheetName = isAdmin ? sheet.name : null;

  const inviteButton = (
    <Button label="Invite" variant="text" disabled={!isOnline} onPress={() => openSheet('invite')} />
  );
  return (
    <Screen header={<StackHeader title="Team" action={isAdmin && inviteButton} />}>
      {isAdmin ? (
        <MemberList
          onSelect={(memberId) => openSheet('member', memberId)}
          onInvite={() => openSheet('invite')}
        />
      ) : (
        <EmptyState
          icon={Lock}
          tone="neutral"
          title="For admins only"
          message="You're an agent now, so an admin manages the team."
          actionLabel="Back to Settings"
          onAction={() => navigation.goBack()}
        />
      )}
      <InviteSheet isOpen={openSheetName === 'invite'} onClose={() => openSheet(null)} />
      <MemberSheet
        isOpen={openSheetName === 'member'}
        memberId={sheet.memberId}
        onClose={() => openSheet(null)}
      />
    </Screen>
  );
}

import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen, StackHeader } from '../../components/Screen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { selectIsAdmin } from '../../store/directory/selectors';
import { InviteSheet } from './components/InviteSheet';
import { MemberList } from './components/MemberList';
import { MemberSheet } from './components/MemberSheet';

export function TeamScreen({ navigation }) {
  const isAdmin = useSelector(selectIsAdmin);
  const isOnline = useIsOnline();
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  // `memberId` stays set after closing, so the sheet keeps its content during the exit animation.
  const [memberSheet, setMemberSheet] = useState({ isOpen: false, memberId: null });
  const { memberId } = memberSheet;
  const [invitationCount, setInvitationCount] = useState(0);
  const openInviteSheet = () => setIsInviteOpen(true);
  const closeInviteSheet = () => setIsInviteOpen(false);

  function handleInvited() {
    closeInviteSheet();
    // A new key clears the list's search, which could hide the invitation.
    setInvitationCount((count) => count + 1);
  }

  // A slow request or an Undo calls this later, when the sheet can show another member.
  function closeMemberSheet() {
    setMemberSheet((current) => (current.memberId === memberId ? { isOpen: false, memberId } : current));
  }

  const inviteButton = (
    <IconButton label="Invite" icon={Plus} variant="primary" disabled={!isOnline} onPress={openInviteSheet} />
  );
  return (
    <Screen header={<StackHeader title="Team" action={isAdmin && inviteButton} />}>
      {isAdmin ? (
        <MemberList
          key={invitationCount}
          onSelect={(id) => setMemberSheet({ isOpen: true, memberId: id })}
          onInvite={openInviteSheet}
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
      <InviteSheet isOpen={isAdmin && isInviteOpen} onInvited={handleInvited} onClose={closeInviteSheet} />
      <MemberSheet isOpen={isAdmin && memberSheet.isOpen} memberId={memberId} onClose={closeMemberSheet} />
    </Screen>
  );
}

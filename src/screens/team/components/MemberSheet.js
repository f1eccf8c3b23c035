import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { selectActiveMembers, selectMembersById } from '../../../store/directory/selectors';
import { useMemberActions } from '../hooks/useMemberActions';
import { MemberSummary } from './MemberSummary';
import { RolePicker } from './RolePicker';

const LAST_ADMIN_NOTICE =
  "You're the only admin. To change your role or leave, make another member an admin first.";

function MemberActions({ member, onDone }) {
  const isOnline = useIsOnline();
  const admins = useSelector(selectActiveMembers).filter(({ role }) => role === 'admin');
  const actions = useMemberActions(member, onDone);
  const isLastAdmin = admins.length === 1 && admins[0].id === member.id;
  const isInvited = member.status === 'invited';

  return (
    <View style={styles.content}>
      <MemberSummary member={member} />
      <RolePicker
        value={actions.role}
        disabled={!isOnline || isLastAdmin || actions.isChangingRole}
        onChange={actions.changeRole}
      />
      {isInvited && (
        <Button
          label="Resend invitation"
          variant="secondary"
          disabled={!isOnline}
          isLoading={actions.isResending}
          onPress={actions.resendInvitation}
        />
      )}
      {isLastAdmin ? (
        <Text variant="secondary" color="textSecondary">
          {LAST_ADMIN_NOTICE}
        </Text>
      ) : (
        <Button
          label={actions.removalLabel}
          variant="danger"
          disabled={!isOnline}
          isLoading={actions.isRemoving}
          onPress={actions.removeMember}
        />
      )}
    </View>
  );
}

export function MemberSheet({ isOpen, memberId, onClose }) {
  const member = useSelector(selectMembersById)[memberId];
  return (
    <Sheet
      isOpen={isOpen}
      title={member?.status === 'invited' ? 'Invitation' : 'Team member'}
      onClose={onClose}
    >
      {member && <MemberActions member={member} onDone={onClose} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: 12 } });

import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useListMembersQuery } from '../../../api/directoryApi';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card, RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ListRow } from '../../../components/ListRow';
import { ScreenScrollView } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SkeletonRows } from '../../../components/Skeleton';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { selectMembers } from '../../../store/directory/selectors';
import { selectMemberId } from '../../../store/session/selectors';
import { ROLES } from '../roles';

const AVATAR_SIZE = 40;

function MemberSection({ title, members, onSelect }) {
  const ownId = useSelector(selectMemberId);
  if (members.length === 0) return null;
  return (
    <Section title={`${title} · ${members.length}`}>
      <RowCard dividerInset={AVATAR_SIZE + 28}>
        {members.map(({ id, name, email, role, status }) => (
          <ListRow
            key={id}
            label={id === ownId ? `${name} (you)` : name}
            aria-label={`${name}, ${ROLES[role].label}`}
            description={email}
            leading={
              <Avatar name={name} size={AVATAR_SIZE} tone={status === 'invited' ? 'neutral' : undefined} />
            }
            trailing={
              <View>
                <Badge label={ROLES[role].label} tone={role === 'admin' ? 'primary' : 'neutral'} />
              </View>
            }
            onPress={() => onSelect(id)}
            style={styles.row}
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function MemberList({ onSelect, onInvite }) {
  const isOnline = useIsOnline();
  const members = useSelector(selectMembers);
  const { error, isFetching, refetch } = useListMembersQuery();

  if (members.length === 0) {
    if (error && !isFetching)
      return <ErrorState title="Couldn't load the team" error={error} onRetry={refetch} />;
    return <SkeletonRows label="Loading the team" rowCount={4} avatarSize={AVATAR_SIZE} />;
  }

  const activeMembers = members.filter(({ status }) => status === 'active');
  const invitedMembers = members.filter(({ status }) => status === 'invited');
  return (
    <ScreenScrollView>
      <MemberSection title="Members" members={activeMembers} onSelect={onSelect} />
      <MemberSection title="Invited" members={invitedMembers} onSelect={onSelect} />
      {activeMembers.length + invitedMembers.length === 1 && (
        <Card>
          <EmptyState
            icon={UserRoundPlus}
            title="It's just you so far"
            message="Invite your team to share the inbox and assign conversations."
            actionLabel="Invite a teammate"
            isActionDisabled={!isOnline}
            onAction={onInvite}
          />
        </Card>
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 12 } });

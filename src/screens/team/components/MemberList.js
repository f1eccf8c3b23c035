import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useSelector } from 'react-redux';

import { useListMembersQuery } from '../../../api/directoryApi';
import { Card, RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ScreenScrollView } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SkeletonRows } from '../../../components/Skeleton';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { selectMembers } from '../../../store/directory/selectors';
import { AVATAR_SIZE, MemberRow } from './MemberRow';

function MemberSection({ title, members, onSelect }) {
  if (members.length === 0) return null;
  return (
    <Section title={`${title} · ${members.length}`}>
      <RowCard dividerInset={AVATAR_SIZE + 28}>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} onPress={() => onSelect(member.id)} />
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
    return (
      <ScreenScrollView>
        <Section title="Members">
          <RowCard>
            <SkeletonRows label="Loading the team" rowCount={3} avatarSize={AVATAR_SIZE} />
          </RowCard>
        </Section>
      </ScreenScrollView>
    );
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

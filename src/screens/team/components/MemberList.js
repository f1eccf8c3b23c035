import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useSelector } from 'react-redux';

import { useListMembersQuery } from '../../../api/directoryApi';
import { Card, RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { ScreenScrollView } from '../../../components/Screen';
import { SearchableItems } from '../../../components/SearchableItems';
import { Section } from '../../../components/Section';
import { SkeletonRows } from '../../../components/Skeleton';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { selectMembers } from '../../../store/directory/selectors';
import { createTextFilter } from '../../../utils/search';
import { AVATAR_SIZE } from './MemberAvatar';
import { MemberRow } from './MemberRow';

const filterMembers = createTextFilter(({ name, email }) => `${name} ${email}`);

function MemberSection({ title, status, matches, onSelect }) {
  const members = matches.filter((member) => member.status === status);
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

  const team = members.filter(({ status }) => status !== 'removed');
  return (
    <ScreenScrollView>
      <SearchableItems items={team} subject="members" filterItems={filterMembers}>
        {(matches) => (
          <>
            <MemberSection title="Members" status="active" matches={matches} onSelect={onSelect} />
            <MemberSection title="Invited" status="invited" matches={matches} onSelect={onSelect} />
          </>
        )}
      </SearchableItems>
      {team.length === 1 && (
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

import { useNavigation } from '@react-navigation/native';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { StyleSheet } from 'react-native';

import { useGetContactQuery } from '../../../api/contactsApi';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Screen, ScreenScrollView, StackHeader } from '../../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { radius } from '../../../theme';
import { CachedContact } from './CachedContact';

function Placeholder({ contactId, query }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (query.error?.status === 404) {
    return (
      <EmptyState
        icon={UserRoundX}
        tone="neutral"
        title="This contact was deleted"
        message="Their conversation and files are gone too."
        actionLabel="Go back"
        onAction={() => navigation.popToTop()}
      />
    );
  }
  if (!isOnline) return <CachedContact contactId={contactId} />;
  if (query.isError)
    return <ErrorState title="Couldn't load this contact" error={query.error} onRetry={query.refetch} />;
  return (
    <SkeletonGroup label="Loading contact" style={styles.skeleton}>
      <Skeleton width={88} height={88} />
      <Skeleton width="55%" height={24} />
      <Skeleton width="30%" height={18} />
      <Skeleton height={52} borderRadius={radius.button} />
      <Skeleton height={160} borderRadius={radius.card} style={styles.section} />
      <Skeleton height={106} borderRadius={radius.card} style={styles.section} />
    </SkeletonGroup>
  );
}

/** Renders `Content` with the loaded `contact`, or else a loading, offline, error or deleted screen. */
export function ContactLoader({ contactId, Content }) {
  const query = useGetContactQuery(contactId);
  if (query.currentData && query.error?.status !== 404) return <Content contact={query.currentData} />;
  return (
    <Screen header={<StackHeader />}>
      <ScreenScrollView>
        <Placeholder contactId={contactId} query={query} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: 14 },
  section: { marginTop: 28 },
});

import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useListLearningsInfiniteQuery } from '../../../api/learningsApi';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { radius, SCREEN_PADDING } from '../../../theme';
import { LearningCard } from './LearningCard';

const EMPTY_STATES = {
  pending: {
    icon: CheckCheck,
    tone: 'success',
    title: 'Nothing to review',
    message: 'When your team corrects or teaches the assistant, it waits here for you.',
  },
  approved: {
    icon: Lightbulb,
    tone: 'assistant',
    title: 'No answers yet',
    message: 'Start with what customers ask most, like opening hours or parking.',
  },
  rejected: {
    icon: CircleX,
    tone: 'neutral',
    title: 'Nothing rejected',
    message: 'Answers that you reject, withdraw or replace are kept here.',
  },
};
// Lets the last card's buttons scroll clear of the Undo toast.
const BOTTOM_PADDING = 132;

function LearningSkeleton() {
  return (
    <SkeletonGroup label="Loading learnings" style={styles.skeleton}>
      {[0, 1, 2].map((index) => (
        <Card key={index} style={styles.skeletonCard}>
          <Skeleton width={88} height={20} />
          <Skeleton width="70%" height={16} />
          <Skeleton height={72} borderRadius={radius.input} />
          <Skeleton height={44} borderRadius={radius.button} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function LearningList({ status, onEdit, onTeach }) {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const query = useListLearningsInfiniteQuery(status);
  return (
    <PagedList
      query={query}
      listKey={status}
      skeleton={<LearningSkeleton />}
      emptyState={
        <EmptyState
          {...EMPTY_STATES[status]}
          actionLabel="Teach the assistant"
          onAction={status === 'rejected' ? undefined : onTeach}
          isActionDisabled={!isOnline}
        />
      }
      errorTitle="Couldn't load learnings"
      renderItem={({ item }) => <LearningCard learning={item} onEdit={onEdit} />}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom: insets.bottom + BOTTOM_PADDING,
      }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, overflow: 'hidden', gap: 12, paddingHorizontal: SCREEN_PADDING },
  skeletonCard: { gap: 12 },
});

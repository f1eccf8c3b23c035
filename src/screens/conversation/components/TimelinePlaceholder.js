import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { selectTimeline } from '../../../store/messages/selectors';
import { selectSync } from '../../../store/sync/selectors';
import { retrySynchronization } from '../../../store/sync/thunks';
import { radius } from '../../../theme';

const SKELETON_BUBBLES = [
  { width: '60%', height: 60 },
  { width: '70%', height: 84, isOutbound: true },
  { width: '45%', height: 44 },
  { width: '55%', height: 64, isOutbound: true },
];

/** What a timeline without messages shows: loading, failed or empty. */
export function TimelinePlaceholder({ conversationId }) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const timeline = useSelector((state) => selectTimeline(state, conversationId));
  const hasResetFailed = useSelector((state) => selectSync(state).hasResetFailed);

  if (timeline?.isLoaded && !timeline.lastSyncedMessageId) {
    return (
      <EmptyState
        icon={MessageSquareMore}
        title="No messages yet"
        message="Send a template to start the conversation."
      />
    );
  }
  if (!isOnline || hasResetFailed || timeline?.hasRefreshFailed) {
    return <ErrorState title="Couldn't load messages" onRetry={() => dispatch(retrySynchronization())} />;
  }
  return (
    <SkeletonGroup label="Loading messages" style={styles.skeleton}>
      {SKELETON_BUBBLES.map(({ isOutbound, ...size }) => (
        <Skeleton
          key={size.width}
          borderRadius={radius.bubble}
          style={isOutbound && styles.outbound}
          {...size}
        />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: 8, padding: 12 },
  outbound: { alignSelf: 'flex-end' },
});

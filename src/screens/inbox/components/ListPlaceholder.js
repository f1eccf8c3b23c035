import Archive from 'lucide-react-native/icons/archive';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import TagIcon from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { SkeletonRows } from '../../../components/Skeleton';
import { useIsOnline } from '../../../hooks/useIsOnline';

const EMPTY_STATES = {
  all: {
    icon: MessageSquareMore,
    title: 'No conversations yet',
    message: 'When a customer writes to your studio, it shows up here straight away.',
  },
  mine: {
    icon: UserRound,
    title: 'Nothing assigned to you',
    message: 'Open an unassigned conversation and tap “Assign to me”.',
  },
  unassigned: {
    icon: CheckCheck,
    tone: 'success',
    title: 'Everything is assigned',
    message: 'New conversations wait here until someone takes them.',
  },
  needs_attention: {
    icon: CheckCheck,
    tone: 'success',
    title: 'All caught up',
    message: 'When a customer needs a person, their conversation shows up here.',
  },
  archived: {
    icon: Archive,
    tone: 'neutral',
    title: 'Nothing archived',
    message: 'Swipe a conversation to archive it. It comes back when the customer writes.',
  },
};

const EMPTY_TAG_STATE = {
  icon: TagIcon,
  title: 'Nothing with this tag',
  message: "Add tags from a conversation's menu.",
};

/** What a list without rows shows: loading, failed or empty. */
export function ListPlaceholder({ listKey, list }) {
  const isOnline = useIsOnline();
  const { isLoaded, hasMore, hasFailed, isLoadingMore, loadMore } = list;

  // Every loaded row has left the filter, and there is no list whose end could be reached.
  useEffect(() => {
    if (hasMore && !hasFailed && !isLoadingMore) loadMore();
  }, [hasMore, hasFailed, isLoadingMore, loadMore]);

  if (isLoaded && !hasMore) return <EmptyState {...(EMPTY_STATES[listKey] ?? EMPTY_TAG_STATE)} />;
  if (hasFailed || !isOnline)
    return (
      <ErrorState title="Couldn't load conversations" offlineTitle="Nothing saved here" onRetry={loadMore} />
    );
  return (
    <View style={styles.skeleton}>
      <SkeletonRows label="Loading conversations" />
    </View>
  );
}

// The skeleton fills the available height and adds none of its own.
const styles = StyleSheet.create({ skeleton: { height: 0, flexGrow: 1 } });

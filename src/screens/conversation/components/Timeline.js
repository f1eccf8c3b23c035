import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback } from 'react';
import { FlatList, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { CountBadge } from '../../../components/CountBadge';
import { IconButton } from '../../../components/IconButton';
import { PagingFooter } from '../../../components/PagingFooter';
import { selectTimeline } from '../../../store/messages/selectors';
import { olderPageRequested } from '../../../store/messages/slice';
import { createThemedStyles } from '../../../theme';
import { useMarkRead } from '../hooks/useMarkRead';
import { useTimelineItems } from '../hooks/useTimelineItems';
import { useTimelineScroll } from '../hooks/useTimelineScroll';
import { MessageBubble } from './MessageBubble';
import { DaySeparator, UnreadDivider } from './TimelineMarkers';
import { TimelineNote } from './TimelineNote';
import { TimelinePlaceholder } from './TimelinePlaceholder';

function selectPaging(state, conversationId) {
  const timeline = selectTimeline(state, conversationId);
  return { hasMore: Boolean(timeline?.nextCursor), hasFailed: Boolean(timeline?.hasOlderPageFailed) };
}

function JumpToLatestButton({ count, onPress }) {
  const styles = useStyles();
  return (
    <View style={styles.jump}>
      <IconButton
        label={count ? `Jump to latest, ${count} new` : 'Jump to latest'}
        icon={ChevronDown}
        onPress={onPress}
        style={styles.jumpButton}
      />
      <CountBadge count={count} style={styles.jumpCount} />
    </View>
  );
}

export function Timeline({ conversation, openSheet }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const conversationId = conversation.id;
  const { listRef, items, isScrolledUp, deferredCount, handleScroll, scrollToLatest } = useTimelineScroll(
    useTimelineItems(conversation),
  );
  useMarkRead(conversationId, { hasDeferredMessages: deferredCount > 0 });
  const paging = useSelector((state) => selectPaging(state, conversationId), shallowEqual);
  const loadOlderPage = () => dispatch(olderPageRequested({ conversationId }));

  const renderItem = useCallback(
    ({ item }) => {
      if (item.type === 'day') return <DaySeparator timestamp={item.timestamp} />;
      if (item.type === 'unread') return <UnreadDivider count={item.count} />;
      if (item.type === 'note') return <TimelineNote note={item.note} openSheet={openSheet} />;
      return (
        <MessageBubble
          message={item.message}
          isGroupStart={item.isGroupStart}
          isGroupEnd={item.isGroupEnd}
          openSheet={openSheet}
        />
      );
    },
    [openSheet],
  );

  if (items.length === 0) return <TimelinePlaceholder conversationId={conversationId} />;
  return (
    <>
      {/* Inverted, so that an older page is appended at the far end and the scroll position is stable. */}
      <FlatList
        ref={listRef}
        testID="timeline"
        inverted
        data={items}
        renderItem={renderItem}
        initialNumToRender={16}
        windowSize={9}
        onScroll={handleScroll}
        // Android drops events under a longer throttle, the last one of a scroll included.
        scrollEventThrottle={16}
        onEndReached={paging.hasFailed ? undefined : loadOlderPage}
        onEndReachedThreshold={1}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={<PagingFooter {...paging} onRetry={loadOlderPage} />}
      />
      {isScrolledUp && <JumpToLatestButton count={deferredCount} onPress={scrollToLatest} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: 12, paddingVertical: 12 },
  jump: { position: 'absolute', right: 12, bottom: 12 },
  jumpButton: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  jumpCount: { position: 'absolute', top: -8, right: -4, pointerEvents: 'none' },
}));

import { useCallback } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { PagingFooter } from '../../../components/PagingFooter';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { selectTimeline } from '../../../store/messages/selectors';
import { olderPageRequested } from '../../../store/messages/slice';
import { useMarkRead } from '../hooks/useMarkRead';
import { useTimelineItems } from '../hooks/useTimelineItems';
import { useTimelineScroll } from '../hooks/useTimelineScroll';
import { useUnreadJump } from '../hooks/useUnreadJump';
import { JumpToLatestButton, JumpToUnreadButton } from './JumpButtons';
import { MessageBubble } from './MessageBubble';
import { DaySeparator, UnreadDivider } from './TimelineMarkers';
import { TimelineNote } from './TimelineNote';
import { TimelinePlaceholder } from './TimelinePlaceholder';

function selectPaging(state, conversationId) {
  const timeline = selectTimeline(state, conversationId);
  return { hasMore: Boolean(timeline?.nextCursor), hasFailed: Boolean(timeline?.hasOlderPageFailed) };
}

export function Timeline({ conversation, openSheet }) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const conversationId = conversation.id;
  const { items: liveItems, unreadCount } = useTimelineItems(conversation);
  const { listRef, items, isScrolledUp, deferredCount, handleScroll, scrollToLatest } =
    useTimelineScroll(liveItems);
  useMarkRead(conversationId, { hasDeferredMessages: deferredCount > 0 });
  const paging = useSelector((state) => selectPaging(state, conversationId), shallowEqual);
  const loadOlderPage = () => dispatch(olderPageRequested({ conversationId }));
  const unreadJump = useUnreadJump({
    listRef,
    items,
    unreadCount,
    hasOlderPage: paging.hasMore,
    canLoadOlderPage: paging.hasMore && !paging.hasFailed && isOnline,
  });

  function jumpToLatest() {
    unreadJump.stopJump();
    scrollToLatest();
  }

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
        {...unreadJump.listProps}
      />
      {unreadJump.isOffered && (
        <JumpToUnreadButton
          count={unreadCount}
          isJumping={unreadJump.isJumping}
          onPress={unreadJump.startJump}
        />
      )}
      {isScrolledUp && <JumpToLatestButton count={deferredCount} onPress={jumpToLatest} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { padding: 12 } });

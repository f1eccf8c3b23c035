import { useEffect, useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectMemberId } from '../../../store/session/selectors';

const BOTTOM_THRESHOLD = 80;

/** Defers each item that is not in `renderedKeys`, unless it belongs to an older page or is the unread divider. */
function deferNewItems(liveItems, renderedKeys) {
  if (!renderedKeys) return { items: liveItems, deferredCount: 0 };
  const oldestIndex = liveItems.findLastIndex(({ key }) => renderedKeys.has(key));
  const isDeferred = ({ key, type }, index) =>
    index < oldestIndex && type !== 'unread' && !renderedKeys.has(key);
  return {
    items: liveItems.filter((item, index) => !isDeferred(item, index)),
    deferredCount: liveItems.filter(isDeferred).filter(({ type }) => type === 'message').length,
  };
}

function getAuthorId(item) {
  return item?.message?.senderMemberId ?? item?.note?.authorId;
}

/**
 * While the list is scrolled up, new items are deferred and counted, so the scroll position is stable.
 * The member's own new message or note scrolls to the end. The list is inverted: offset 0 is the newest item.
 */
export function useTimelineScroll(liveItems) {
  const listRef = useRef(null);
  const memberId = useSelector(selectMemberId);
  // The keys of the items at the moment that the list left its end, or null while it is there.
  const [renderedKeys, setRenderedKeys] = useState(null);
  const { items, deferredCount } = useMemo(
    () => deferNewItems(liveItems, renderedKeys),
    [liveItems, renderedKeys],
  );
  const ownNewestKey = getAuthorId(liveItems[0]) === memberId ? liveItems[0].key : null;

  useEffect(() => {
    if (ownNewestKey) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [ownNewestKey]);

  function handleScroll({ nativeEvent }) {
    const isAtEnd = nativeEvent.contentOffset.y < BOTTOM_THRESHOLD;
    setRenderedKeys((current) => (isAtEnd ? null : (current ?? new Set(liveItems.map(({ key }) => key)))));
  }

  return {
    listRef,
    items,
    deferredCount,
    isScrolledUp: renderedKeys !== null,
    handleScroll,
    scrollToLatest: () => listRef.current.scrollToOffset({ offset: 0, animated: true }),
  };
}

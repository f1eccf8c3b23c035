import { useEffect, useRef, useState } from 'react';

const BOTTOM_THRESHOLD = 80;

/**
 * While the reader is scrolled up, newer items are held back and counted, so the text stays still.
 * The member's own new message scrolls to the end. The list is inverted: offset 0 is the newest item.
 */
export function useTimelineScroll(liveItems) {
  const listRef = useRef(null);
  const [anchorKey, setAnchorKey] = useState(null);
  const anchorIndex = anchorKey
    ? Math.max(
        liveItems.findIndex(({ key }) => key === anchorKey),
        0,
      )
    : 0;
  const newestUnsentKey = liveItems[0]?.message?.isUnsent ? liveItems[0].key : null;

  useEffect(() => {
    if (newestUnsentKey) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestUnsentKey]);

  function handleScroll({ nativeEvent }) {
    const isAtEnd = nativeEvent.contentOffset.y < BOTTOM_THRESHOLD;
    setAnchorKey((current) => (isAtEnd ? null : (current ?? liveItems[0]?.key)));
  }

  return {
    listRef,
    items: anchorIndex > 0 ? liveItems.slice(anchorIndex) : liveItems,
    isScrolledUp: anchorKey !== null,
    heldCount: liveItems.slice(0, anchorIndex).filter(({ type }) => type === 'message').length,
    handleScroll,
    scrollToLatest: () => listRef.current.scrollToOffset({ offset: 0, animated: true }),
  };
}

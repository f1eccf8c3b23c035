import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { useDelayedFlag } from '../../../hooks/useDelayedFlag';

// The list reports a divider that is on screen only after its layout.
const OFFER_DELAY_MS = 500;
const STEP_INTERVAL_MS = 100;
// Shows a day separator above the divider whole.
const DIVIDER_MARGIN = 36;

const isDivider = ({ type }) => type === 'unread';

/**
 * Offers a jump to the unread divider until it has been on screen. Spread `listProps` on the inverted list.
 * A list can scroll only to a measured item, so a jump advances in steps, each of which renders more items.
 * While the divider is not in `items`, the steps target the oldest item, which loads the next page.
 */
export function useUnreadJump({ listRef, items, unreadCount, hasOlderPage, canLoadOlderPage }) {
  const [hasShownDivider, setHasShownDivider] = useState(false);
  const [isJumping, setIsJumping] = useState(false);
  const isTargetMeasuredRef = useRef(false);
  const dividerIndex = items.findIndex(isDivider);
  const hasDivider = dividerIndex >= 0;
  const isReachable = hasDivider || (unreadCount > 0 && hasOlderPage);
  const isOffered = useDelayedFlag(isReachable && !hasShownDivider, OFFER_DELAY_MS);
  const stopJump = () => setIsJumping(false);

  const scrollOneStep = useEffectEvent(() => {
    isTargetMeasuredRef.current = true;
    if (hasDivider) {
      const position = { viewPosition: 1, viewOffset: -DIVIDER_MARGIN };
      listRef.current?.scrollToIndex({ index: dividerIndex, animated: false, ...position });
    } else {
      listRef.current?.scrollToIndex({ index: items.length - 1, animated: false });
    }
    if (isTargetMeasuredRef.current && (hasDivider || !canLoadOlderPage)) stopJump();
  });

  useEffect(() => {
    if (!isJumping) return undefined;
    const timer = setInterval(() => scrollOneStep(), STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isJumping]);

  // `scrollToIndex` calls this synchronously.
  function onScrollToIndexFailed({ highestMeasuredFrameIndex }) {
    isTargetMeasuredRef.current = false;
    listRef.current.scrollToIndex({ index: highestMeasuredFrameIndex, animated: false });
  }

  const onViewableItemsChanged = useCallback(({ viewableItems }) => {
    if (viewableItems.some(({ item }) => isDivider(item))) setHasShownDivider(true);
  }, []);

  return {
    isOffered,
    isJumping,
    startJump: () => setIsJumping(true),
    stopJump,
    listProps: { onScrollToIndexFailed, onViewableItemsChanged, onScrollBeginDrag: stopJump },
  };
}

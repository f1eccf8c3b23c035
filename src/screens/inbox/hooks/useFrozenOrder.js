import { useMemo, useState } from 'react';

import { applyFrozenOrder, hasNewMessages } from '../frozenOrder';

const TOP_THRESHOLD = 24;

/** Freezes the order of `liveRows` while the list is scrolled down, so that a tap hits the intended row. */
export function useFrozenOrder(liveRows) {
  const [frozenRows, setFrozenRows] = useState(null);

  const { rows, laterRows } = useMemo(
    () => (frozenRows ? applyFrozenOrder(liveRows, frozenRows) : { rows: liveRows, laterRows: [] }),
    [liveRows, frozenRows],
  );
  if (laterRows.length > 0) setFrozenRows([...frozenRows, ...laterRows]);

  function handleScroll({ nativeEvent }) {
    const isAtTop = nativeEvent.contentOffset.y < TOP_THRESHOLD;
    setFrozenRows((current) => (isAtTop ? null : (current ?? liveRows)));
  }

  const isFrozen = frozenRows !== null;
  return {
    rows,
    isFrozen,
    hasHiddenMessages: isFrozen && hasNewMessages(liveRows, frozenRows),
    handleScroll,
  };
}

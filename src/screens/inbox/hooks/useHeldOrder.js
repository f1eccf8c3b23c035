import { useMemo, useState } from 'react';

import { applyHeldOrder, hasNewMessages } from '../heldOrder';

const TOP_THRESHOLD = 24;

/** Keeps rows from moving under the finger: while the list is scrolled down, their order is held. */
export function useHeldOrder(liveRows) {
  const [heldRows, setHeldRows] = useState(null);

  const { rows, laterRows } = useMemo(
    () => (heldRows ? applyHeldOrder(liveRows, heldRows) : { rows: liveRows, laterRows: [] }),
    [liveRows, heldRows],
  );
  if (laterRows.length > 0) setHeldRows([...heldRows, ...laterRows]);

  function handleScroll({ nativeEvent }) {
    const isAtTop = nativeEvent.contentOffset.y < TOP_THRESHOLD;
    setHeldRows((current) => (isAtTop ? null : (current ?? liveRows)));
  }

  const isHeld = heldRows !== null;
  return { rows, isHeld, hasHiddenMessages: isHeld && hasNewMessages(liveRows, heldRows), handleScroll };
}

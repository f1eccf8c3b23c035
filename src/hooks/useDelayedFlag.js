import { useEffect, useState } from 'react';

/** True once `flag` has been true for `delayMs`. */
export function useDelayedFlag(flag, delayMs) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!flag) return undefined;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [flag, delayMs]);
  return flag && hasElapsed;
}

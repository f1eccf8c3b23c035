import { useEffect, useState } from 'react';

/** Returns `[remainingSeconds, restartCountdown]`. It reads the clock, since timers stop in the background. */
export function useCountdown(durationSeconds) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const elapsedSeconds = Math.max(Math.floor((now - startedAt) / 1000), 0);
  return [Math.max(durationSeconds - elapsedSeconds, 0), () => setStartedAt(Date.now())];
}

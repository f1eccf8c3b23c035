import { useEffect, useState } from 'react';

function createCountdown(durationSeconds) {
  return { endsAt: Date.now() + durationSeconds * 1000, remainingSeconds: durationSeconds };
}

/** Returns `[remainingSeconds, startCountdown(seconds)]`. It reads the clock, since timers stop in the background. */
export function useCountdown(initialSeconds) {
  const [{ endsAt, remainingSeconds }, setCountdown] = useState(() => createCountdown(initialSeconds));
  const isRunning = remainingSeconds > 0;
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => {
      setCountdown({ endsAt, remainingSeconds: Math.max(Math.round((endsAt - Date.now()) / 1000), 0) });
    }, 1000);
    return () => clearInterval(timer);
  }, [endsAt, isRunning]);
  return [remainingSeconds, (seconds) => setCountdown(createCountdown(seconds))];
}

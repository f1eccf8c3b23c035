const MIN_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** The delay after `failureCount` consecutive failures: exponential with jitter, from 0.5 s to 30 s. */
export function getBackoffDelay(failureCount) {
  const ceilingMs = Math.min(MIN_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}

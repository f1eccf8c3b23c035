import { getBackoffDelay } from './backoff';

/**
 * Runs at most one request per key, and blocks a key for a backoff after a failure.
 * `onKeyReleased` fires whenever a key can run again.
 */
export function createRequestScheduler(onKeyReleased) {
  const runningKeys = new Set();
  const backoffTimers = new Map();
  const failureCounts = new Map();

  function startBackoff(key) {
    failureCounts.set(key, (failureCounts.get(key) ?? 0) + 1);
    const releaseKey = () => {
      backoffTimers.delete(key);
      onKeyReleased();
    };
    backoffTimers.set(key, setTimeout(releaseKey, getBackoffDelay(failureCounts.get(key))));
  }

  return {
    async runRequest(key, sendRequest) {
      if (runningKeys.has(key) || backoffTimers.has(key)) return;
      runningKeys.add(key);
      try {
        await sendRequest();
        failureCounts.delete(key);
      } catch {
        startBackoff(key);
      }
      runningKeys.delete(key);
      onKeyReleased();
    },

    clearBackoffs() {
      backoffTimers.forEach((timer) => clearTimeout(timer));
      backoffTimers.clear();
      failureCounts.clear();
    },
  };
}

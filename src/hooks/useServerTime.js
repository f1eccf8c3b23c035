import { useEffect, useReducer, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import { selectClockOffsetMs } from '../store/directory/selectors';

const TICK_INTERVAL_MS = 20_000;
const RECENT_MS = 4000;
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const listeners = new Set();
let stopTicking;

function notifyListeners() {
  listeners.forEach((listener) => listener());
}

function startTicking() {
  const timer = setInterval(notifyListeners, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function subscribeToClock(listener) {
  if (listeners.add(listener).size === 1) stopTicking = startTicking();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking();
  };
}

/**
 * Returns `deriveValue(now)`, with `now` on the server's clock in milliseconds, and renders again only when
 * the result changes. The result must be a primitive.
 */
export function useServerTime(deriveValue) {
  const offsetMs = useSelector(selectClockOffsetMs);
  return useSyncExternalStore(subscribeToClock, () => deriveValue(Date.now() + offsetMs));
}

/** Whether `deadlineMs`, on the server's clock, is still ahead. It turns false at that very moment. */
export function useIsBefore(deadlineMs) {
  const offsetMs = useSelector(selectClockOffsetMs);
  const [, renderAgain] = useReducer((renderCount) => renderCount + 1, 0);
  useEffect(() => {
    const remainingMs = deadlineMs - offsetMs - Date.now();
    if (!(remainingMs > 0 && remainingMs < MAX_TIMEOUT_MS)) return undefined;
    const timer = setTimeout(renderAgain, remainingMs + 1);
    return () => clearTimeout(timer);
  }, [deadlineMs, offsetMs]);
  return useServerTime((now) => now < deadlineMs);
}

/** Whether `timestamp` is within the last few seconds, so that what it dates should enter with an animation. */
export function useIsRecent(timestamp) {
  return useServerTime((now) => now - Date.parse(timestamp) < RECENT_MS);
}

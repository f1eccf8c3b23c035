import { setImmediate } from 'node:timers';

const START_TIME = Date.parse('2026-03-02T09:00:00.000Z');

/** Mulberry32: returns a deterministic replacement for Math.random. */
export function createRandom(seed) {
  let state = seed;
  return function getRandomNumber() {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), 1 | state);
    bits = (bits + Math.imul(bits ^ (bits >>> 7), 61 | bits)) ^ bits;
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/**
 * Replaces the global timers, Date.now and Math.random until `uninstall`.
 * Unlike Jest's fake timers, it can end the app's timers and keep the network's, as a restart does.
 */
export function installVirtualClock(seed) {
  const timers = new Map();
  let now = START_TIME;
  let lastId = 0;

  function addTimer(callback, delayMs = 0, options) {
    timers.set(++lastId, { id: lastId, callback, delayMs, dueAt: now + delayMs, ...options });
    return lastId;
  }

  function findDueTimer(endTime) {
    let dueTimer = null;
    for (const timer of timers.values()) {
      if (timer.dueAt <= endTime && (!dueTimer || timer.dueAt < dueTimer.dueAt)) dueTimer = timer;
    }
    return dueTimer;
  }

  const cancel = (id) => timers.delete(id);
  const replacements = [
    [globalThis, 'setTimeout', (callback, delayMs) => addTimer(callback, delayMs, { isAppTimer: true })],
    [
      globalThis,
      'setInterval',
      (callback, delayMs) => addTimer(callback, delayMs, { isAppTimer: true, isInterval: true }),
    ],
    [globalThis, 'clearTimeout', cancel],
    [globalThis, 'clearInterval', cancel],
    [Date, 'now', () => Math.floor(now)],
    [Math, 'random', createRandom(seed)],
  ];
  const originals = replacements.map(([owner, name]) => [owner, name, owner[name]]);
  for (const [owner, name, replacement] of replacements) owner[name] = replacement;

  return {
    /** A timer outside the app. */
    schedule: addTimer,
    cancel,
    cancelAppTimers() {
      for (const { id, isAppTimer } of timers.values()) if (isAppTimer) cancel(id);
    },
    /** Runs the timers that are due within `durationMs`, and after each one the promises that it settled. */
    async advance(durationMs) {
      const endTime = now + durationMs;
      await flushPromises();
      for (let timer = findDueTimer(endTime); timer; timer = findDueTimer(endTime)) {
        now = timer.dueAt;
        if (timer.isInterval) timer.dueAt += timer.delayMs;
        else cancel(timer.id);
        timer.callback();
        await flushPromises();
      }
      now = endTime;
    },
    uninstall() {
      for (const [owner, name, original] of originals) owner[name] = original;
    },
  };
}

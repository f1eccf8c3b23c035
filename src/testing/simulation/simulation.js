import fc from 'fast-check';

import { listOpened } from '../../store/conversations/slice';
import { selectUnsentMessagesById } from '../../store/drafts/selectors';
import { timelineOpened } from '../../store/messages/slice';
import { createEnvironment } from './environment';
import {
  assertConverged,
  assertEachReplySentOnce,
  assertOneBubblePerMessage,
  measureCoverage,
} from './invariants';
import { MINUTE_MS, retryMessage, STEP_WEIGHTS, STEPS } from './steps';
import { RELIABLE_POLICY } from './transport';
import { createRandom } from './virtualClock';

// Small pages and 410 thresholds make boundaries and resets common. Message pages keep their real size:
// a timeline pages on to 100 messages by itself, so only a longer one keeps a boundary.
const LIMIT_VARIANTS = [{ pageSize: 3 }, { pageSize: 3, maxChangeCount: 3, maxMessageChangeCount: 4 }];
const LONG_TIMELINE_SIZE = 155;
const CONVERSATION_COUNT = 8;
// Longer than a silent socket's timeout plus the longest backoff.
const SETTLE_DURATION_MS = 80_000;

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS).flatMap((name) => Array(STEP_WEIGHTS[name] ?? 1).fill(name))),
  choiceSeed: fc.noShrink(fc.nat()),
  waitMs: fc.constantFrom(0, 0, 10, 40, 200, 700, 3000),
});

const scenarioArbitrary = fc.record({
  networkSeed: fc.noShrink(fc.nat()),
  faultRate: fc.constantFrom(0, 0.05, 0.2, 0.4),
  limits: fc.constantFrom(...LIMIT_VARIANTS),
  hasLongTimeline: fc.constantFrom(false, false, false, true),
  steps: fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
});

function createChooser(random) {
  return (items) => items[Math.floor(random() * items.length)];
}

function createFaultyPolicy(random, faultRate) {
  const choose = createChooser(random);
  const hasFault = (share = 1) => random() < faultRate * share;
  // 16 s is past the request timeout: the app gives up, and the server still handles the request.
  const chooseDelay = () => random() * 30 + (hasFault(2) ? choose([100, 400, 900, 2500, 16_000]) : 0);
  return {
    planRequest: () => ({
      requestDelayMs: chooseDelay(),
      responseDelayMs: chooseDelay(),
      isRequestLost: hasFault(0.3),
      isResponseLost: hasFault(0.5),
    }),
    planFrame: () => Array.from({ length: hasFault() ? choose([0, 0, 2]) : 1 }, chooseDelay),
    shouldRefuseSocket: hasFault,
  };
}

/** Returns the id of the conversation that is open at the start. */
function seedStudio(studio, hasLongTimeline) {
  const [firstId] = Array.from({ length: CONVERSATION_COUNT }, (_, index) =>
    studio.createConversation({
      // Pairs share a time, so the id decides their order.
      ageMs: Math.floor(index / 2) * 40 * MINUTE_MS,
      assigneeId: index % 2 ? studio.memberId : null,
      tagIds: index % 3 ? ['vip'] : [],
    }),
  );
  for (let age = hasLongTimeline ? LONG_TIMELINE_SIZE : 2; age > 0; age -= 1) {
    studio.receiveMessage(firstId, `history ${age}`, { ageMs: age * MINUTE_MS });
  }
  return firstId;
}

async function settleRun(run) {
  run.transport.policy = RELIABLE_POLICY;
  if (!run.network.getValue()) run.network.setValue(true);
  if (!run.appState.getValue()) run.appState.setValue(true);
  await run.clock.advance(SETTLE_DURATION_MS);
  for (const message of Object.values(run.select(selectUnsentMessagesById))) retryMessage(run, message);
  await run.clock.advance(100);
}

async function runScenario({ networkSeed, faultRate, limits, hasLongTimeline, steps }) {
  const run = Object.assign(createEnvironment({ seed: networkSeed, limits }), { replies: [] });
  try {
    run.firstId = seedStudio(run.studio, hasLongTimeline);
    run.transport.policy = createFaultyPolicy(createRandom(networkSeed + 1), faultRate);
    await run.startApp();
    run.dispatch(listOpened('all'));
    run.dispatch(timelineOpened(run.firstId));
    for (const { name, choiceSeed, waitMs } of steps) {
      await STEPS[name](run, createChooser(createRandom(choiceSeed)));
      await run.clock.advance(waitMs);
      assertOneBubblePerMessage(run);
    }
    await settleRun(run);
    assertConverged(run);
    assertEachReplySentOnce(run);
    return measureCoverage(run);
  } finally {
    run.clock.uninstall();
  }
}

/**
 * Runs one scenario per seed. Rejects at the first failure, with its seed and its shrunk scenario.
 * Resolves to the number of runs that reached each situation of `measureCoverage`.
 */
export async function simulateSeeds({ firstSeed, seedCount }) {
  const runCounts = {};
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    for (const [name, isReached] of Object.entries(await runScenario(scenario))) {
      runCounts[name] = (runCounts[name] ?? 0) + Number(isReached);
    }
  });
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    await fc.assert(property, { seed, numRuns: 1, unbiased: true, includeErrorInReport: true });
  }
  return runCounts;
}

import { simulateSeeds } from './simulation';

const DEFAULT_SEED_COUNT = 200;
const firstSeed = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const seedCount = Number(process.env.SIMULATION_SEED_COUNT ?? DEFAULT_SEED_COUNT);

test(
  `the app converges on the server and sends nothing twice, for ${seedCount} seeds from ${firstSeed}`,
  async () => {
    const runCounts = await simulateSeeds({ firstSeed, seedCount });

    const unreachedSituations = Object.keys(runCounts).filter((name) => runCounts[name] === 0);
    if (seedCount >= DEFAULT_SEED_COUNT) expect(unreachedSituations).toEqual([]);
  },
  60_000 + seedCount * 1000,
);

// SIMULATION_RUNS sets how many seeds are run, and SIMULATION_SEED the first of them.
import { afterAll, beforeAll, expect, it } from 'vitest';

import { simulate } from './run';
import { BROKEN_QUEUES } from './sabotage';
import { type World, openWorld } from './world';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 200);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const seeds = (count: number, first = 1) => Array.from({ length: count }, (_, n) => first + n);

let world: World;
beforeAll(async () => {
  world = await openWorld();
});
afterAll(() => world.close());

it(
  `loses no answer in ${RUNS} seeded sittings`,
  { timeout: 60_000 + RUNS * 2000 },
  async ({ annotate }) => {
    const faults: string[] = [];
    const seen = { picks: 0, refusals: 0, readyResults: 0, withTwoPhones: 0 };
    for (const seed of seeds(RUNS, FIRST_SEED)) {
      const { complaints, picks, refusals, ready, phones } = await simulate(world, seed);
      faults.push(...complaints.map((complaint) => `seed ${seed}: ${complaint}`));
      seen.picks += picks;
      seen.refusals += refusals;
      seen.readyResults += Number(ready);
      seen.withTwoPhones += phones - 1;
    }
    await annotate(JSON.stringify(seen));
    expect(faults).toEqual([]);
    // Enough runs must reach the cases that they are there for.
    if (RUNS >= 100) expect(Math.min(...Object.values(seen))).toBeGreaterThan(0);
  }
);

it('tells the same story for the same seed', async () => {
  for (const seed of seeds(3)) {
    expect(await simulate(world, seed)).toEqual(await simulate(world, seed));
  }
});

it.each(Object.entries(BROKEN_QUEUES))('catches a queue that %s', async (_name, sabotage) => {
  let complaints: string[] = [];
  for (const seed of seeds(200)) {
    ({ complaints } = await simulate(world, seed, sabotage));
    if (complaints.length > 0) break;
  }
  expect(complaints).not.toEqual([]);
});

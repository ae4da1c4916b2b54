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
    const seen: Record<string, number> = {};
    for (const seed of seeds(RUNS, FIRST_SEED)) {
      const { complaints, counts } = await simulate(world, seed);
      faults.push(...complaints.map((complaint) => `seed ${seed}: ${complaint}`));
      // A long run shows its faults and its progress as it goes.
      if (complaints.length > 0 || seed % 1000 === 0) console.log(`seed ${seed}:`, complaints);
      for (const [name, count] of Object.entries(counts)) seen[name] = (seen[name] ?? 0) + count;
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

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Every random choice of one run, from its seed. */
export function createChance(seed: number) {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds begin with much the same numbers.
  generator.jump();
  const next = () => uniformFloat64(generator);
  const between = (least: number, most: number) => least + Math.floor(next() * (most - least + 1));
  return {
    next,
    between,
    happens: (probability: number) => next() < probability,
    oneOf: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
  };
}

export type Chance = ReturnType<typeof createChance>;

import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Dice = ReturnType<typeof seededDice>;

/** The same seed gives the same throws. */
export function seededDice(seed: number) {
  const generator = mersenne(seed);
  const between = (low: number, high: number) => low + uniformFloat64(generator) * (high - low);
  return {
    between,
    chance: (probability: number) => between(0, 1) < probability,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(between(0, items.length))] as Item,
  };
}

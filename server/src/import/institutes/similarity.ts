/** Runs of letters are compared, and not words, since MCC's files cut words anywhere. */
const RUN_LENGTH = 4;

export function runsOf(...texts: string[]): Set<string> {
  const runs = new Set<string>();
  for (const text of texts) {
    for (let at = 0; at + RUN_LENGTH <= text.length; at++)
      runs.add(text.slice(at, at + RUN_LENGTH));
  }
  return runs;
}

const countShared = (runs: Set<string>, others: Set<string>) =>
  [...runs].filter((run) => others.has(run)).length;

/** From 0 to 1: how much of the two texts is in both. */
export function likeness(one: string, other: string): number {
  if (one === other) return 1;
  const [runs, others] = [runsOf(one), runsOf(other)];
  return (2 * countShared(runs, others)) / Math.max(1, runs.size + others.size);
}

/** From 0 to 1: how much of the shorter text is in the longer. */
export function overlap(one: string, other: string): number {
  const [runs, others] = [runsOf(one), runsOf(other)];
  return countShared(runs, others) / Math.max(1, Math.min(runs.size, others.size));
}

export interface Scored<Item> {
  item: Item;
  /** From 0 to 1. */
  score: number;
}

/** A run that more items have tells nothing, and following it would make a search slow. */
const MAX_ITEMS_WITH_RUN = 150;

/**
 * Gives a search for the items most like a text, best first. A run counts for more the rarer it is,
 * so a town's name outweighs "Government Medical College".
 */
export function searchIn<Item>(
  items: readonly Item[],
  runsOfItem: (item: Item) => Set<string>
): (runs: Set<string>) => Scored<Item>[] {
  const entries = items.map((item) => ({ item, runs: runsOfItem(item), size: 0 }));
  const holders = new Map<string, typeof entries>();
  for (const entry of entries) {
    for (const run of entry.runs) {
      const known = holders.get(run);
      if (known) known.push(entry);
      else holders.set(run, [entry]);
    }
  }
  const weightOf = (run: string) => {
    const count = holders.get(run)?.length ?? 1;
    return Math.max(0, Math.log(MAX_ITEMS_WITH_RUN / count));
  };
  const sizeOf = (runs: Set<string>) => [...runs].reduce((sum, run) => sum + weightOf(run), 0);
  for (const entry of entries) entry.size = sizeOf(entry.runs);

  return (runs) => {
    const shared = new Map<(typeof entries)[number], number>();
    for (const run of runs) {
      const weight = weightOf(run);
      if (weight === 0) continue;
      for (const entry of holders.get(run) ?? [])
        shared.set(entry, (shared.get(entry) ?? 0) + weight);
    }
    const size = sizeOf(runs);
    return [...shared]
      .map(([entry, weight]) => ({
        item: entry.item,
        score: weight / Math.sqrt(size * entry.size),
      }))
      .sort((a, b) => b.score - a.score);
  };
}

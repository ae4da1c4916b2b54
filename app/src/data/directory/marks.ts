export type Mark = 'within' | 'near' | 'out';
/** A mark, with Within split in two: `well` has the room with which 9 seats in 10 held. */
export type Step = Mark | 'well';

export const NEAR_SHARE = 0.1;

/** The smallest closing rank for which `rank * 10 <= closingRank * 11`. */
export const nearFrom = (rank: number): number => Math.ceil((rank * 10) / 11);

export function markOf(rank: number, closingRank: number): Mark {
  if (rank <= closingRank) return 'within';
  return closingRank >= nearFrom(rank) ? 'near' : 'out';
}

/** Small and large closing ranks move by different shares, so each band has its own margin. */
export const BAND_LIMITS = [5000, 30_000, Infinity] as const;
export const bandOf = (closingRank: number): number =>
  BAND_LIMITS.findIndex((limit) => closingRank <= limit);

/** For each band, the smallest closing rank that is Well within. Null when none can be. */
export type WellFrom = readonly number[] | null;

export const stepOf = (rank: number, closingRank: number, wellFrom: WellFrom): Step =>
  closingRank >= (wellFrom?.[bandOf(closingRank)] ?? Infinity) ? 'well' : markOf(rank, closingRank);

/** `within` includes `well`. */
export interface StepCounts {
  matches: number;
  well: number;
  within: number;
  near: number;
}

export function countSteps(rank: number, closingRanks: readonly number[], wellFrom: WellFrom) {
  const found = { well: 0, within: 0, near: 0, out: 0 };
  for (const closingRank of closingRanks) found[stepOf(rank, closingRank, wellFrom)] += 1;
  const { well, near } = found;
  const within = found.within + well;
  return { matches: within + near, well, within, near } satisfies StepCounts;
}

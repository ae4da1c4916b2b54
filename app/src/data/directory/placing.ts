import type { RankedCollege } from './college';

const NEIGHBOURS_EACH_SIDE = 2;

export interface Placing {
  /** Colleges with the same closing rank share a place. */
  place: number;
  shared: boolean;
  total: number;
  /** The college among those that closed just before and just after it, in order. */
  around: (RankedCollege & { place: number })[];
}

/** Where a college stands in a list that runs hardest first. Null when it is not in the list. */
export function placingOf(ranked: readonly RankedCollege[], id: string): Placing | null {
  const index = ranked.findIndex((college) => college.id === id);
  const own = ranked[index];
  if (!own) return null;
  const placeOf = ({ closingRank }: RankedCollege) =>
    ranked.findIndex((other) => other.closingRank === closingRank) + 1;
  return {
    place: placeOf(own),
    shared: ranked.some((other) => other !== own && other.closingRank === own.closingRank),
    total: ranked.length,
    around: ranked
      .slice(Math.max(index - NEIGHBOURS_EACH_SIDE, 0), index + NEIGHBOURS_EACH_SIDE + 1)
      .map((college) => ({ ...college, place: placeOf(college) })),
  };
}

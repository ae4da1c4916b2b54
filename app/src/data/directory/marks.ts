export type Mark = 'within' | 'near' | 'out';

/** The smallest closing rank for which `rank * 10 <= closingRank * 11`. */
export const nearFrom = (rank: number): number => Math.ceil((rank * 10) / 11);

export function markOf(rank: number, closingRank: number): Mark {
  if (rank <= closingRank) return 'within';
  return closingRank >= nearFrom(rank) ? 'near' : 'out';
}

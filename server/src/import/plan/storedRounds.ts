import { formatCount, formatNumber } from '@mcg/core';

import { groupBy } from '../../database/rows';
import type { Tables } from '../../database/tables';
import type { Draft } from '../../directory/edit/draft';

type Cutoff = Tables['cutoffs'];

const roundOf = ({ year, round }: Cutoff) => `Round ${round} of ${year}`;

/**
 * Says which stored rounds the rows disagree with. A revised result and a file with the wrong year
 * or round look alike, and only staff can tell which it is. Call it before the rows are put.
 */
export function disagreementsWithStored(draft: Draft, rows: readonly Cutoff[]): string[] {
  const stored = new Set(draft.cutoffs.all().map(roundOf));
  if (stored.size === 0) return [];
  return [...groupBy(rows, roundOf)].flatMap(([round, given]) => {
    if (!stored.has(round)) return [];
    const storedRanks = given.map((row) => draft.cutoffs.get(row)?.closingRank);
    const added = storedRanks.filter((rank) => rank === undefined).length;
    const differing = given.filter((row, at) => row.closingRank !== storedRanks[at]).length - added;
    if (differing === 0) return [];
    return (
      `${round} was loaded before. These files disagree with ${formatCount(differing, 'closing rank')} of it, and add ${formatNumber(added)}. ` +
      'Check their year and round, since a wrong one mixes two rounds.'
    );
  });
}

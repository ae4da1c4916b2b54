import { readRows } from '~/data/directory/estimate';
import { countSteps } from '~/data/directory/marks';
import { readMatches } from '~/data/directory/matches';

/** A page of a search's rows with its counts, which the results read apart. */
export async function readEstimate(db, search, request) {
  const { closingRanks } = await readMatches(db, search);
  const { matches, within, near } = countSteps(search.rank, closingRanks, null);
  const rows = await readRows(db, search, request);
  return { rows, closingRanks, counts: { matches, within, near } };
}

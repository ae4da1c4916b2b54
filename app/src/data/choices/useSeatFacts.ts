import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type Candidate, type Choice, seatKey } from '@mcg/core';

import type { CachedDirectory } from '~/data/directory/directory';
import { useCacheRead } from '~/data/directory/useCacheRead';

import { readSeatFacts } from './seatFacts';
import { presentSeat } from './useChoices';

/** What the directory holds on the chosen seats. A change of their order does not read it again. */
export function useSeatFacts(
  choices: readonly Choice[],
  { category, pwd, stray }: Candidate,
  year: number,
  mergedColleges: CachedDirectory['mergedColleges']
) {
  const candidate = { category, pwd, stray };
  const seats = useMemo(
    () => choices.map((choice) => presentSeat(choice, mergedColleges)),
    [choices, mergedColleges]
  );
  const chosen = useMemo(() => seats.map(seatKey).sort().join(), [seats]);
  return useCacheRead(
    ['seatFacts', chosen, candidate, year],
    (db) => readSeatFacts(db, seats, candidate, year),
    { placeholderData: keepPreviousData, gcTime: 0 }
  );
}

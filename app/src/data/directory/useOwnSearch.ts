import { useMemo } from 'react';

import { type Search, searchSchema } from '@mcg/core';

import { useCandidate } from '~/data/account/useStudent';

import { useDirectory } from './useDirectory';

/** The student's own rank in the default year, with no filters. Null without a rank or a year. */
export function useOwnSearch(): Search | null {
  const [candidate] = useCandidate();
  const year = useDirectory().data?.defaultYear;
  return useMemo(
    () => searchSchema.safeParse({ ...candidate, year }).data ?? null,
    [candidate, year]
  );
}

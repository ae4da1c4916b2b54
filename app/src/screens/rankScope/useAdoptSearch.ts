import { useCallback } from 'react';

import type { Search } from '@mcg/core';

import { useStanding } from '~/data/account/useStudent';

/** Makes a search's rank and eligibility the student's standing, which College detail shows. */
export function useAdoptSearch(): (search: Search) => void {
  const [, setStanding] = useStanding();
  return useCallback(
    ({ rank, category, pwd, quotas, stray }) => setStanding({ rank, category, pwd, quotas, stray }),
    [setStanding]
  );
}

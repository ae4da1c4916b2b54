import { useCallback } from 'react';

import type { Search } from '@mcg/core';

import { useCandidate } from '~/data/account/useStudent';

/** Makes a search's rank and eligibility the student's candidate, which College detail shows. */
export function useAdoptSearch(): (search: Search) => void {
  const [, setCandidate] = useCandidate();
  return useCallback(
    ({ rank, category, pwd, quotas, stray }) =>
      setCandidate({ rank, category, pwd, quotas, stray }),
    [setCandidate]
  );
}

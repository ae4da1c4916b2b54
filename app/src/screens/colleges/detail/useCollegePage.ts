import { useMemo } from 'react';

import { useCandidate, useEntitled } from '~/data/account/useStudent';
import { useCollege } from '~/data/directory/useColleges';

import { buildCollegePage } from './page';

/** `page` is undefined while it loads, and null for an unknown id. */
export function useCollegePage(id: string, year: string | undefined) {
  const [candidate] = useCandidate();
  const estimates = useEntitled('rankScope');
  const { data: record, error, refetch } = useCollege(id, candidate);
  const page = useMemo(
    () => record && buildCollegePage(record, { estimates, year: Number(year) }),
    [record, estimates, year]
  );
  return { page, error, retry: refetch };
}

import { useMemo } from 'react';

import { useEntitled, useStanding } from '~/data/account/useStudent';
import { useCollege } from '~/data/directory/useColleges';

import { buildCollegePage } from './page';

/** `page` is undefined while it loads, and null for an unknown id. */
export function useCollegePage(id: string, year: string | undefined) {
  const [standing] = useStanding();
  const estimates = useEntitled('rankScope');
  const { data: record, error, refetch } = useCollege(id, standing);
  const rank = estimates ? standing.rank : null;
  const quotas = estimates ? standing.quotas : null;
  const page = useMemo(
    () => record && buildCollegePage(record, { rank, quotas, year: Number(year) }),
    [record, rank, quotas, year]
  );
  return { page, error, retry: refetch };
}

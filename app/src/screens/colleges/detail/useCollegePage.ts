import { useMemo } from 'react';

import { useCandidate, useEntitled } from '~/data/account/useStudent';
import type { CachedDirectory } from '~/data/directory/directory';
import { useCollege } from '~/data/directory/useCollege';
import { useStepOf } from '~/data/directory/useTrackRecord';
import type { StackParams } from '~/navigation/types';
import { readCandidate } from '~/screens/rankScope/address';

import { buildCollegePage } from './page';

/** `page` is undefined while it loads, and null for an unknown id. */
export function useCollegePage(params: StackParams['College'], directory: CachedDirectory) {
  const [own] = useCandidate();
  // A search for another rank shows the college for that rank, and the student's own is kept.
  const candidate = readCandidate(params, directory) ?? own;
  const estimates = useEntitled('rankScope');
  const { data: record, error, refetch } = useCollege(params.id, candidate);
  const stepOf = useStepOf(record?.candidate ?? candidate);
  const page = useMemo(
    () =>
      record &&
      buildCollegePage(record, directory, { estimates, stepOf, year: Number(params.year) }),
    [record, directory, estimates, stepOf, params.year]
  );
  return { page, error, retry: refetch };
}

import { useCallback } from 'react';

import type { Candidate } from '@mcg/core';

import { type Step, stepOf } from './marks';
import { readRankHistory, wellFrom } from './trackRecord';
import { useCacheRead } from './useCacheRead';
import { useDirectory } from './useDirectory';

export function useRankHistory({ category, pwd }: Pick<Candidate, 'category' | 'pwd'>) {
  const { data: directory } = useDirectory();
  return useCacheRead(
    ['history', category, pwd, directory?.years, directory?.partialYears],
    directory && ((db) => readRankHistory(db, { category, pwd }, directory)),
    { gcTime: Infinity }
  );
}

/** Gives the step of a rank against a year's closing rank. `well` is `within` while it loads. */
export function useStepOf(candidate: Pick<Candidate, 'category' | 'pwd' | 'stray'>) {
  const { data: history } = useRankHistory(candidate);
  const { stray } = candidate;
  return useCallback(
    (rank: number, closingRank: number, year: number): Step =>
      stepOf(rank, closingRank, wellFrom(history, { rank, year, stray })),
    [history, stray]
  );
}

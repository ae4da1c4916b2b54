import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Candidate } from '@mcg/core';

import { useServices } from '~/data/useServices';

import { cacheQuery } from './cacheQueries';
import { type Step, stepOf } from './marks';
import { readRankHistory, wellFrom } from './trackRecord';
import { useDirectory } from './useDirectory';

export function useRankHistory({ category, pwd }: Pick<Candidate, 'category' | 'pwd'>) {
  const { directoryDb } = useServices();
  const { data: directory } = useDirectory();
  return useQuery({
    ...cacheQuery('history', category, pwd, directory?.years, directory?.partialYears),
    queryFn: directory
      ? () => readRankHistory(directoryDb, { category, pwd }, directory)
      : skipToken,
    gcTime: Infinity,
  });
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

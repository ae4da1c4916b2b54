import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Candidate, Seat } from '@mcg/core';

import { useServices } from '~/data/useServices';

import { cacheQuery } from './cacheQueries';
import { readCollege, readRankedColleges } from './college';
import { readCosts } from './costs';
import { placingOf } from './placing';
import { useColleges } from './useDirectory';

/** Undefined until the list has been read. */
export const useListedCollege = (id: string) =>
  useColleges().data?.find((college) => college.id === id);

export function useCosts(collegeId: string) {
  const { directoryDb } = useServices();
  return useQuery({
    ...cacheQuery('costs', collegeId),
    queryFn: () => readCosts(directoryDb, collegeId),
  });
}

/** Its data is null for an unknown id. While a new category loads, the last record stays. */
export function useCollege(id: string, candidate: Candidate) {
  const { directoryDb } = useServices();
  return useQuery({
    ...cacheQuery('college', id, candidate),
    queryFn: () => readCollege(directoryDb, id, candidate),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

export function usePlacing(seat: Seat & { year: number }, candidate: Candidate) {
  const { directoryDb } = useServices();
  return useQuery({
    ...cacheQuery('placing', seat, candidate),
    queryFn: async () =>
      placingOf(await readRankedColleges(directoryDb, seat, candidate), seat.collegeId),
  });
}

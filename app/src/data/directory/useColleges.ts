import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Candidate, Seat } from '@mcg/core';

import { useServices } from '~/data/useServices';

import { cacheQuery, collegesQuery } from './cacheQueries';
import { readCollege, readRankedColleges } from './college';
import { readCosts } from './costs';
import { placingOf } from './placing';

export const useColleges = () => useQuery(collegesQuery(useServices().directoryDb));

/** The colleges that look the same as this one. None until the list has been read. */
export const useTwins = (id: string) =>
  useColleges().data?.find((college) => college.id === id)?.twins ?? [];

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

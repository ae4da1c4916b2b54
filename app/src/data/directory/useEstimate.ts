import {
  infiniteQueryOptions,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import type { Candidate, RowFilter, Search, Seat } from '@mcg/core';

import { useServices } from '~/data/useServices';

import { readComparison } from './comparison';
import { readCourseCounts } from './courseCounts';
import { type CachedDirectory, yearBeside } from './directory';
import { type Match, readEstimate } from './estimate';
import type { WellFrom } from './marks';
import type { Scope } from './matches';
import { cacheQuery } from './useDirectory';
import { findHiddenManagements, findWiderSearches } from './widerSearches';

/** More than the tallest phone shows at once. */
const FIRST_PAGE_ROWS = 12;
const LATER_PAGE_ROWS = 250;
const rowsAfter = (row: Match | null) => (row ? LATER_PAGE_ROWS : FIRST_PAGE_ROWS);

interface Shown {
  show: RowFilter;
  wellFrom?: WellFrom;
}

function useEstimateOptions(scope: Scope | null, directory: CachedDirectory, shown: Shown) {
  const { directoryDb } = useServices();
  const request = { ...shown, otherYear: scope ? yearBeside(scope.year, directory) : undefined };
  return infiniteQueryOptions({
    ...cacheQuery('estimate', scope, request),
    queryFn: scope
      ? ({ pageParam: after, signal }) =>
          readEstimate(directoryDb, scope, { ...request, after, limit: rowsAfter(after), signal })
      : skipToken,
    initialPageParam: null as Match | null,
    getNextPageParam: ({ rows }, _, after) => rows[rowsAfter(after) - 1],
    structuralSharing: false,
    // A search is quick to run again, and its rows can be many.
    gcTime: 0,
  });
}

/** The last rows stay until the next ones come, so mount this anew for each search. */
export const useEstimate = (scope: Scope | null, directory: CachedDirectory, shown: Shown) =>
  useInfiniteQuery({
    ...useEstimateOptions(scope, directory, shown),
    placeholderData: keepPreviousData,
  });

/** Reads a search's first rows while the student is still on the form, so the results open whole. */
export function useEstimateAhead(search: Search | null, directory: CachedDirectory): void {
  const options = useEstimateOptions(search, directory, { show: 'all' });
  useInfiniteQuery({ ...options, notifyOnChangeProps: [] });
}

/** Reads a search's first rows on demand, without showing them. */
export function useRowReader() {
  const { directoryDb } = useServices();
  return async (scope: Scope, request: Shown & { limit: number }): Promise<Match[]> =>
    (await readEstimate(directoryDb, scope, { ...request, after: null })).rows;
}

export function useCourseCounts(scope: Scope | null, wellFrom: WellFrom = null) {
  const { directoryDb } = useServices();
  return useQuery({
    ...cacheQuery('courseCounts', scope, wellFrom),
    queryFn: scope ? () => readCourseCounts(directoryDb, scope, wellFrom) : skipToken,
  });
}

export function useWiderSearches(search: Search, years: readonly number[]) {
  const { directoryDb } = useServices();
  return useQuery({
    ...cacheQuery('wider', search, years),
    queryFn: () => findWiderSearches(directoryDb, search, years),
  });
}

export function useHiddenManagements(scope: Scope) {
  const { directoryDb } = useServices();
  return useQuery({
    ...cacheQuery('hidden', scope),
    queryFn: () => findHiddenManagements(directoryDb, scope),
    enabled: scope.managements.length > 0,
  });
}

export function useComparison(candidate: Candidate, seats: readonly Seat[]) {
  const { directoryDb } = useServices();
  return useQuery({
    ...cacheQuery('comparison', candidate, seats),
    queryFn: () => readComparison(directoryDb, candidate, seats),
  });
}

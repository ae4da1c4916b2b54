import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import type { Candidate, RowFilter, Search, Seat } from '@mcg/core';

import { useServices } from '~/data/useServices';

import { cacheQuery } from './cacheQueries';
import { readComparison } from './comparison';
import { readCourseCounts } from './courseCounts';
import { type CachedDirectory, yearBeside } from './directory';
import { type Match, readRows } from './estimate';
import type { WellFrom } from './marks';
import { type Scope, readMatches } from './matches';
import { useCacheRead } from './useCacheRead';
import { findHiddenManagements, findWiderSearches } from './widerSearches';

/** More than the tallest phone shows at once. */
const FIRST_PAGE_ROWS = 12;
const LATER_PAGE_ROWS = 250;
const rowsAfter = (row: Match | null) => (row ? LATER_PAGE_ROWS : FIRST_PAGE_ROWS);

interface Shown {
  show: RowFilter;
  wellFrom?: WellFrom;
}

function useEstimateOptions(scope: Scope | null, directory: CachedDirectory, shown: Shown | null) {
  const { directoryDb } = useServices();
  const otherYear = scope ? yearBeside(scope.year, directory) : undefined;
  // A search is quick to run again, and its rows can be many.
  const unkept = { structuralSharing: false, gcTime: 0 };
  return {
    rows: infiniteQueryOptions({
      ...cacheQuery('rows', scope, shown, otherYear),
      ...unkept,
      queryFn:
        scope && shown
          ? ({ pageParam: after, signal }) =>
              readRows(directoryDb, scope, {
                ...shown,
                otherYear,
                after,
                limit: rowsAfter(after),
                signal,
              })
          : skipToken,
      initialPageParam: null as Match | null,
      getNextPageParam: (rows, _, after) => rows[rowsAfter(after) - 1],
    }),
    matches: queryOptions({
      ...cacheQuery('matches', scope),
      ...unkept,
      queryFn: scope ? ({ signal }) => readMatches(directoryDb, scope, signal) : skipToken,
    }),
  };
}

/** The last rows and counts stay until the next ones come, so mount this anew for each search. */
export function useEstimate(scope: Scope | null, directory: CachedDirectory, shown: Shown | null) {
  const options = useEstimateOptions(scope, directory, shown);
  return {
    rows: useInfiniteQuery({ ...options.rows, placeholderData: keepPreviousData }),
    matches: useQuery({ ...options.matches, placeholderData: keepPreviousData }),
  };
}

/** Reads a search while the student is still on the form, so the results open whole. */
export function useEstimateAhead(search: Search | null, directory: CachedDirectory): void {
  const options = useEstimateOptions(search, directory, { show: 'all' });
  useInfiniteQuery({ ...options.rows, notifyOnChangeProps: [] });
  useQuery({ ...options.matches, notifyOnChangeProps: [] });
}

/** Reads a search's first rows on demand, without showing them. */
export function useRowReader() {
  const { directoryDb } = useServices();
  return (scope: Scope, request: Shown & { limit: number }) =>
    readRows(directoryDb, scope, { ...request, after: null });
}

export const useCourseCounts = (scope: Scope | null, wellFrom: WellFrom = null) =>
  useCacheRead(
    ['courseCounts', scope, wellFrom],
    scope && ((db) => readCourseCounts(db, scope, wellFrom))
  );

export const useWiderSearches = (search: Search, years: readonly number[]) =>
  useCacheRead(['wider', search, years], (db) => findWiderSearches(db, search, years));

export const useHiddenManagements = (scope: Scope) =>
  useCacheRead(['hidden', scope], (db) => findHiddenManagements(db, scope));

export const useComparison = (candidate: Candidate, seats: readonly Seat[]) =>
  useCacheRead(['comparison', candidate, seats], (db) => readComparison(db, candidate, seats));

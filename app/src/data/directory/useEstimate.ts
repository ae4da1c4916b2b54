import {
  infiniteQueryOptions,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import type { Candidate, RowFilter, Search } from '@mcg/core';

import type { Database } from '~/data/storage/Database';
import { useServices } from '~/data/useServices';

import type { Seat } from './closingRanks';
import { readComparison } from './comparison';
import { readCourseCounts } from './courseCounts';
import { type Match, readEstimate } from './estimate';
import type { WellFrom } from './marks';
import type { Scope } from './matches';
import { cacheQuery } from './useDirectory';
import { findWiderSearches } from './widerSearches';

const FIRST_PAGE_ROWS = 20;
const LATER_PAGE_ROWS = 250;
const rowsAfter = (row: Match | null) => (row ? LATER_PAGE_ROWS : FIRST_PAGE_ROWS);

const estimateOptions = (db: Database, search: Search | undefined, show: RowFilter) =>
  infiniteQueryOptions({
    ...cacheQuery('estimate', search, show),
    queryFn: search
      ? ({ pageParam: after }) => readEstimate(db, search, { show, after, limit: rowsAfter(after) })
      : skipToken,
    initialPageParam: null as Match | null,
    getNextPageParam: ({ rows }, _, after) => rows[rowsAfter(after) - 1],
    structuralSharing: false,
    // A search is quick to run again, and its rows can be many.
    gcTime: 0,
  });

/** A change of `show` keeps the rows until the next ones come, so mount this anew for each search. */
export function useEstimate(search: Search, show: RowFilter) {
  const { directoryDb } = useServices();
  return useInfiniteQuery({
    ...estimateOptions(directoryDb, search, show),
    placeholderData: keepPreviousData,
  });
}

/** Reads a search's first rows while the student is still on the form, so the results open whole. */
export function useEstimateAhead(search: Search | undefined): void {
  const { directoryDb } = useServices();
  useInfiniteQuery({ ...estimateOptions(directoryDb, search, 'all'), notifyOnChangeProps: [] });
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

export function useComparison(candidate: Candidate, seats: readonly Seat[]) {
  const { directoryDb } = useServices();
  return useQuery({
    ...cacheQuery('comparison', candidate, seats),
    queryFn: () => readComparison(directoryDb, candidate, seats),
  });
}

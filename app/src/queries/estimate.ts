import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { Eligibility, Search } from '@mcg/core';

import { readComparison } from '~/cache/comparison';
import { FIRST_PAGE_ROWS, type Match, type MatchFilter, readEstimate } from '~/cache/estimate';
import type { Seat } from '~/cache/seats';
import { findWiderSearches } from '~/cache/widerSearches';
import { useServices } from '~/hooks/services';

import { cacheQuery } from './directory';

const LATER_PAGE_ROWS = 250;
const rowsAfter = (row: Match | null) => (row ? LATER_PAGE_ROWS : FIRST_PAGE_ROWS);

/** A change of `show` keeps the rows until the next ones come, so mount this anew for each search. */
export function useEstimate(search: Search, show: MatchFilter) {
  const { directoryDb } = useServices();
  return useInfiniteQuery({
    ...cacheQuery('estimate', search, show),
    queryFn: ({ pageParam: after }) =>
      readEstimate(directoryDb, search, { show, after, limit: rowsAfter(after) }),
    initialPageParam: null as Match | null,
    getNextPageParam: ({ rows }, _, after) => rows[rowsAfter(after) - 1],
    placeholderData: keepPreviousData,
    structuralSharing: false,
    // A search is quick to run again, and its rows can be many.
    gcTime: 0,
  });
}

export function useWiderSearches(search: Search, years: readonly number[]) {
  const { directoryDb } = useServices();
  return useQuery({
    ...cacheQuery('wider', search, years),
    queryFn: () => findWiderSearches(directoryDb, search, years),
  });
}

export function useComparison(eligibility: Eligibility, seats: readonly Seat[]) {
  const { directoryDb } = useServices();
  return useQuery({
    ...cacheQuery('comparison', eligibility, seats),
    queryFn: () => readComparison(directoryDb, eligibility, seats),
  });
}

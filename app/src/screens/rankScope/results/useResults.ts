import { useEffect, useMemo } from 'react';

import type { ResultsView, Search } from '@mcg/core';

import { searchColleges } from '~/data/directory/collegeSearch';
import type { CachedDirectory } from '~/data/directory/directory';
import { countSteps } from '~/data/directory/marks';
import type { Scope } from '~/data/directory/matches';
import { wellFrom as findWellFrom } from '~/data/directory/trackRecord';
import { useColleges, useDirectoryRefresh } from '~/data/directory/useDirectory';
import { useEstimate } from '~/data/directory/useEstimate';
import { useRankHistory } from '~/data/directory/useTrackRecord';
import { afterPaint } from '~/hooks/afterPaint';

/** The search within the colleges that `text` finds. Null until the colleges have been read. */
function useScope(search: Search, text: string): Scope | null {
  const { data: colleges } = useColleges();
  return useMemo(() => {
    if (text.trim() === '') return search;
    if (!colleges) return null;
    return { ...search, collegeIds: searchColleges(colleges, text).map(({ id }) => id) };
  }, [search, text, colleges]);
}

/** All that the parts of the results screen show of one search. */
export function useResults(search: Search, view: ResultsView, directory: CachedDirectory) {
  const scope = useScope(search, view.college);
  const historyQuery = useRankHistory(search);
  const history = historyQuery.data;
  const wellFrom = useMemo(() => findWellFrom(history, search), [history, search]);
  // The "By course" view lists no seats, so it reuses the query of the "All" view.
  const show = view.show === 'courses' ? 'all' : view.show;
  // Only this filter needs the track record, so the others do not wait for it.
  const shown = show === 'well' ? (history ? { show, wellFrom } : null) : { show };
  const { rows, matches } = useEstimate(scope, directory, shown);
  const failed = [rows, matches, historyQuery].find(({ error }) => error);

  // The cached rows show at once, and are replaced if staff have imported since the last check.
  const refresh = useDirectoryRefresh();
  const isShown = rows.data !== undefined;
  useEffect(() => {
    if (isShown) afterPaint(() => void refresh());
  }, [isShown, refresh]);

  return {
    search,
    view,
    directory,
    scope: scope ?? search,
    history,
    wellFrom,
    rows: useMemo(() => rows.data?.pages.flat() ?? [], [rows.data]),
    counts: useMemo(
      () => matches.data && countSteps(search.rank, matches.data.closingRanks, wellFrom),
      [matches.data, search.rank, wellFrom]
    ),
    matchedCourses: matches.data?.courseCodes,
    /** Until both have been read, the rows and the counts may be of different filters. */
    isRead: [rows, matches].every((query) => query.isSuccess && !query.isPlaceholderData),
    error: failed?.error,
    retry: () => failed?.refetch(),
    readMore: () => {
      if (rows.hasNextPage) void rows.fetchNextPage({ cancelRefetch: false });
    },
  };
}

export type Estimate = ReturnType<typeof useResults>;

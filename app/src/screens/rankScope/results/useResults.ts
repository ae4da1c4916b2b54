import { useEffect, useMemo } from 'react';

import type { ResultsView, Search } from '@mcg/core';

import { searchColleges } from '~/data/directory/collegeSearch';
import type { CachedDirectory } from '~/data/directory/directory';
import { countSteps } from '~/data/directory/marks';
import type { Scope } from '~/data/directory/matches';
import { wellFrom as findWellFrom } from '~/data/directory/trackRecord';
import { useColleges } from '~/data/directory/useColleges';
import { useDirectoryRefresh } from '~/data/directory/useDirectory';
import { useEstimate } from '~/data/directory/useEstimate';
import { useRankHistory } from '~/data/directory/useTrackRecord';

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
  const { data: history, error: historyError, refetch: rereadHistory } = useRankHistory(search);
  const wellFrom = useMemo(() => findWellFrom(history, search), [history, search]);
  const show = view.show === 'courses' ? 'all' : view.show;
  const { data, error, refetch, hasNextPage, fetchNextPage } = useEstimate(
    show === 'well' && !history ? null : scope,
    directory,
    // Only this filter needs the track record, so the others do not wait for it.
    show === 'well' ? { show, wellFrom } : { show }
  );
  const first = data?.pages[0];

  // The cached rows show at once, and are replaced if staff have imported since the last check.
  const refresh = useDirectoryRefresh();
  const isShown = first !== undefined;
  useEffect(() => {
    if (isShown) void refresh();
  }, [isShown, refresh]);

  return {
    search,
    view,
    directory,
    scope: scope ?? search,
    history,
    wellFrom,
    rows: useMemo(() => data?.pages.flatMap((page) => page.rows) ?? [], [data]),
    counts: useMemo(
      () => first && countSteps(search.rank, first.closingRanks, wellFrom),
      [first, search.rank, wellFrom]
    ),
    matchedCourses: first?.courseCodes,
    error: error ?? historyError,
    retry: error ? refetch : rereadHistory,
    readMore: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

export type Estimate = ReturnType<typeof useResults>;

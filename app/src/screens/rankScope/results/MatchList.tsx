import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';

import { LIST_PROPS } from '~/components/list';
import { EmptyState, ErrorState, Skeleton } from '~/components/states';
import { useEntitled } from '~/data/account/useStudent';
import { yearBeside } from '~/data/directory/directory';
import type { Match } from '~/data/directory/estimate';
import { stepOf } from '~/data/directory/marks';
import { useIsPainted } from '~/hooks/afterPaint';

import { candidateParams, seatParam } from '../address';
import { VIEW_LABELS } from '../wording';
import { MatchRow } from './MatchRow';
import { NoMatches } from './NoMatches';
import type { Estimate } from './useResults';
import { useResultsNavigation } from './useResultsNavigation';

/**
 * FlashList shows its rows only after several rounds of drawing and measuring, but its header at
 * once. So the rows of the first screen are part of the header, and the others follow a frame later.
 */
const FIRST_SCREEN_ROWS = 4;

function NoRows({ estimate }: { estimate: Estimate }) {
  const { counts, view, isRead, error } = estimate;
  const { changeView } = useResultsNavigation(estimate);
  if (error) return null;
  if (!isRead || !counts) return <Skeleton />;
  if (counts.matches > 0) {
    return (
      <EmptyState
        icon="filter"
        title={`None of the matches is ${VIEW_LABELS[view.show].toLowerCase()}`}
        action={{ label: 'Show all', onPress: () => changeView({ show: 'all' }) }}
      />
    );
  }
  if (view.college.trim() === '') return <NoMatches estimate={estimate} />;
  return (
    <EmptyState
      icon="search"
      title={`No match at “${view.college.trim()}”`}
      hint="Its seats may have closed before your rank, or lie outside your filters."
      action={{ label: 'Show all colleges', onPress: () => changeView({ college: '' }) }}
    />
  );
}

export function MatchList({ estimate, header }: { estimate: Estimate; header: ReactElement }) {
  const { search, view, directory, rows, wellFrom, error, retry, readMore } = estimate;
  const navigation = useNavigation();
  const canOpen = useEntitled('colleges');
  const list = useRef<FlashListRef<Match>>(null);
  const hasRows = rows.length > 0;
  const painted = useIsPainted(hasRows);
  const laterRows = useMemo(() => (painted ? rows.slice(FIRST_SCREEN_ROWS) : []), [painted, rows]);

  // The filters can be changed from far down the list. The cleanup skips the first drawing.
  useEffect(() => {
    const shown = list.current;
    return () => shown?.scrollToOffset({ offset: 0, animated: false });
  }, [view.show, view.college]);

  // The college shows this search's figures, which may be for another rank than the student's own.
  const open = useCallback(
    ({ collegeId: id, courseCode: course, quota, year }: Match) =>
      navigation.navigate('College', {
        id,
        course,
        quota,
        year: String(year),
        ...candidateParams(search),
      }),
    [navigation, search]
  );

  const drawRow = (match: Match, key?: number) => (
    <MatchRow
      key={key}
      match={match}
      rank={search.rank}
      step={stepOf(search.rank, match.closingRank, wellFrom)}
      otherYear={yearBeside(search.year, directory)}
      onOpen={canOpen ? open : undefined}
    />
  );

  return (
    <FlashList
      {...LIST_PROPS}
      ref={list}
      data={laterRows}
      keyExtractor={seatParam}
      renderItem={({ item }) => drawRow(item)}
      onEndReached={readMore}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <>
          {header}
          {hasRows ? rows.slice(0, FIRST_SCREEN_ROWS).map(drawRow) : <NoRows estimate={estimate} />}
        </>
      }
      ListFooterComponent={error && <ErrorState error={error} onRetry={retry} />}
    />
  );
}

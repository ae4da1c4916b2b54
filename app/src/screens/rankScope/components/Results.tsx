import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { type RowFilter, type Search, formatNumber } from '@mcg/core';

import { IconButton } from '~/components/Button';
import { Notice } from '~/components/Notice';
import { Screen } from '~/components/Screen';
import { EmptyState, ErrorState, Skeleton } from '~/components/states';
import { useEntitled } from '~/data/account/useStudent';
import type { CachedDirectory } from '~/data/directory/directory';
import type { Match } from '~/data/directory/estimate';
import { useEstimate } from '~/data/directory/useEstimate';
import { useSavedSearchChanges } from '~/data/savedSearches';
import type { StackProps } from '~/navigation/types';
import { metrics } from '~/styles/theme';

import { seatKey, toParams } from '../address';
import { useAdoptSearch } from '../useAdoptSearch';
import { useTicks } from '../useTicks';
import { CompareBar } from './CompareBar';
import { MatchRow } from './MatchRow';
import { NameDialog } from './NameDialog';
import { NoMatches } from './NoMatches';
import { ResultsHeader } from './ResultsHeader';

interface ResultsProps {
  search: Search;
  show: RowFilter;
  directory: CachedDirectory;
}

export function Results({ search, show, directory }: ResultsProps) {
  const navigation = useNavigation<StackProps<'Estimate'>['navigation']>();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useEstimate(search, show);
  const rows = useMemo(() => data?.pages.flatMap((page) => page.rows) ?? [], [data]);
  const counts = data?.pages[0]?.counts;
  const ticks = useTicks();
  const { save } = useSavedSearchChanges();
  const [naming, setNaming] = useState(false);
  const [savedAs, setSavedAs] = useState<string | null>(null);
  const adopt = useAdoptSearch();
  const canOpen = useEntitled('colleges');

  const open = useCallback(
    ({ collegeId, courseCode, quota, year }: Match) => {
      adopt(search);
      navigation.navigate('College', {
        id: collegeId,
        course: courseCode,
        quota,
        year: String(year),
      });
    },
    [adopt, navigation, search]
  );

  function emptyList() {
    if (error) return null;
    if (!counts) return <Skeleton />;
    if (counts.matches === 0) {
      return (
        <NoMatches
          search={search}
          years={directory.years}
          onWiden={(wider) => navigation.replaceParams(toParams(wider))}
        />
      );
    }
    return (
      <EmptyState
        icon="filter"
        title={`None of the matches is ${show}`}
        action={{ label: 'Show all', onPress: () => navigation.setParams({ show: undefined }) }}
      />
    );
  }

  return (
    <Screen
      title={`Rank ${formatNumber(search.rank)}`}
      scroll={false}
      headerRight={
        <IconButton label="Save search" icon="bookmark" onPress={() => setNaming(true)} />
      }
      footer={
        ticks.keys.length > 0 && (
          <CompareBar
            ticks={ticks}
            onCompare={() =>
              navigation.navigate('Compare', { ...toParams(search), seats: ticks.keys.join() })
            }
          />
        )
      }
    >
      {savedAs !== null && (
        <Notice
          tone="good"
          text={`Saved as “${savedAs}”`}
          action={{ label: 'OK', onPress: () => setSavedAs(null) }}
        />
      )}
      <FlashList
        data={rows}
        keyExtractor={seatKey}
        renderItem={({ item }) => (
          <MatchRow
            match={item}
            rank={search.rank}
            ticked={ticks.keys.includes(seatKey(item))}
            onTick={ticks.toggle}
            onOpen={canOpen ? open : undefined}
          />
        )}
        onEndReached={() => {
          if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
        }}
        drawDistance={250}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={NO_ANCHOR}
        ListHeaderComponent={
          <ResultsHeader
            search={search}
            directory={directory}
            counts={counts}
            show={show}
            onShow={(filter) =>
              navigation.setParams({ show: filter === 'all' ? undefined : filter })
            }
          />
        }
        ListEmptyComponent={emptyList()}
        ListFooterComponent={error && <ErrorState error={error} onRetry={refetch} />}
        contentContainerStyle={styles.list}
      />
      {naming && (
        <NameDialog
          title="Save search"
          onName={async (name) => {
            await save({ ...search, name });
            setSavedAs(name);
          }}
          onClose={() => setNaming(false)}
        />
      )}
    </Screen>
  );
}

/** Switching between All and Within must not chase a row that both lists hold. */
const NO_ANCHOR = { disabled: true };

const styles = StyleSheet.create({ list: { paddingBottom: metrics.gap } });

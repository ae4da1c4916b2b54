import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@mcg/core';

import { DirectoryBanners } from '~/components/DirectoryBanners';
import { LiveText } from '~/components/LiveText';
import { SearchBox } from '~/components/SearchBox';
import { LIST_PROPS } from '~/components/list';
import { EmptyState, Loading } from '~/components/states';
import type { IndexedCollege } from '~/data/directory/collegeIndex';
import { type CollegeFilters, NO_FILTERS, filterColleges } from '~/data/directory/collegeSearch';
import type { CachedDirectory } from '~/data/directory/directory';
import { useColleges, useDirectorySync } from '~/data/directory/useDirectory';
import { metrics } from '~/styles/theme';

import { CollegeRow } from './CollegeRow';
import { FilterChips } from './FilterChips';

/** A keystroke can redraw every mounted row, so few are kept beyond the screen. */
const DRAW_DISTANCE = 150;

/** FlashList otherwise draws and measures the first screen two rows at a time. */
const FIRST_SCREEN_AT_ONCE = { initialDrawBatchSize: 8 };

const keyOf = ({ id }: IndexedCollege) => id;

export function CollegeList({ directory }: { directory: CachedDirectory }) {
  const { data: colleges, error, refetch } = useColleges();
  const { refresh } = useDirectorySync();
  const [filters, setFilters] = useState(NO_FILTERS);
  const list = useRef<FlashListRef<IndexedCollege>>(null);
  const shown = useMemo(() => filterColleges(colleges ?? [], filters), [colleges, filters]);
  const renderItem = useCallback(
    ({ item }: { item: IndexedCollege }) => (
      <CollegeRow college={item} courseCodes={filters.courseCodes} />
    ),
    [filters.courseCodes]
  );

  function change(changed: Partial<CollegeFilters>) {
    setFilters((current) => ({ ...current, ...changed }));
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  if (error || !colleges) return <Loading error={error} onRetry={refetch} />;
  if (colleges.length === 0) {
    return (
      <>
        <DirectoryBanners />
        <EmptyState
          icon="book-open"
          title="No colleges yet"
          hint="Your institute has not loaded any."
          action={{ label: 'Check again', onPress: () => void refresh() }}
        />
      </>
    );
  }
  return (
    <>
      <SearchBox
        label="Search colleges"
        value={filters.search}
        onChangeText={(search) => change({ search })}
      />
      <FlashList
        {...LIST_PROPS}
        ref={list}
        data={shown}
        renderItem={renderItem}
        keyExtractor={keyOf}
        overrideProps={FIRST_SCREEN_AT_ONCE}
        drawDistance={DRAW_DISTANCE}
        ListHeaderComponent={
          <View style={styles.header}>
            <FilterChips directory={directory} filters={filters} onChange={change} />
            <DirectoryBanners />
            <LiveText size="small" color="quiet">
              {formatCount(shown.length, 'college')}
            </LiveText>
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No colleges match"
            action={{ label: 'Clear filters', onPress: () => change(NO_FILTERS) }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: metrics.gap, paddingBottom: metrics.gap } });

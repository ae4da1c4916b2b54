import { StyleSheet, View } from 'react-native';

import { type Search, formatCount } from '@mcg/core';

import { Button } from '~/components/Button';
import { EmptyState } from '~/components/states';
import { useWiderSearches } from '~/data/directory/useEstimate';
import { metrics } from '~/styles/theme';

import { toParams } from '../address';
import { useEditSearch } from '../useEditSearch';

interface NoMatchesProps {
  search: Search;
  years: readonly number[];
  onWiden: (search: Search) => void;
}

const HINTS = {
  some: 'Loosen one filter to see more.',
  none: 'No seat open to you in these quotas closed this late. Check your rank, category and quotas, and look at your state’s counselling.',
};

export function NoMatches({ search, years, onWiden }: NoMatchesProps) {
  const edit = useEditSearch();
  const { data: wider } = useWiderSearches(search, years);
  return (
    <View style={styles.page}>
      <EmptyState
        icon="search"
        title="No colleges in previous data for this rank and filters"
        hint={wider && HINTS[wider.length > 0 ? 'some' : 'none']}
      />
      {wider?.map(({ label, search: loosened, matches }) => (
        <Button
          key={label}
          label={`${label} (${formatCount(matches, 'match', 'matches')})`}
          variant="secondary"
          onPress={() => onWiden(loosened)}
        />
      ))}
      <Button label="Edit search" variant="plain" onPress={() => edit(toParams(search))} />
    </View>
  );
}

const styles = StyleSheet.create({ page: { gap: metrics.gap } });

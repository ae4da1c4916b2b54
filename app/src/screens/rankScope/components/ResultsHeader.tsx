import { StyleSheet, View } from 'react-native';

import {
  MIN_COMPARE_ROWS,
  type RowFilter,
  type Search,
  formatCount,
  formatNumber,
} from '@mcg/core';

import { IconButton } from '~/components/Button';
import { ChipChoice } from '~/components/Chip';
import { DirectoryBanners } from '~/components/DirectoryBanners';
import { Disclaimer } from '~/components/Disclaimer';
import { Row } from '~/components/Row';
import { Heading, Text } from '~/components/Text';
import type { CachedDirectory } from '~/data/directory/directory';
import type { StepCounts } from '~/data/directory/marks';
import { metrics } from '~/styles/theme';

import { toParams } from '../address';
import { useEditSearch } from '../useEditSearch';
import { TICK_TO_COMPARE, describeCoverage, describeFilters } from '../wording';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'within', label: 'Within' },
  { value: 'near', label: 'Near' },
] as const;

interface ResultsHeaderProps {
  search: Search;
  directory: CachedDirectory;
  counts: Omit<StepCounts, 'well'> | null | undefined;
  show: RowFilter;
  onShow: (show: RowFilter) => void;
}

export function ResultsHeader({ search, directory, counts, show, onShow }: ResultsHeaderProps) {
  const edit = useEditSearch();
  const filters = describeFilters(search, directory.courses);
  return (
    <View style={styles.header}>
      <Disclaimer />
      <DirectoryBanners />
      {counts && (
        <View style={styles.summary}>
          <Heading size="body">
            {`${formatCount(counts.matches, 'match', 'matches')} · ${formatNumber(counts.within)} within · ${formatNumber(counts.near)} near`}
          </Heading>
          {filters !== '' && (
            <Text size="tiny" weight="medium">
              {filters}
            </Text>
          )}
          <Text size="tiny" color="quiet">
            {describeCoverage(search, directory)}
          </Text>
        </View>
      )}
      {counts && counts.matches > 0 && (
        <Row style={styles.controls}>
          <View style={styles.filters}>
            <ChipChoice fill label="Show" options={FILTERS} value={show} onChange={onShow} />
          </View>
          <IconButton label="Edit search" icon="sliders" onPress={() => edit(toParams(search))} />
        </Row>
      )}
      {counts && counts.matches >= MIN_COMPARE_ROWS && (
        <Text size="tiny" color="quiet" style={styles.hint}>
          {TICK_TO_COMPARE}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: metrics.gap, paddingBottom: metrics.gap },
  summary: { gap: 2 },
  controls: { alignItems: 'flex-start' },
  hint: { textAlign: 'right', marginVertical: -2 },
  filters: { flex: 1 },
});

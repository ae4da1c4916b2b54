import { StyleSheet, View } from 'react-native';

import { type SavedSearch, formatNumber } from '@mcg/core';

import { IconButton } from '~/components/Button';
import { Card } from '~/components/Card';
import { Tappable } from '~/components/Tappable';
import { Caption, Hint, Text } from '~/components/Text';
import { formatDate } from '~/components/formatDate';
import { categoryLabel } from '~/data/directory/labels';
import { useDirectory } from '~/data/directory/useDirectory';

import { VIEW_LABELS, describeFilters } from '../wording';

interface SavedSearchCardProps {
  search: SavedSearch;
  onOpen: () => void;
  onRename: () => void;
  onDelete: () => void;
}

export function SavedSearchCard({ search, onOpen, onRename, onDelete }: SavedSearchCardProps) {
  const directory = useDirectory().data ?? { courses: [], states: [] };
  const shown = [
    search.show !== 'all' && VIEW_LABELS[search.show],
    search.college && `“${search.college}”`,
  ];
  return (
    <Card style={styles.card}>
      <Tappable onPress={onOpen} style={styles.words}>
        <Text weight="bold">{search.name}</Text>
        <Text size="small">
          Rank {formatNumber(search.rank)} · {categoryLabel(search)} · {search.year} data
        </Text>
        <Hint>
          {[describeFilters(search, directory) || 'All courses and states', ...shown]
            .filter(Boolean)
            .join(' · ')}
        </Hint>
        <Caption>Saved {formatDate(search.createdAt)}</Caption>
      </Tappable>
      <View style={styles.actions}>
        <IconButton label={`Rename ${search.name}`} icon="edit-2" onPress={onRename} />
        <IconButton label={`Delete ${search.name}`} icon="trash-2" onPress={onDelete} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, gap: 0 },
  words: { flex: 1, padding: 14, paddingRight: 0, gap: 2 },
  actions: { padding: 4, justifyContent: 'space-between' },
});

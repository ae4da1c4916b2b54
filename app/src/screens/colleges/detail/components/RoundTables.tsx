import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { formatNumber, isStrayRound } from '@mcg/core';

import { Box } from '~/components/Box';
import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { Caption, Text } from '~/components/Text';
import type { SeatCutoff } from '~/data/directory/closingRanks';
import { roundLabel } from '~/data/directory/labels';
import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import type { RoundTable } from '../rounds';

const CATEGORY_WIDTH = 70;
const CELL_WIDTH = 62;
const MAX_COLUMNS = 3;
/** The sheet's margins and the card's padding, on a small phone. */
const FRAME_WIDTH = 62;

const EMPTY_CELLS = {
  noAllotment: { sign: '–', name: 'No allotment', key: '– means no allotment.' },
  noData: { sign: '?', name: 'No data', key: '? means that we have no data for that round.' },
};

interface RoundTablesProps {
  table: RoundTable;
  /** The cutoff that counts for the student. None does in a quota that they cannot take. */
  counted: SeatCutoff | null;
}

function Table({ table, counted, rounds }: RoundTablesProps & { rounds: number[] }) {
  const { fontScale } = useAppearance();
  const category = [styles.category, { minWidth: CATEGORY_WIDTH * fontScale }];
  return (
    <Card role="table" aria-label={rounds.map(roundLabel).join(', ')} style={styles.table}>
      <View role="row" style={styles.row}>
        <Caption role="columnheader" style={category}>
          Category
        </Caption>
        {rounds.map((round) => (
          <Caption key={round} role="columnheader" style={styles.cell}>
            {roundLabel(round)}
          </Caption>
        ))}
      </View>
      {table.rows.map(({ category: name, own, cells }) => (
        <Box key={name} role="row" ground={own ? 'accentTint' : undefined} style={styles.row}>
          <View
            accessible
            role="rowheader"
            aria-label={own ? `${name}, yours` : name}
            style={category}
          >
            <Text
              size="small"
              weight={own ? 'bold' : 'regular'}
              color={own ? 'text' : 'quiet'}
              flex="shrink"
            >
              {name}
            </Text>
            {own && <Icon name="check" size={14} color="accent" />}
          </View>
          {rounds.map((round) => {
            const cell = cells[table.rounds.indexOf(round)] ?? 'noData';
            const isCounted = counted?.round === round && counted.category === name;
            const shown = typeof cell === 'number' ? formatNumber(cell) : EMPTY_CELLS[cell].sign;
            // A phone's screen reader knows no tables, so each cell names its column.
            const spoken = typeof cell === 'number' ? shown : EMPTY_CELLS[cell].name;
            return (
              <Text
                key={round}
                role="cell"
                aria-label={`${roundLabel(round)}: ${spoken}`}
                size="small"
                weight={isCounted ? 'bold' : 'regular'}
                color={own ? 'text' : 'quiet'}
                style={[styles.cell, isCounted && styles.counted]}
              >
                {shown}
              </Text>
            );
          })}
        </Box>
      ))}
    </Card>
  );
}

const inGroupsOf = (size: number, rounds: number[]) =>
  rounds.flatMap((_, index) => (index % size === 0 ? [rounds.slice(index, index + size)] : []));

/** Stray rounds, and rounds that do not fit the width, go in a table below: none scrolls sideways. */
export function RoundTables({ table, counted }: RoundTablesProps) {
  const { fontScale } = useAppearance();
  const width = Math.min(useWindowDimensions().width, metrics.maxWidth) - FRAME_WIDTH;
  const room = Math.floor((width / fontScale - CATEGORY_WIDTH) / CELL_WIDTH);
  const fitting = Math.min(Math.max(room, 1), MAX_COLUMNS);
  const regular = table.rounds.filter((round) => !isStrayRound(round));
  const stray = table.rounds.filter(isStrayRound);
  const groups = [...inGroupsOf(fitting, regular), ...inGroupsOf(fitting, stray)];
  const keys = (['noAllotment', 'noData'] as const)
    .filter((empty) => table.rows.some(({ cells }) => cells.includes(empty)))
    .map((empty) => EMPTY_CELLS[empty].key);
  if (counted) keys.push('The underlined rank is the one that counts for you.');
  return (
    <>
      {groups.map((rounds) => (
        <Table key={rounds[0]} table={table} counted={counted} rounds={rounds} />
      ))}
      <Caption>{keys.join(' ')}</Caption>
    </>
  );
}

const styles = StyleSheet.create({
  table: { padding: 6, gap: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: metrics.tagRadius,
  },
  category: { width: '30%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  counted: { textDecorationLine: 'underline' },
});

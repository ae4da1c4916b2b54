import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@mcg/core';

import { Box } from '~/components/Box';
import { MarkTag } from '~/components/MarkTag';
import { Row } from '~/components/Row';
import { Tag } from '~/components/Tag';
import { Caption, Hint, Text } from '~/components/Text';
import { gapLabel, quotaLabel, roundsLabel } from '~/data/directory/labels';
import { useAppearance } from '~/styles/appearance';

import type { CollegePage, QuotaSeat } from '../page';
import { isIncomplete } from '../seatHistory';
import { ACCESS_LABELS, MOVE_LABELS, absenceWords } from '../wording';

const FIGURE_WIDTH = 72;

/** One quota of a course: its mark, then its closing rank in each year. */
export function SeatFigures({ page, seat }: { page: CollegePage; seat: QuotaSeat }) {
  const { fontScale } = useAppearance();
  const { verdict, history, move } = seat;
  const moveLabel = move && MOVE_LABELS[move.kind];
  const accessLabel = ACCESS_LABELS[seat.access];
  return (
    <Box gap={4}>
      <Row wrap gap={6} rowGap={2}>
        <Hint flex="grow">{quotaLabel(seat.quota)}</Hint>
        {accessLabel && <Tag label={accessLabel} />}
        {verdict && (
          <Row wrap gap={6} rowGap={2} style={styles.verdict}>
            <Caption>{gapLabel(verdict.rank, verdict.closingRank)}</Caption>
            <MarkTag mark={verdict.step} brief />
          </Row>
        )}
      </Row>
      <View style={styles.figures}>
        {history.map((entry) => {
          const { year, closing } = entry;
          return (
            <View key={year} style={[styles.figure, { minWidth: FIGURE_WIDTH * fontScale }]}>
              <Caption>
                {closing && closing.category !== 'Open' ? `${year} · ${closing.category}` : year}
              </Caption>
              {closing ? (
                <Text weight={year === page.year ? 'bold' : 'regular'}>
                  {formatNumber(closing.closingRank)}
                </Text>
              ) : (
                <Caption style={styles.absence}>{absenceWords(entry).label}</Caption>
              )}
              {isIncomplete(entry) && (
                <Caption>{`Lacks ${roundsLabel(entry.missingRounds)}`}</Caption>
              )}
            </View>
          );
        })}
        {seat.incomplete && (
          <View style={styles.move}>
            <Tag label="Incomplete" tone="caution" />
          </View>
        )}
        {move && moveLabel && (
          <View style={styles.move}>
            {history.length > 2 && <Caption>{`${move.from} to ${move.to}`}</Caption>}
            <Caption>{moveLabel}</Caption>
          </View>
        )}
      </View>
    </Box>
  );
}

const styles = StyleSheet.create({
  verdict: { maxWidth: '100%', marginLeft: 'auto', justifyContent: 'flex-end' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  figure: { width: '30%' },
  absence: { paddingTop: 4 },
  move: { alignSelf: 'flex-end', alignItems: 'flex-end', marginLeft: 'auto', paddingBottom: 2 },
});

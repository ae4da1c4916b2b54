import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@mcg/core';

import { MarkTag } from '~/components/MarkTag';
import { Tag } from '~/components/Tag';
import { Text } from '~/components/Text';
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
    <View style={styles.seat}>
      <View style={styles.line}>
        <Text size="small" color="quiet" style={styles.quota}>
          {quotaLabel(seat.quota)}
        </Text>
        {accessLabel && <Tag label={accessLabel} />}
        {verdict && (
          <View style={[styles.line, styles.verdict]}>
            <Text size="tiny" color="quiet">
              {gapLabel(verdict.rank, verdict.closingRank)}
            </Text>
            <MarkTag mark={verdict.step} brief />
          </View>
        )}
      </View>
      <View style={styles.figures}>
        {history.map((entry) => {
          const { year, closing } = entry;
          return (
            <View key={year} style={[styles.figure, { minWidth: FIGURE_WIDTH * fontScale }]}>
              <Text size="tiny" color="quiet">
                {closing && closing.category !== 'Open' ? `${year} · ${closing.category}` : year}
              </Text>
              {closing ? (
                <Text weight={year === page.year ? 'bold' : 'regular'}>
                  {formatNumber(closing.closingRank)}
                </Text>
              ) : (
                <Text size="tiny" color="quiet" style={styles.absence}>
                  {absenceWords(entry).label}
                </Text>
              )}
              {isIncomplete(entry) && (
                <Text size="tiny" color="quiet">
                  {`Lacks ${roundsLabel(entry.missingRounds)}`}
                </Text>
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
            {history.length > 2 && (
              <Text size="tiny" color="quiet">{`${move.from} to ${move.to}`}</Text>
            )}
            <Text size="tiny" color="quiet">
              {moveLabel}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  seat: { gap: 4 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
    maxWidth: '100%',
  },
  verdict: { marginLeft: 'auto', justifyContent: 'flex-end' },
  quota: { flexGrow: 1, maxWidth: '100%' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  figure: { width: '30%' },
  absence: { paddingTop: 4 },
  move: { alignSelf: 'flex-end', alignItems: 'flex-end', marginLeft: 'auto', paddingBottom: 2 },
});

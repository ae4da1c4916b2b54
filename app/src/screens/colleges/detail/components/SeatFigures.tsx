import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@mcg/core';

import { MarkTag } from '~/components/MarkTag';
import { Tag } from '~/components/Tag';
import { Text } from '~/components/Text';
import { gapLabel, quotaLabel } from '~/data/directory/labels';
import { useAppearance } from '~/styles/appearance';

import type { CollegePage, QuotaSeat } from '../page';
import type { Trend } from '../seatHistory';
import { ABSENCE_LABELS, ACCESS_LABELS } from '../wording';

const FIGURE_WIDTH = 72;

/** A word and no arrow: a seat gets harder as its number falls, so either direction misleads. */
function trendLabel({ change }: Trend): string {
  if (change === null) return 'Not comparable';
  if (change === 0) return 'Same';
  return change < 0 ? 'Harder' : 'Easier';
}

/** One quota of a course: its mark, then its closing rank in each year. */
export function SeatFigures({ page, seat }: { page: CollegePage; seat: QuotaSeat }) {
  const { fontScale } = useAppearance();
  const { verdict, history, trend } = seat;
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
            <MarkTag mark={verdict.mark} brief />
          </View>
        )}
      </View>
      <View style={styles.figures}>
        {history.map(({ year, closing, absence }) => (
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
                {ABSENCE_LABELS[absence]}
              </Text>
            )}
          </View>
        ))}
        {trend && (
          <Text size={trend.change === null ? 'tiny' : 'small'} color="quiet" style={styles.trend}>
            {trendLabel(trend)}
          </Text>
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
  trend: { alignSelf: 'flex-end', marginLeft: 'auto', paddingBottom: 1 },
});

import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@mcg/core';

import type { CollegePage, QuotaSeat } from '~/college/page';
import type { Trend } from '~/college/seatHistory';
import { ABSENCE_LABELS, ACCESS_LABELS } from '~/college/wording';
import { Icon } from '~/components/Icon';
import { MarkTag } from '~/components/MarkTag';
import { Tag } from '~/components/Tag';
import { Text } from '~/components/Text';
import { useAppearance } from '~/styles/appearance';
import { gapLabel, quotaLabel } from '~/text/seats';

const FIGURE_WIDTH = 72;

/** The arrow points as the chart does: up is harder. */
function trendLook({ change }: Trend) {
  if (change === null) return { icon: null, label: 'Not comparable' } as const;
  if (change === 0) return { icon: 'arrow-right', label: 'Same' } as const;
  return change < 0
    ? ({ icon: 'trending-up', label: 'Harder' } as const)
    : ({ icon: 'trending-down', label: 'Easier' } as const);
}

/** One quota of a course: its mark, then its closing rank in each year. */
export function SeatFigures({ page, seat }: { page: CollegePage; seat: QuotaSeat }) {
  const { fontScale } = useAppearance();
  const { verdict, history } = seat;
  const accessLabel = ACCESS_LABELS[seat.access];
  const trend = seat.trend && trendLook(seat.trend);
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
          <View style={styles.trend}>
            {trend.icon && <Icon name={trend.icon} size={14} color="quiet" />}
            <Text size={trend.icon ? 'small' : 'tiny'} color="quiet">
              {trend.label}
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
  trend: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    marginLeft: 'auto',
    gap: 4,
    paddingBottom: 1,
  },
});

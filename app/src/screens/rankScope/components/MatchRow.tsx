import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@mcg/core';

import { MarkTag } from '~/components/MarkTag';
import { Tick } from '~/components/Option';
import { Tappable } from '~/components/Tappable';
import { Text } from '~/components/Text';
import type { Match } from '~/data/directory/estimate';
import { courseLabel, placeLabel, quotaLabel, roundLabel } from '~/data/directory/labels';
import { markOf } from '~/data/directory/marks';
import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

interface MatchRowProps {
  match: Match;
  rank: number;
  ticked: boolean;
  onTick: (match: Match) => void;
  /** Left out for a student who may not open a college. */
  onOpen?: (match: Match) => void;
}

export const MatchRow = memo(function MatchRow(props: MatchRowProps) {
  const { match, rank, ticked, onTick, onOpen } = props;
  const { college, course, year, quota, category, round, closingRank } = match;
  const { colors } = useAppearance();
  const card = [
    styles.card,
    { backgroundColor: colors.card, borderColor: ticked ? colors.primary : colors.card },
  ];
  const facts = (
    <>
      <Text weight="medium" style={styles.besideTick}>
        {college.name}
      </Text>
      <Text size="tiny" color="quiet" style={styles.besideTick}>
        {placeLabel(college)}
      </Text>
      <Text size="small" weight="medium" style={styles.course}>
        {courseLabel(course)}
      </Text>
      <Text size="tiny" color="quiet">
        {`${quotaLabel(quota)} · ${category} · ${roundLabel(round)}`}
      </Text>
      <View style={styles.verdict}>
        <Text size="tiny" color="quiet" style={styles.closing}>
          <Text size="large" weight="bold">
            {formatNumber(closingRank)}
          </Text>
          {` closing rank, ${year}`}
        </Text>
        <MarkTag mark={markOf(rank, closingRank)} />
      </View>
    </>
  );
  return (
    <View testID="match" style={styles.row}>
      {onOpen ? (
        <Tappable onPress={() => onOpen(match)} style={card}>
          {facts}
        </Tappable>
      ) : (
        <View style={card}>{facts}</View>
      )}
      <Tappable
        role="checkbox"
        aria-label={`Compare ${college.name}, ${courseLabel(course)}, ${quota}`}
        aria-checked={ticked}
        onPress={() => onTick(match)}
        style={styles.tick}
      >
        <Tick role="checkbox" checked={ticked} />
      </Tappable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: metrics.gap },
  card: {
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: metrics.border,
    borderRadius: metrics.cardRadius,
  },
  besideTick: { marginRight: 30 },
  course: { marginTop: 6 },
  verdict: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: metrics.gap,
    rowGap: 2,
    marginTop: 6,
  },
  closing: { lineHeight: undefined, maxWidth: '100%' },
  tick: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

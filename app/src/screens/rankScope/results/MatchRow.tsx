import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { formatNumber } from '@mcg/core';

import { Box } from '~/components/Box';
import { MarkTag } from '~/components/MarkTag';
import { Tick } from '~/components/Option';
import { Tappable } from '~/components/Tappable';
import { Caption, Text } from '~/components/Text';
import { TwinNote } from '~/components/TwinNote';
import { RowChoiceControl } from '~/components/choices/ChoiceButton';
import { useAppSelector } from '~/data/account/useStudent';
import { namedSeat } from '~/data/choices/edits';
import type { Match } from '~/data/directory/estimate';
import {
  courseLabel,
  gapLabel,
  placeAfterName,
  quotaAfterCourse,
  roundLabel,
} from '~/data/directory/labels';
import type { Step } from '~/data/directory/marks';
import { seatTicked } from '~/redux/ticksSlice';
import { metrics } from '~/styles/theme';

import { seatParam } from '../address';

const CONTROLS_WIDTH = 60;

interface MatchRowProps {
  match: Match;
  rank: number;
  step: Step;
  otherYear: number | undefined;
  /** Left out for a student who may not open a college. */
  onOpen?: (match: Match) => void;
}

/** `All India · Open · Round 2`. */
const seatLine = ({ course, quota, category, round }: Match): string =>
  [...quotaAfterCourse(quota, course.degree), category, roundLabel(round)].join(' · ');

/** These fill one wrapping row, which draws faster than a view for each line. */
function Facts({ match, rank, step, otherYear }: MatchRowProps) {
  const { college, course, year, closingRank, otherClosingRank } = match;
  const place = placeAfterName(college);
  const other = otherClosingRank === null ? 'none' : formatNumber(otherClosingRank);
  return (
    <>
      <Text size="small" weight="bold" style={styles.wholeLine}>
        {college.name}
      </Text>
      {place !== '' && <Caption style={styles.wholeLine}>{place}</Caption>}
      <TwinNote collegeId={match.collegeId} style={styles.wholeLine} />
      <Text size="small" style={styles.words}>
        {courseLabel(course)}
      </Text>
      <Text size="tiny" color="quiet" style={styles.words}>
        {seatLine(match)}
      </Text>
      <Text size="tiny" color="quiet" style={styles.wholeLine}>
        <Text weight="bold">{formatNumber(closingRank)}</Text>
        {` closing rank, ${year}${otherYear ? ` · ${other} in ${otherYear}` : ''}`}
      </Text>
      <MarkTag mark={step} />
      <Text size="tiny" style={styles.words}>
        {gapLabel(rank, closingRank)}
      </Text>
    </>
  );
}

export const MatchRow = memo(function MatchRow(props: MatchRowProps) {
  const { match, onOpen } = props;
  const dispatch = useDispatch();
  // A tick belongs to its seat, since the list reuses its rows.
  const key = seatParam(match);
  const ticked = useAppSelector(({ ticks }) => ticks.keys.includes(key));
  return (
    <Box testID="match" ground="card" edge={ticked ? 'primary' : 'card'} style={styles.card}>
      {onOpen ? (
        <Tappable onPress={() => onOpen(match)} style={styles.facts}>
          <Facts {...props} />
        </Tappable>
      ) : (
        <View style={styles.facts}>
          <Facts {...props} />
        </View>
      )}
      <Tappable
        role="checkbox"
        aria-label={`Compare ${match.college.name}, ${courseLabel(match.course)}, ${match.quota}`}
        aria-checked={ticked}
        onPress={() => dispatch(seatTicked(key))}
        style={[styles.control, styles.compare]}
      >
        <Tick role="checkbox" checked={ticked} />
        <Text size="tiny" color="quiet" maxScale={1}>
          Compare
        </Text>
      </Tappable>
      <RowChoiceControl seat={namedSeat(match)} style={[styles.control, styles.add]} />
    </Box>
  );
});

const styles = StyleSheet.create({
  card: {
    marginBottom: metrics.gap,
    borderWidth: metrics.border,
    borderRadius: metrics.cardRadius,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
    minHeight: 2 * metrics.target,
    marginRight: CONTROLS_WIDTH,
    paddingLeft: 10,
    paddingVertical: metrics.gap,
  },
  words: { maxWidth: '100%' },
  wholeLine: { width: '100%' },
  control: { position: 'absolute', right: 0, width: CONTROLS_WIDTH, alignItems: 'center' },
  compare: { top: 0, gap: 2, paddingTop: metrics.gap },
  add: { bottom: 0 },
});

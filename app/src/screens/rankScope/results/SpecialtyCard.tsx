import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@mcg/core';

import { Box } from '~/components/Box';
import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { Tappable } from '~/components/Tappable';
import { Caption, Heading, Text } from '~/components/Text';
import type { CourseCounts } from '~/data/directory/courseCounts';
import { courseLabel, gapLabel } from '~/data/directory/labels';
import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import { describeRounds, missingCourseRounds } from '../wording';
import type { CourseLine, SpecialtyLines } from './byCourse';
import type { Estimate } from './useResults';
import { useResultsNavigation } from './useResultsNavigation';

const DEGREE_WIDTH = 96;

const countsLine = ({ within, near }: CourseCounts) =>
  `${formatNumber(within)} within · ${formatNumber(near)} near`;

function paidLine({ matches, paid }: CourseCounts): string | null {
  if (paid.matches === 0) return null;
  if (paid.matches === matches) return 'Paid seats only';
  return `Of these, paid: ${formatNumber(paid.within)} within · ${formatNumber(paid.near)} near`;
}

const Note = ({ children }: { children: ReactNode }) =>
  children ? <Caption>{children}</Caption> : null;

function Figures({ counts, rank }: { counts: CourseCounts | undefined; rank: number }) {
  if (!counts) return <Note>No seat in your categories and filters</Note>;
  if (counts.matches === 0) {
    const { lastClosingRank } = counts;
    return (
      <Note>{`Closed at ${formatNumber(lastClosingRank)} · ${gapLabel(rank, lastClosingRank)}`}</Note>
    );
  }
  return (
    <>
      <Text size="small" weight="medium">
        {countsLine(counts)}
      </Text>
      {counts.well > 0 && (
        <Text size="tiny" weight="medium" color="good">
          {`${formatNumber(counts.well)} well within`}
        </Text>
      )}
      <Note>{paidLine(counts)}</Note>
    </>
  );
}

interface LineProps extends CourseLine {
  specialty: string;
  estimate: Estimate;
  onOpen: () => void;
}

function Line({ course, counts, specialty, estimate: { search, directory }, onOpen }: LineProps) {
  const { fontScale } = useAppearance();
  const missing = missingCourseRounds(directory, search.year, course.code);
  const words = (
    <View style={styles.words}>
      <Text
        size="small"
        weight="medium"
        color={counts?.matches ? 'text' : 'quiet'}
        style={[styles.degree, { width: DEGREE_WIDTH * fontScale }]}
      >
        {course.name === specialty ? course.degree : courseLabel(course)}
      </Text>
      <View style={[styles.figures, { flexBasis: DEGREE_WIDTH * fontScale }]}>
        <Figures counts={counts} rank={search.rank} />
        <Note>{missing.length > 0 && `${describeRounds(missing)} not on record`}</Note>
      </View>
    </View>
  );
  if (!counts?.matches)
    return (
      <Box edge="border" style={styles.line}>
        {words}
      </Box>
    );
  return (
    <Tappable onPress={onOpen} edge="border" style={styles.line}>
      {words}
      <Icon name="chevron-right" size={18} color="quiet" />
    </Tappable>
  );
}

/** One specialty, with a line for each degree that leads to its rows. */
export function SpecialtyCard({ card, estimate }: { card: SpecialtyLines; estimate: Estimate }) {
  const { specialty, lines, instead } = card;
  const { openCourse } = useResultsNavigation(estimate);
  const { managements } = estimate.search;
  const draw = (some: CourseLine[], within: typeof managements) =>
    some.map((line) => (
      <Line
        key={line.course.code}
        {...line}
        specialty={specialty.name}
        estimate={estimate}
        onOpen={() => openCourse(line.course.code, within)}
      />
    ));
  return (
    <Card role="group" aria-label={specialty.name} style={styles.card}>
      <Heading aria-level={3} size="body" style={styles.heading}>
        {specialty.name}
      </Heading>
      {draw(lines, managements)}
      {instead.length > 0 && (
        <Text size="tiny" weight="bold" color="accent" style={styles.heading}>
          {managements.length > 0
            ? 'In reach with any degree and management'
            : 'In reach in another degree'}
        </Text>
      )}
      {draw(instead, [])}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, gap: 0, marginBottom: metrics.gap },
  heading: { paddingVertical: metrics.gap },
  line: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6, borderTopWidth: 1 },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: metrics.gap },
  degree: { maxWidth: '100%' },
  figures: { flexGrow: 1, justifyContent: 'center', maxWidth: '100%' },
});

import { StyleSheet } from 'react-native';

import { formatNumber } from '@mcg/core';

import { Box } from '~/components/Box';
import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { MarkTag } from '~/components/MarkTag';
import { Notice } from '~/components/Notice';
import { Row } from '~/components/Row';
import { Tappable } from '~/components/Tappable';
import { Caption, Text } from '~/components/Text';
import { TwinNote } from '~/components/TwinNote';
import { placeLabel } from '~/data/directory/labels';
import type { Step } from '~/data/directory/marks';
import type { Placing } from '~/data/directory/placing';
import { usePlacing } from '~/data/directory/useCollege';
import { metrics } from '~/styles/theme';

import type { ShownSeat } from '../page';
import { useCollegeNavigation } from '../useCollegeNavigation';
import { ordinal, peersLabel, placingHeadline } from '../wording';
import { Section } from './Section';

function Entry({ college, step }: { college: Placing['around'][number]; step: Step | null }) {
  return (
    <Box fill>
      <Text size="small" weight="medium">
        {college.name}
      </Text>
      <Caption>{placeLabel(college)}</Caption>
      <TwinNote collegeId={college.id} />
      <Row wrap style={styles.figures}>
        <Text size="small" flex="grow">
          {ordinal(college.place)} · closed at {formatNumber(college.closingRank)}
        </Text>
        {step && <MarkTag mark={step} brief />}
      </Row>
    </Box>
  );
}

/** The college's place among all with this course and quota, between those that closed nearest. */
export function Neighbours({ page, course, seat: { quota, rank }, entry }: ShownSeat) {
  const { open } = useCollegeNavigation();
  const { year } = entry;
  const seat = { collegeId: page.college.id, courseCode: course.code, quota, year };
  const { data: placing, error, refetch } = usePlacing(seat, page.candidate);
  const peers = peersLabel(quota, entry);

  if (error) {
    const retry = { label: 'Try again', onPress: () => void refetch() };
    return <Notice tone="accent" text={error.message} action={retry} />;
  }
  if (!placing) return null;
  if (placing.total === 1) {
    return <Notice tone="quiet" text={`No other college had ${peers}.`} />;
  }

  const stepAt = (closingRank: number) =>
    rank === null ? null : page.stepOf(rank, closingRank, year);

  return (
    <Section
      title={placingHeadline(placing)}
      caption={`Among the colleges with ${peers}, hardest first`}
    >
      <Card style={styles.card}>
        {placing.around.map((college) =>
          college.id === seat.collegeId ? (
            <Box key={college.id} ground="accentTint" style={[styles.row, styles.own]}>
              <Entry college={college} step={stepAt(college.closingRank)} />
            </Box>
          ) : (
            <Tappable
              key={college.id}
              role="link"
              onPress={() =>
                open({ id: college.id, course: course.code, quota, year: String(year) })
              }
              style={styles.row}
            >
              <Entry college={college} step={stepAt(college.closingRank)} />
              <Icon name="chevron-right" size={18} color="quiet" />
            </Tappable>
          )
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: metrics.gap },
  own: { paddingRight: 30, borderRadius: metrics.tagRadius },
  figures: { paddingTop: 2, rowGap: 2 },
});

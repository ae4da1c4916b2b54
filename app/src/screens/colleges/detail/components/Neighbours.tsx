import { StyleSheet, View } from 'react-native';

import { type Seat, formatNumber } from '@mcg/core';

import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { MarkTag } from '~/components/MarkTag';
import { Notice } from '~/components/Notice';
import { Row } from '~/components/Row';
import { Tappable } from '~/components/Tappable';
import { Text } from '~/components/Text';
import { TwinNote } from '~/components/TwinNote';
import { placeLabel } from '~/data/directory/labels';
import type { Step } from '~/data/directory/marks';
import type { Placing } from '~/data/directory/placing';
import { usePlacing } from '~/data/directory/useColleges';
import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import type { CollegePage } from '../page';
import { useOpenCollege } from '../useOpenCollege';
import { ordinal, placingHeadline } from '../wording';
import { Section } from './Section';

function Entry({ college, step }: { college: Placing['around'][number]; step: Step | null }) {
  return (
    <View style={styles.words}>
      <Text size="small" weight="medium">
        {college.name}
      </Text>
      <Text size="tiny" color="quiet">
        {placeLabel(college)}
      </Text>
      <TwinNote collegeId={college.id} />
      <Row wrap style={styles.figures}>
        <Text size="small" style={styles.figure}>
          {ordinal(college.place)} · closed at {formatNumber(college.closingRank)}
        </Text>
        {step && <MarkTag mark={step} brief />}
      </Row>
    </View>
  );
}

interface NeighboursProps {
  seat: Seat & { year: number };
  /** What the colleges have in common, in words. */
  peers: string;
  page: CollegePage;
  rank: number | null;
}

/** The college's place among all with this course and quota, between those that closed nearest. */
export function Neighbours({ seat, peers, page, rank }: NeighboursProps) {
  const { colors } = useAppearance();
  const open = useOpenCollege();
  const { data: placing, error, refetch } = usePlacing(seat, page.candidate);
  const { collegeId, courseCode, quota, year } = seat;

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
          college.id === collegeId ? (
            <View
              key={college.id}
              style={[styles.row, styles.own, { backgroundColor: colors.accentTint }]}
            >
              <Entry college={college} step={stepAt(college.closingRank)} />
            </View>
          ) : (
            <Tappable
              key={college.id}
              role="link"
              onPress={() =>
                open({ id: college.id, course: courseCode, quota, year: String(year) })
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
  words: { flex: 1 },
  figures: { paddingTop: 2, rowGap: 2 },
  figure: { flexGrow: 1, maxWidth: '100%' },
});

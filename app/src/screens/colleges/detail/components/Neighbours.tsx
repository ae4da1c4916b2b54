import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { type Candidate, formatNumber } from '@mcg/core';

import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { MarkTag } from '~/components/MarkTag';
import { Notice } from '~/components/Notice';
import { Row } from '~/components/Row';
import { Tappable } from '~/components/Tappable';
import { Text } from '~/components/Text';
import type { Seat } from '~/data/directory/closingRanks';
import { placeLabel } from '~/data/directory/labels';
import { markOf } from '~/data/directory/marks';
import type { Placing } from '~/data/directory/placing';
import { usePlacing } from '~/data/directory/useColleges';
import type { StackParams } from '~/navigation/types';
import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import { ordinal, placingHeadline } from '../wording';
import { Section } from './Section';

function Entry({ college, rank }: { college: Placing['around'][number]; rank: number | null }) {
  return (
    <View style={styles.words}>
      <Text size="small" weight="medium">
        {college.name}
      </Text>
      <Text size="tiny" color="quiet">
        {placeLabel(college)}
      </Text>
      <Row wrap style={styles.figures}>
        <Text size="small" style={styles.figure}>
          {ordinal(college.place)} · closed at {formatNumber(college.closingRank)}
        </Text>
        {rank !== null && <MarkTag mark={markOf(rank, college.closingRank)} brief />}
      </Row>
    </View>
  );
}

interface NeighboursProps {
  seat: Seat & { year: number };
  candidate: Candidate;
  rank: number | null;
}

/** The college's place among all with this course and quota, between those that closed nearest. */
export function Neighbours({ seat, candidate, rank }: NeighboursProps) {
  const { colors } = useAppearance();
  const navigation = useNavigation();
  const { data: placing, error, refetch } = usePlacing(seat, candidate);
  const { collegeId, courseCode, quota, year } = seat;

  if (error) {
    const retry = { label: 'Try again', onPress: () => void refetch() };
    return <Notice tone="accent" text={error.message} action={retry} />;
  }
  if (!placing) return null;
  if (placing.total === 1) {
    const alone = `No other college had this course on the ${quota} quota in your categories in ${year}.`;
    return <Notice tone="quiet" text={alone} />;
  }

  function open(id: string) {
    const params: StackParams['College'] = { id, course: courseCode, quota, year: String(year) };
    navigation.dispatch(StackActions.push('College', params));
  }

  return (
    <Section
      title={placingHeadline(placing)}
      caption={`Among the colleges with this course on the ${quota} quota in your categories in ${year}, hardest first`}
    >
      <Card style={styles.card}>
        {placing.around.map((college) =>
          college.id === collegeId ? (
            <View
              key={college.id}
              style={[styles.row, styles.own, { backgroundColor: colors.accentTint }]}
            >
              <Entry college={college} rank={rank} />
            </View>
          ) : (
            <Tappable
              key={college.id}
              role="link"
              onPress={() => open(college.id)}
              style={styles.row}
            >
              <Entry college={college} rank={rank} />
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

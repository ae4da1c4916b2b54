import { StyleSheet, View } from 'react-native';

import { Card } from '~/components/Card';
import { Row } from '~/components/Row';
import { Text } from '~/components/Text';
import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import { type Fit, LEADER_COUNT, MAX_SCORE } from '../presentation';
import { SeatsLink } from './SeatsLink';

function ScoreBar({ fit: { rank, specialty, score } }: { fit: Fit }) {
  const { colors } = useAppearance();
  const leading = rank <= LEADER_COUNT;
  const backgroundColor = leading ? colors.primary : colors.outline;
  return (
    <View>
      <Text size="small" weight={leading ? 'bold' : 'medium'} maxScale={1.7}>
        {specialty}
      </Text>
      <Row>
        <View style={[styles.track, { backgroundColor: colors.border }]}>
          <View style={[styles.bar, { flex: score, backgroundColor }]} />
          <View style={{ flex: MAX_SCORE - score }} />
        </View>
        <Text size="tiny" weight={leading ? 'bold' : 'medium'}>
          {score}
        </Text>
      </Row>
    </View>
  );
}

export function Rankings({ fits }: { fits: readonly Fit[] }) {
  const { fontScale } = useAppearance();
  return (
    <Card role="list" aria-label="Specialty rankings" style={styles.list}>
      {fits.map((fit) => (
        <Row
          key={fit.rank}
          role="listitem"
          aria-label={`Rank ${fit.rank}, ${fit.specialty}, score ${fit.score}`}
          style={styles.item}
        >
          <Text size="small" color="quiet" style={{ minWidth: 18 * fontScale }}>
            {fit.rank}
          </Text>
          <View style={styles.fill}>
            <SeatsLink fit={fit} name={`${fit.specialty}, score ${fit.score}`}>
              <ScoreBar fit={fit} />
            </SeatsLink>
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
  item: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  track: { flex: 1, flexDirection: 'row', height: 6, borderRadius: metrics.pillRadius },
  bar: { borderRadius: metrics.pillRadius },
});

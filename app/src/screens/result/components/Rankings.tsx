import { StyleSheet, View } from 'react-native';

import { Box } from '~/components/Box';
import { Card } from '~/components/Card';
import { Row } from '~/components/Row';
import { Hint, Text } from '~/components/Text';
import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import { type Fit, LEADER_COUNT, MAX_SCORE } from '../presentation';
import { SeatsLink } from './SeatsLink';

function ScoreBar({ fit: { rank, specialty, score } }: { fit: Fit }) {
  const leading = rank <= LEADER_COUNT;
  return (
    <View>
      <Text size="small" weight={leading ? 'bold' : 'medium'} maxScale={1.7}>
        {specialty}
      </Text>
      <Row>
        <Box fill ground="border" style={styles.track}>
          <Box ground={leading ? 'primary' : 'outline'} style={[styles.bar, { flex: score }]} />
          <View style={{ flex: MAX_SCORE - score }} />
        </Box>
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
    <Card role="list" aria-label="Specialty rankings" gap={14}>
      {fits.map((fit) => (
        <Row
          key={fit.rank}
          role="listitem"
          aria-label={`Rank ${fit.rank}, ${fit.specialty}, score ${fit.score}`}
          style={styles.item}
        >
          <Hint style={{ minWidth: 18 * fontScale }}>{fit.rank}</Hint>
          <Box fill>
            <SeatsLink fit={fit} name={`${fit.specialty}, score ${fit.score}`}>
              <ScoreBar fit={fit} />
            </SeatsLink>
          </Box>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  track: { flexDirection: 'row', height: 6, borderRadius: metrics.pillRadius },
  bar: { borderRadius: metrics.pillRadius },
});

import { StyleSheet, View } from 'react-native';

import type { Result } from '@mcg/core';

import { Card } from '~/components/Card';
import { Row } from '~/components/Row';
import { Text } from '~/components/Text';
import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import { MAX_SCORE } from '../presentation';

interface RankingsProps {
  ranks: Result['specialtyRanks'];
  /** How many of the first stand out. */
  leaderCount: number;
}

export function Rankings({ ranks, leaderCount }: RankingsProps) {
  const { colors, fontScale } = useAppearance();
  return (
    <Card role="list" aria-label="Specialty rankings" style={styles.list}>
      {ranks.map(({ rank, specialty, score }) => {
        const leading = rank <= leaderCount;
        return (
          <View
            key={rank}
            accessible
            role="listitem"
            aria-label={`Rank ${rank}, ${specialty}, score ${score}`}
            style={styles.item}
          >
            <Row style={styles.words}>
              <Text size="small" color="quiet" style={{ minWidth: 18 * fontScale }}>
                {rank}
              </Text>
              <Text size="small" weight={leading ? 'bold' : 'regular'} style={styles.name}>
                {specialty}
              </Text>
              <Text size="small" weight={leading ? 'bold' : 'medium'}>
                {score}
              </Text>
            </Row>
            <View style={[styles.track, { backgroundColor: colors.border }]}>
              <View
                style={[
                  styles.bar,
                  { flex: score, backgroundColor: leading ? colors.primary : colors.outline },
                ]}
              />
              <View style={{ flex: MAX_SCORE - score }} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
  item: { gap: 5 },
  words: { alignItems: 'flex-start' },
  name: { flex: 1 },
  track: { flexDirection: 'row', height: 6, borderRadius: metrics.pillRadius },
  bar: { borderRadius: metrics.pillRadius },
});

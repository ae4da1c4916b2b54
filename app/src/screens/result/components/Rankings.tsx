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
  const digits = { minWidth: 18 * fontScale };
  return (
    <Card role="list" aria-label="Specialty rankings">
      {ranks.map(({ rank, specialty, score }) => {
        const leading = rank <= leaderCount;
        return (
          <Row
            key={rank}
            accessible
            role="listitem"
            aria-label={`Rank ${rank}, ${specialty}, score ${score}`}
            style={styles.item}
          >
            <Text size="small" color="quiet" style={digits}>
              {rank}
            </Text>
            <View style={styles.fill}>
              <Text size="small" weight={leading ? 'bold' : 'regular'}>
                {specialty}
              </Text>
              <Row>
                <View style={[styles.track, { backgroundColor: colors.border }]}>
                  <View
                    style={[
                      styles.bar,
                      { flex: score, backgroundColor: leading ? colors.primary : colors.outline },
                    ]}
                  />
                  <View style={{ flex: MAX_SCORE - score }} />
                </View>
                <Text
                  size="small"
                  weight={leading ? 'bold' : 'medium'}
                  style={[digits, styles.score]}
                >
                  {score}
                </Text>
              </Row>
            </View>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  score: { textAlign: 'right' },
  track: { flex: 1, flexDirection: 'row', height: 6, borderRadius: metrics.pillRadius },
  bar: { borderRadius: metrics.pillRadius },
});

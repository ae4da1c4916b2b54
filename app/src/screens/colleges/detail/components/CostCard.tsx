import { StyleSheet, View } from 'react-native';

import type { Cost } from '@mcg/core';

import { Card } from '~/components/Card';
import { CostFigures } from '~/components/CostFigures';
import { Caption, Hint } from '~/components/Text';
import { COST_TOPICS, costLine } from '~/data/directory/costLines';
import type { CostScope } from '~/data/directory/costs';
import { useAppearance } from '~/styles/appearance';

const TOPIC_WIDTH = 60;
const FIGURES_WIDTH = 150;

export function CostCard({ costs, scope }: { costs: readonly Cost[]; scope: CostScope }) {
  const { fontScale } = useAppearance();
  const lines = COST_TOPICS.map((topic) => costLine(costs, scope, topic));
  const known = lines.filter(({ figures }) => figures.length > 0);
  const [dates, ...otherDates] = new Set(known.map((line) => line.dates.join(' and ')));
  const sharedDate = otherDates.length === 0 && dates ? `, ${dates}` : '';
  return (
    <Card>
      {lines.map((line) => (
        <View key={line.topic} accessible style={styles.line}>
          <Hint style={{ width: TOPIC_WIDTH * fontScale }}>{line.topic}</Hint>
          <View style={[styles.figures, { flexBasis: FIGURES_WIDTH * fontScale }]}>
            <CostFigures line={line} dated={!sharedDate} />
          </View>
        </View>
      ))}
      <Caption>
        {known.length > 0
          ? `As declared by the college${sharedDate}. Ask it to confirm.`
          : 'Ask the college before you choose.'}
      </Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  figures: { flexGrow: 1, flexShrink: 1 },
});

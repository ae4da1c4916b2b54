import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import type { Preference } from '@mcg/core';

import { Card } from '~/components/Card';
import { Row } from '~/components/Row';
import { Caption, Text } from '~/components/Text';
import { useAppearance } from '~/styles/appearance';

import { describePreference, placeOnScale } from '../presentation';

const HEIGHT = 24;
const MIDDLE = { y1: HEIGHT / 2, y2: HEIGHT / 2 };
const NEUTRAL = placeOnScale(3);

function Mark({ mean }: { mean: number }) {
  const { colors } = useAppearance();
  const color = mean > 3 ? colors.accent : colors.outline;
  return (
    <Svg width="100%" height={HEIGHT}>
      <Line x1={placeOnScale(1)} x2={placeOnScale(5)} {...MIDDLE} stroke={colors.border} />
      <Line x1={NEUTRAL} x2={NEUTRAL} y1={0} y2={HEIGHT} stroke={colors.outline} />
      <Line x1={NEUTRAL} x2={placeOnScale(mean)} {...MIDDLE} stroke={color} strokeWidth={4} />
      <Circle cx={placeOnScale(mean)} cy={HEIGHT / 2} r={5} fill={color} />
    </Svg>
  );
}

/** Each preference as a bar from the neutral answer, to the right for more and the left for less. */
export function PreferenceChart({ preferences }: { preferences: readonly Preference[] }) {
  const summary = `Chart of your preferences. ${preferences.map(describePreference).join('. ')}.`;
  return (
    <Card accessible role="img" aria-label={summary} gap={0}>
      <Row style={[styles.scale, styles.ends]}>
        {['Less', 'More'].map((end) => (
          <Caption key={end} maxScale={1.5}>
            {end}
          </Caption>
        ))}
      </Row>
      {preferences.map(({ label, mean }) => (
        <Row key={label}>
          <Text size="small" maxScale={1.5} style={styles.label}>
            {label}
          </Text>
          <View style={styles.scale}>
            {mean === null ? (
              <Caption centered maxScale={1.5}>
                Not answered
              </Caption>
            ) : (
              <Mark mean={mean} />
            )}
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  ends: { alignSelf: 'flex-end', justifyContent: 'space-between' },
  label: { flex: 1, paddingVertical: 2 },
  scale: { width: '44%' },
});

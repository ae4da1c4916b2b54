import { StyleSheet, View } from 'react-native';

import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

interface ProgressBarProps {
  label: string;
  value: number;
  total: number;
}

export function ProgressBar({ label, value, total }: ProgressBarProps) {
  const { colors } = useAppearance();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={{ flex: value, backgroundColor: colors.primary }} />
      <View style={{ flex: total - value }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 6, borderRadius: metrics.pillRadius, overflow: 'hidden' },
});

import { StyleSheet, View } from 'react-native';

import { metrics } from '~/styles/theme';

import { Box } from './Box';

interface ProgressBarProps {
  label: string;
  value: number;
  total: number;
}

export function ProgressBar({ label, value, total }: ProgressBarProps) {
  return (
    <Box
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      ground="border"
      style={styles.track}
    >
      <Box ground="primary" style={{ flex: value }} />
      <View style={{ flex: total - value }} />
    </Box>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 6, borderRadius: metrics.pillRadius, overflow: 'hidden' },
});

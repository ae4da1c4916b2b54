import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

export function Card({ style, ...props }: ViewProps) {
  const { colors } = useAppearance();
  return <View {...props} style={[styles.card, { backgroundColor: colors.card }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: metrics.cardRadius, padding: 14, gap: metrics.gap },
});

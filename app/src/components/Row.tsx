import { StyleSheet, View, type ViewProps } from 'react-native';

import { metrics } from '~/styles/theme';

/** Children side by side. With `wrap`, those that do not fit go on the next line. */
export function Row({ wrap = false, style, ...props }: ViewProps & { wrap?: boolean }) {
  return <View {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: metrics.gap },
  wrap: { flexWrap: 'wrap' },
});

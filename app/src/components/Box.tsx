import { StyleSheet, View, type ViewProps } from 'react-native';

import { type Paint, usePaint } from '~/styles/appearance';

interface BoxProps extends ViewProps, Paint {
  gap?: number;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
}

/** Children one below another, in the theme's colours. */
export function Box({ gap, fill, ground, edge, style, ...props }: BoxProps) {
  const layout = [gap !== undefined && { gap }, fill && styles.fill];
  return <View {...props} style={[layout, usePaint(ground, edge), style]} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

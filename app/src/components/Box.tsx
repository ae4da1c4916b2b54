import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAppearance } from '~/styles/appearance';
import type { Colors } from '~/styles/theme';

interface BoxProps extends ViewProps {
  gap?: number;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
  ground?: keyof Colors;
  /** The colour of whichever borders `style` draws. */
  edge?: keyof Colors;
}

/** Children one below another, in the theme's colours. */
export function Box({ gap, fill, ground, edge, style, ...props }: BoxProps) {
  const { grounds, edges } = useAppearance();
  const look = [
    gap !== undefined && { gap },
    fill && styles.fill,
    ground && grounds[ground],
    edge && edges[edge],
  ];
  return <View {...props} style={[look, style]} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

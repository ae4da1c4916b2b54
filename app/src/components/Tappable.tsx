import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';

import { useSingleTap } from '~/hooks/useSingleTap';
import { type Paint, usePaint } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

type TappableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'> & Paint;

/** Anything that takes a tap: large enough for a thumb, and dimmed while pressed. */
export function Tappable({
  ground,
  edge,
  style,
  role = 'button',
  onPress,
  ...props
}: TappableProps) {
  const tap = useSingleTap(onPress);
  const paint = usePaint(ground, edge);
  return (
    <Pressable
      {...props}
      {...tap}
      role={role}
      style={({ pressed }) => [styles.target, paint, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: metrics.target, minWidth: metrics.target },
  pressed: { opacity: 0.6 },
});

import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';

import { useSingleTap } from '~/hooks/useSingleTap';
import { metrics } from '~/styles/theme';

type TappableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** Anything that takes a tap: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, role = 'button', onPress, ...props }: TappableProps) {
  const tap = useSingleTap(onPress);
  return (
    <Pressable
      {...props}
      {...tap}
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: metrics.target, minWidth: metrics.target },
  pressed: { opacity: 0.6 },
});

import { Pressable, StyleSheet } from 'react-native';

import { useSingleTap } from '~/hooks/useSingleTap';
import { useAppearance } from '~/styles/appearance';

/** Dims the screen under a sheet or a dialog, and takes the taps that miss it. */
export function Scrim({ onPress }: { onPress?: () => void }) {
  const { grounds } = useAppearance();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      {...useSingleTap(onPress)}
      style={[StyleSheet.absoluteFill, grounds.scrim]}
    />
  );
}

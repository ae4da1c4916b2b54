import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, Text } from 'react-native';

import { useAppearance } from '~/styles/appearance';
import type { Colors } from '~/styles/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

/** Decoration only: the text or the control beside it carries the name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { inks } = useAppearance();
  // `<Feather>` draws the same glyph, but with inline styles, which are slow in a browser.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, inks[color], { fontSize: size }]}
    >
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'static', fontFamily: Feather.getFontFamily(), userSelect: 'none' },
});

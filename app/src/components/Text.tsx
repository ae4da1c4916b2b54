import { weakMapMemoize } from '@reduxjs/toolkit';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { useAppearance } from '~/styles/appearance';
import { type Tone, fonts, textSizes } from '~/styles/theme';

interface TextProps extends NativeTextProps {
  size?: keyof typeof textSizes;
  weight?: keyof typeof fonts;
  color?: Tone | 'text' | 'onPrimary' | 'background';
  centered?: boolean;
  /** In a row: takes the room that is left, does so or moves to the next line, or only gives way. */
  flex?: 'fill' | 'grow' | 'shrink';
  /** Caps the student's text size, for a label that has no room to grow. */
  maxScale?: number;
}

/** Made once for each size and weight, since inline styles are slow in a browser. */
const lookOf = weakMapMemoize((fontSize: number, fontFamily: string) => {
  const lineHeight = Math.round(fontSize * 1.35);
  return StyleSheet.create({ look: { fontSize, lineHeight, fontFamily } }).look;
});

export function Text(props: TextProps) {
  const { size = 'body', weight = 'regular', color = 'text', ...rest } = props;
  const { centered, flex, maxScale = Infinity, style, ...native } = rest;
  const { inks, fontScale } = useAppearance();
  const fontSize = textSizes[size] * Math.min(fontScale, maxScale);
  return (
    <NativeText
      {...native}
      allowFontScaling={false}
      style={[
        styles.text,
        lookOf(fontSize, fonts[weight]),
        inks[color],
        centered && styles.centered,
        flex && styles[flex],
        style,
      ]}
    />
  );
}

/** The title of a section within a screen. */
export const Heading = (props: TextProps) => (
  <Text role="heading" aria-level={2} size="large" weight="bold" {...props} />
);

/** A quieter line that explains what stands beside it. */
export const Hint = (props: TextProps) => <Text size="small" color="quiet" {...props} />;

/** Small print. */
export const Caption = (props: TextProps) => <Text size="tiny" color="quiet" {...props} />;

const styles = StyleSheet.create({
  // On the web, each text would otherwise be a layer, and a long word would widen its row.
  text: { position: 'static', minWidth: 0 },
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
  grow: { flexGrow: 1, maxWidth: '100%' },
  shrink: { flexShrink: 1 },
});

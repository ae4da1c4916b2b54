import type { ComponentProps } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type Paint, usePaint } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import { Tappable } from './Tappable';

interface RowProps extends ViewProps, Paint {
  /** Children that do not fit go on the next line. */
  wrap?: boolean;
  /** Pushes the children apart, to both ends. */
  spread?: boolean;
  gap?: number;
  /** Between wrapped lines, where it differs from `gap`. */
  rowGap?: number;
}

/** Children side by side. */
export function Row({ wrap, spread, gap, rowGap = gap, ground, edge, style, ...props }: RowProps) {
  const layout = [styles.row, wrap && styles.wrap, spread && styles.spread];
  return (
    <View {...props} style={[layout, { columnGap: gap, rowGap }, usePaint(ground, edge), style]} />
  );
}

export const TappableRow = ({ style, ...props }: ComponentProps<typeof Tappable>) => (
  <Tappable {...props} style={[styles.row, style]} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: metrics.gap },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

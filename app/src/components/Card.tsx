import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { metrics } from '~/styles/theme';

import { Box } from './Box';

export const Card = ({ style, ...props }: ComponentProps<typeof Box>) => (
  <Box ground="card" gap={metrics.gap} {...props} style={[styles.card, style]} />
);

const styles = StyleSheet.create({
  card: { borderRadius: metrics.cardRadius, padding: 14 },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { metrics } from '~/styles/theme';

import { Box } from './Box';

/** The tinted card that a screen leads with. */
export const Highlight = ({ children }: { children: ReactNode }) => (
  <Box ground="accentTint" gap={metrics.gap} style={styles.card}>
    {children}
  </Box>
);

const styles = StyleSheet.create({ card: { padding: 18, borderRadius: metrics.containerRadius } });

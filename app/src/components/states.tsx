import { StyleSheet, View } from 'react-native';

import { metrics } from '~/styles/theme';

import { Box } from './Box';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Heading, Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps) {
  return (
    <View style={styles.empty}>
      <Box ground="accentTint" style={styles.badge}>
        <Icon name={icon} size={28} color="accent" />
      </Box>
      <Heading centered style={styles.words}>
        {title}
      </Heading>
      {hint && (
        <Text color="quiet" centered style={styles.words}>
          {hint}
        </Text>
      )}
      {action && <Button {...action} variant="secondary" style={styles.words} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: Error; onRetry: () => unknown }) {
  return (
    <EmptyState
      icon="alert-circle"
      title={error.message}
      action={{ label: 'Try again', onPress: () => void onRetry() }}
    />
  );
}

export function Skeleton() {
  return (
    <Box role="progressbar" aria-label="Loading" gap={metrics.gap}>
      {[0, 1, 2, 3].map((key) => (
        <Card key={key}>
          <Box ground="border" style={[styles.line, styles.long]} />
          <Box ground="border" style={[styles.line, styles.short]} />
        </Card>
      ))}
    </Box>
  );
}

/** Stands in for what a query has not given yet: a skeleton, or why it failed. */
export const Loading = ({ error, onRetry }: { error: Error | null; onRetry: () => unknown }) =>
  error ? <ErrorState error={error} onRetry={onRetry} /> : <Skeleton />;

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingVertical: 32,
  },
  badge: { padding: 18, borderRadius: metrics.pillRadius },
  words: { maxWidth: '100%' },
  line: { height: 16, marginVertical: 4, borderRadius: metrics.tagRadius },
  long: { width: '75%' },
  short: { width: '40%' },
});

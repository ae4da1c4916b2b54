import { StyleSheet, View } from 'react-native';

import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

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
  const { colors } = useAppearance();
  return (
    <View style={styles.empty}>
      <View style={[styles.badge, { backgroundColor: colors.accentTint }]}>
        <Icon name={icon} size={28} color="accent" />
      </View>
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
  const { colors } = useAppearance();
  const line = [styles.line, { backgroundColor: colors.border }];
  return (
    <View role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {[0, 1, 2, 3].map((key) => (
        <Card key={key}>
          <View style={[line, styles.long]} />
          <View style={[line, styles.short]} />
        </Card>
      ))}
    </View>
  );
}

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
  skeleton: { gap: metrics.gap },
  line: { height: 16, marginVertical: 4, borderRadius: metrics.tagRadius },
  long: { width: '75%' },
  short: { width: '40%' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption, Heading } from '~/components/Text';
import { metrics } from '~/styles/theme';

interface SectionProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function Section({ title, caption, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View>
        <Heading aria-level={3} size="body">
          {title}
        </Heading>
        {caption && <Caption>{caption}</Caption>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: metrics.gap, paddingTop: 10 } });

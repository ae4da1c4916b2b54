import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { careerSections } from '@mcg/core';

import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { Row } from '~/components/Row';
import { Tappable } from '~/components/Tappable';
import { Text } from '~/components/Text';
import { metrics } from '~/styles/theme';

import type { Arranged } from '../presentation';
import { Bullets } from './Bullets';

/** Closed, it shows only its first section, which says how the career meets the student's aim. */
export function CareerCard({ fit }: { fit: Arranged['careers'][number] }) {
  const [open, setOpen] = useState(fit.rank === 1);
  const sections = careerSections(fit.career);
  return (
    <Card>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)}>
        <Text weight="bold">{fit.specialty}</Text>
        <Row style={styles.subtitle}>
          <Text size="tiny" color="quiet" style={styles.why}>
            {fit.why}
          </Text>
          <Text size="small" weight="medium" color="accent" maxScale={1.3}>
            {open ? 'Less' : 'More'}
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} color="accent" />
        </Row>
      </Tappable>
      {sections.slice(0, open ? undefined : 1).map(({ title, items, warns }) => (
        <View key={title} style={styles.section}>
          <Text size="small" weight="bold" color={warns ? 'caution' : 'quiet'}>
            {title}
          </Text>
          <Bullets items={items} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  subtitle: { gap: metrics.gap / 2 },
  why: { flex: 1 },
  section: { gap: 2 },
});

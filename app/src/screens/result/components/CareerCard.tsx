import { useState } from 'react';

import { careerSections } from '@mcg/core';

import { Box } from '~/components/Box';
import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { Row } from '~/components/Row';
import { Tappable } from '~/components/Tappable';
import { Caption, Text } from '~/components/Text';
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
        <Row gap={metrics.gap / 2}>
          <Caption flex="fill">{fit.why}</Caption>
          <Text size="small" weight="medium" color="accent" maxScale={1.3}>
            {open ? 'Less' : 'More'}
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={16} color="accent" />
        </Row>
      </Tappable>
      {sections.slice(0, open ? undefined : 1).map(({ title, items, warns }) => (
        <Box key={title} gap={2}>
          <Text size="small" weight="bold" color={warns ? 'caution' : 'quiet'}>
            {title}
          </Text>
          <Bullets items={items} />
        </Box>
      ))}
    </Card>
  );
}

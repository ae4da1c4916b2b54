import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Box } from '~/components/Box';
import { Icon } from '~/components/Icon';
import { Row, TappableRow } from '~/components/Row';
import { Hint, Text } from '~/components/Text';

import { toParams } from '../../rankScope/address';
import { type Fit, seatNotes, withinLabel } from '../presentation';

interface SeatsLinkProps {
  fit: Fit;
  /** What a screen reader says before the count, in place of `children`. */
  name?: string;
  /** What stands above the count. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A specialty's count of seats, which opens those rows in Rank Scope. */
export function SeatsLink({ fit, name, children, style }: SeatsLinkProps) {
  const navigation = useNavigation();
  const { seats } = fit;
  if (!seats) return children;

  const { search, within } = seats;
  const notes = seatNotes(seats);
  const content = (
    <Box fill gap={2}>
      {children}
      <Hint>
        <Text
          size="small"
          weight={within > 0 ? 'bold' : 'regular'}
          color={within > 0 ? 'good' : 'quiet'}
        >
          {withinLabel(seats)}
        </Text>
        {notes.map((note) => ` · ${note}`).join('')}
      </Hint>
    </Box>
  );
  if (!search)
    return (
      <Row edge="border" style={style}>
        {content}
      </Row>
    );

  // With none within, Rank Scope has the near seats to show, or how far off the nearest was.
  const params = { ...toParams(search), show: within > 0 ? 'within' : 'all' };
  return (
    <TappableRow
      aria-label={name && [`${name}: ${withinLabel(seats)}`, ...notes].join(', ')}
      onPress={() => navigation.navigate('Estimate', params)}
      edge="border"
      style={style}
    >
      {content}
      <Icon name="chevron-right" size={18} color="quiet" />
    </TappableRow>
  );
}

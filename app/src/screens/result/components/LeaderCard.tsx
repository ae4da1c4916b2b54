import { StyleSheet, View } from 'react-native';

import { Box } from '~/components/Box';
import { Card } from '~/components/Card';
import { Row } from '~/components/Row';
import { Tag } from '~/components/Tag';
import { Heading, Text } from '~/components/Text';
import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import type { Fit } from '../presentation';
import { Bullets } from './Bullets';
import { SeatsLink } from './SeatsLink';

export function LeaderCard({ leader }: { leader: Fit }) {
  const { fontScale } = useAppearance();
  const badge = { width: 28 * fontScale, height: 28 * fontScale };
  return (
    <Card>
      <Row wrap>
        <Box ground="primary" style={[styles.badge, badge]}>
          <Text size="small" weight="bold" color="onPrimary">
            {leader.rank}
          </Text>
        </Box>
        <Heading aria-level={3} style={[styles.name, { flexBasis: 140 * fontScale }]}>
          {leader.specialty}
        </Heading>
        <View>
          <Tag label={`Score ${leader.score}`} tone="accent" />
        </View>
      </Row>
      <Bullets items={leader.reasons} />
      <SeatsLink fit={leader} name={leader.specialty} style={styles.seats} />
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: metrics.pillRadius },
  seats: { marginTop: 4, marginBottom: -12, paddingVertical: metrics.gap, borderTopWidth: 1 },
  name: { flexGrow: 1, flexShrink: 1 },
});

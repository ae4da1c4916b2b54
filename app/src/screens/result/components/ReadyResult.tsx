import { StyleSheet, View } from 'react-native';

import type { Result } from '@mcg/core';

import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { Notice } from '~/components/Notice';
import { Row } from '~/components/Row';
import { Heading, Text } from '~/components/Text';
import { formatDate } from '~/components/formatDate';
import { useEntitled } from '~/data/account/useStudent';
import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import { SCORE_NOTE, arrange } from '../presentation';
import { FindSeats } from './FindSeats';
import { LeaderCard } from './LeaderCard';
import { Rankings } from './Rankings';

interface ReadyResultProps {
  result: Result;
  onFindSeats: (courseCodes: string[]) => void;
}

export function ReadyResult({ result, onFindSeats }: ReadyResultProps) {
  const { colors } = useAppearance();
  const hasRankScope = useEntitled('rankScope');
  const { leaderNotes, leaders, advice } = arrange(result);
  return (
    <>
      <View style={[styles.aim, { backgroundColor: colors.accentTint }]}>
        <Row wrap>
          <Icon name="compass" size={18} color="accent" />
          <Heading size="body" color="accent" style={styles.aimTitle}>
            Aim
          </Heading>
          {result.readyAt && (
            <Text size="small" color="quiet">
              {formatDate(result.readyAt)}
            </Text>
          )}
        </Row>
        <Text size="title" weight="medium" maxScale={1.5}>
          {result.aim}
        </Text>
      </View>
      {result.caveats.map((caveat) => (
        <Notice key={caveat} tone="caution" text={caveat} />
      ))}

      <View style={styles.section}>
        <Heading>Your top three</Heading>
        <Text size="small" color="quiet">
          {SCORE_NOTE}
        </Text>
        {leaderNotes.map((note) => (
          <Notice key={note} text={note} />
        ))}
        {leaders.map((leader) => (
          <LeaderCard key={leader.rank} leader={leader}>
            {hasRankScope && <FindSeats leader={leader} onPress={onFindSeats} />}
          </LeaderCard>
        ))}
      </View>

      <View style={styles.section}>
        <Heading>Career suggestions</Heading>
        <Card>
          {advice.map((text) => (
            <Text key={text}>{text}</Text>
          ))}
        </Card>
      </View>

      <View style={styles.section}>
        <Heading>Specialty rankings</Heading>
        <Rankings ranks={result.specialtyRanks} leaderCount={leaders.length} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  aim: { padding: 18, gap: metrics.gap, borderRadius: metrics.containerRadius },
  aimTitle: { flexGrow: 1 },
  section: { marginTop: metrics.gap, gap: metrics.gap },
});

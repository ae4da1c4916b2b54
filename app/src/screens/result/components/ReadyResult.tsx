import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CAREER_NOTE, type Result } from '@mcg/core';

import { Card } from '~/components/Card';
import { Highlight } from '~/components/Highlight';
import { Icon } from '~/components/Icon';
import { Notice } from '~/components/Notice';
import { Row } from '~/components/Row';
import { Heading, Hint, Text } from '~/components/Text';
import { formatDate } from '~/components/formatDate';
import { useEntitled } from '~/data/account/useStudent';
import { metrics } from '~/styles/theme';

import { PREFERENCES_NOTE, SCORE_NOTE, arrange, countsNote } from '../presentation';
import { useReach } from '../reach';
import { CareerCard } from './CareerCard';
import { LeaderCard } from './LeaderCard';
import { PreferenceChart } from './PreferenceChart';
import { Rankings } from './Rankings';
import { ReachCard } from './ReachCard';

function Section({ title, note, children }: { title: string; note?: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Heading>{title}</Heading>
      {note && <Hint>{note}</Hint>}
      {children}
    </View>
  );
}

function AimCard({ aim, readyAt }: Pick<Result, 'aim' | 'readyAt'>) {
  return (
    <Highlight>
      <Row wrap>
        <Icon name="compass" size={18} color="accent" />
        <Heading size="body" color="accent" flex="grow">
          Aim
        </Heading>
        {readyAt && <Hint>{formatDate(readyAt)}</Hint>}
      </Row>
      <Text size="large" weight="medium" maxScale={1.5}>
        {aim}
      </Text>
    </Highlight>
  );
}

export function ReadyResult({ result }: { result: Result }) {
  const hasRankScope = useEntitled('rankScope');
  const { reach, error, retry } = useReach(result);
  const { caveats, closeCall, leaders, reachGroups, preferences, careers, advice, fits } = arrange(
    result,
    reach?.seats
  );
  return (
    <>
      <AimCard aim={result.aim} readyAt={result.readyAt} />
      {caveats.map((caveat) => (
        <Notice key={caveat} tone="caution" text={caveat} />
      ))}

      <Section title="Your top three" note={SCORE_NOTE}>
        {closeCall && <Notice text={closeCall} />}
        {leaders.map((leader) => (
          <LeaderCard key={leader.rank} leader={leader} />
        ))}
      </Section>

      {hasRankScope && (
        <Section title="Best fits within reach">
          <ReachCard reach={reach} groups={reachGroups} error={error} onRetry={retry} />
        </Section>
      )}

      <Section title="Career suggestions" note={careers.length > 0 ? CAREER_NOTE : undefined}>
        {careers.map((fit) => (
          <CareerCard key={fit.rank} fit={fit} />
        ))}
        <Card>
          {advice.map((text) => (
            <Text key={text} size="small">
              {text}
            </Text>
          ))}
        </Card>
      </Section>

      {preferences.length > 0 && (
        <Section title="Your preferences" note={PREFERENCES_NOTE}>
          <PreferenceChart preferences={preferences} />
        </Section>
      )}

      <Section title="Specialty rankings" note={reach && countsNote(reach)}>
        <Rankings fits={fits} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ section: { marginTop: metrics.gap, gap: metrics.gap } });

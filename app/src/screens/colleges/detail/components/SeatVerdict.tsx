import { StyleSheet, View } from 'react-native';

import { type Candidate, formatNumber } from '@mcg/core';

import { Card } from '~/components/Card';
import { Fact } from '~/components/Fact';
import { MarkTag } from '~/components/MarkTag';
import { Notice } from '~/components/Notice';
import { Row } from '~/components/Row';
import { Text } from '~/components/Text';
import { gapLabel, quotaLabel, roundLabel } from '~/data/directory/labels';

import { type QuotaSeat, verdictOf } from '../page';
import { earliestRound, missingRounds } from '../rounds';
import type { SeatYear } from '../seatHistory';
import {
  ABSENCE_LABELS,
  ABSENCE_REASONS,
  earliestRoundSentence,
  missingRoundsSentence,
  trendSentence,
} from '../wording';

const UNMARKED_BECAUSE = {
  other: 'This quota is not among yours, so it is not marked.',
  separateMerit:
    'These seats follow a separate merit list, so the closing rank does not tell who can get one.',
};

interface SeatVerdictProps {
  seat: QuotaSeat;
  entry: SeatYear;
  candidate: Candidate;
}

export function SeatVerdict({ seat, entry, candidate }: SeatVerdictProps) {
  const { quota, access, rank, trend } = seat;
  const { year, closing, absence } = entry;
  const verdict = verdictOf(rank, closing?.closingRank);
  const missing = absence === 'noData' ? [] : missingRounds(entry);
  return (
    <>
      <Card>
        <View>
          <Text size="small" color="quiet">
            Closing rank in {year} · {quotaLabel(quota)}
          </Text>
          <Row wrap style={styles.figure}>
            <Text size={closing ? 'display' : 'large'} weight="bold">
              {closing ? formatNumber(closing.closingRank) : ABSENCE_LABELS[absence]}
            </Text>
            <Text size="small" color="quiet" style={styles.shrink}>
              {closing
                ? `${closing.category} seat · ${roundLabel(closing.round)}`
                : ABSENCE_REASONS[absence]}
            </Text>
          </Row>
        </View>
        {verdict && (
          <Row wrap>
            <MarkTag mark={verdict.mark} />
            <Text size="small" style={styles.shrink}>
              {gapLabel(verdict.rank, verdict.closingRank)}
            </Text>
          </Row>
        )}
        {rank !== null && (closing !== null || absence === 'strayOnly') && (
          <Fact
            size="small"
            icon="flag"
            text={earliestRoundSentence(earliestRound(entry, candidate, rank))}
          />
        )}
        {trend && <Fact size="small" icon="activity" text={trendSentence(trend)} />}
      </Card>
      {missing.length > 0 && <Notice tone="caution" text={missingRoundsSentence(missing, year)} />}
      {access !== 'own' && <Notice tone="quiet" text={UNMARKED_BECAUSE[access]} />}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'baseline', rowGap: 0 },
  shrink: { maxWidth: '100%' },
});

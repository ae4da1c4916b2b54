import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@mcg/core';

import { Card } from '~/components/Card';
import { Fact } from '~/components/Fact';
import { MarkTag } from '~/components/MarkTag';
import { Notice } from '~/components/Notice';
import { Row } from '~/components/Row';
import { Hint, Text } from '~/components/Text';
import { gapLabel, quotaLabel, roundLabel } from '~/data/directory/labels';

import { type ShownSeat, verdictOf } from '../page';
import { earliestRound } from '../rounds';
import { isIncomplete } from '../seatHistory';
import {
  absenceWords,
  earliestRoundSentence,
  missingRoundsSentence,
  moveSentence,
} from '../wording';

const UNMARKED_BECAUSE = {
  other: 'This quota is not among yours, so it is not marked.',
  separateMerit:
    'These seats follow a separate merit list, so the closing rank does not tell who can get one.',
};

export function SeatVerdict({ seat, entry, page: { candidate, stepOf } }: ShownSeat) {
  const { quota, access, rank, move } = seat;
  const { year, closing, absence } = entry;
  const verdict = verdictOf(rank, closing, stepOf);
  return (
    <>
      <Card>
        <View>
          <Hint>
            Closing rank in {year} · {quotaLabel(quota)}
          </Hint>
          <Row wrap style={styles.figure}>
            <Text size={closing ? 'display' : 'large'} weight="bold">
              {closing ? formatNumber(closing.closingRank) : absenceWords(entry).label}
            </Text>
            <Hint style={styles.shrink}>
              {closing
                ? `${closing.category} seat · ${roundLabel(closing.round)}`
                : absenceWords(entry).reason}
            </Hint>
          </Row>
        </View>
        {verdict && (
          <Row wrap>
            <MarkTag mark={verdict.step} />
            <Text size="small" style={styles.shrink}>
              {gapLabel(verdict.rank, verdict.closingRank)}
            </Text>
          </Row>
        )}
        {rank !== null && (closing !== null || absence === 'strayOnly') && (
          <Fact
            size="small"
            icon="flag"
            text={earliestRoundSentence(earliestRound(entry, candidate, rank), entry)}
          />
        )}
        {move && <Fact size="small" icon="activity" text={moveSentence(move)} />}
      </Card>
      {isIncomplete(entry) && <Notice tone="caution" text={missingRoundsSentence(entry)} />}
      {access !== 'own' && <Notice tone="quiet" text={UNMARKED_BECAUSE[access]} />}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'baseline', rowGap: 0 },
  shrink: { maxWidth: '100%' },
});

import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { type Candidate, type Search, formatCount, formatNumber } from '@mcg/core';

import { categoryLabel } from '~/data/directory/labels';
import { BAND_LIMITS, type Step } from '~/data/directory/marks';
import {
  type RankHistory,
  type TrackRecord,
  isPastEarlyRounds,
} from '~/data/directory/trackRecord';
import { useRankHistory } from '~/data/directory/useTrackRecord';

import { Box } from './Box';
import { IconButton } from './Button';
import { Card } from './Card';
import { MarkTag } from './MarkTag';
import { Notice } from './Notice';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Hint, Text } from './Text';
import { Loading } from './states';

export const TRACK_RECORD_TITLE = 'How often a mark held';

const TEN = Array.from({ length: 10 }, (_, index) => index);
const percent = (share: number) => `${Math.round(share * 100)}%`;

function HeldAtStep({ step, held, children }: { step: Step; held: number; children: ReactNode }) {
  const times = Math.round(held * 10);
  const filled = step === 'near' ? 'caution' : 'good';
  return (
    <Card>
      <Row wrap spread>
        <MarkTag mark={step} brief />
        <Text weight="bold" style={styles.times}>{`Held about ${times} in 10`}</Text>
      </Row>
      <Row gap={3}>
        {TEN.map((index) => (
          <Box key={index} fill ground={index < times ? filled : 'border'} style={styles.tenth} />
        ))}
      </Row>
      <Text size="small">{children}</Text>
    </Card>
  );
}

function roomSentence({ margins }: TrackRecord): string {
  const [low, middle, high] = margins.map(([earlier, later]) => percent(1 - later / earlier));
  const [first, second] = BAND_LIMITS.map(formatNumber);
  return `That takes about ${low} to spare on a closing rank up to ${first}, ${middle} up to ${second}, and ${high} beyond.`;
}

function whyNoneIsWell(history: RankHistory, { rank, stray }: Candidate, year: number) {
  if (stray) return 'No seat is marked Well within while stray rounds are included.';
  if (rank === null || !isPastEarlyRounds(history, { rank, stray, year })) return null;
  return `No seat is marked Well within, since our data has no closing rank as late as your rank in rounds 1 and 2 of ${year}.`;
}

interface TrackRecordSheetProps {
  candidate: Candidate;
  /** The year whose closing ranks are marked. */
  year: number;
  onClose: () => void;
}

/** Explains the three steps by how they fared between the last two years. */
export function TrackRecordSheet({ candidate, year, onClose }: TrackRecordSheetProps) {
  const { data: history, error, refetch } = useRankHistory(candidate);
  const record = history?.record;
  const caveat = history && record && whyNoneIsWell(history, candidate, year);
  return (
    <Sheet title={TRACK_RECORD_TITLE} onClose={onClose}>
      {!history && <Loading error={error} onRetry={refetch} />}
      {record === null && (
        <Text>
          There is no track record yet. It takes two full years of data, with at least 50 seats of
          your categories in both. Closing ranks move from year to year, so treat a seat with few
          ranks to spare as uncertain.
        </Text>
      )}
      {record && (
        <>
          <Text size="small">
            {`We compared ${formatCount(record.seats, 'seat')} open to ${categoryLabel(candidate)} candidates. A mark from ${record.from} held if the same rank was within the seat’s closing rank in ${record.to}.`}
          </Text>
          {caveat && <Notice tone="caution" text={caveat} />}
          <HeldAtStep step="well" held={record.held.well}>
            Counted at the edge of this step; more room held more often. {roomSentence(record)}
          </HeldAtStep>
          {record.held.within !== null && (
            <HeldAtStep step="within" held={record.held.within}>
              Inside the closing rank, with less room than that.
            </HeldAtStep>
          )}
          <HeldAtStep step="near" held={record.held.near}>
            Past the closing rank by up to 10%.
          </HeldAtStep>
          <Hint>
            {`This is history, not a promise for any seat. It counts only seats allotted in both years: ${percent(record.vanished)} of those of ${record.from} have no allotment in your categories in ${record.to}.`}
          </Hint>
        </>
      )}
    </Sheet>
  );
}

export function TrackRecordButton({ search }: { search: Search }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label={TRACK_RECORD_TITLE} icon="help-circle" onPress={() => setOpen(true)} />
      {open && (
        <TrackRecordSheet candidate={search} year={search.year} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: { maxWidth: '100%' },
  tenth: { height: 8, borderRadius: 4 },
});

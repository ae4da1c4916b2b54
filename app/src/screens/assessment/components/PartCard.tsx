import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@mcg/core';

import { Box } from '~/components/Box';
import { Button } from '~/components/Button';
import { Card } from '~/components/Card';
import { Notice } from '~/components/Notice';
import { ProgressBar } from '~/components/ProgressBar';
import { Row } from '~/components/Row';
import { Tag } from '~/components/Tag';
import { Heading, Hint, Text } from '~/components/Text';
import type { PartProgress } from '~/data/assessment/progress';
import type { Phase } from '~/data/assessment/records';

import { useSecondsLeft } from '../useSecondsLeft';
import {
  PART_NAMES,
  describeProgress,
  describeWaiting,
  formatDuration,
  formatSeconds,
} from '../wording';
import { StartPart } from './StartPart';
import { UnwrittenNotice } from './UnwrittenNotice';

const TAGS: Record<Phase, ComponentProps<typeof Tag>> = {
  locked: { label: 'Locked', icon: 'lock' },
  ready: { label: 'Not started' },
  open: { label: 'In progress', tone: 'info', icon: 'clock' },
  submitting: { label: 'Waiting to send', tone: 'caution', icon: 'upload-cloud' },
  timeUp: { label: 'Time is up', tone: 'caution', icon: 'clock' },
  submitted: { label: 'Submitted', tone: 'good', icon: 'check' },
};

function TimeLeft({ endsAt }: { endsAt: string }) {
  return (
    <Text size="small" weight="bold" style={styles.digits}>
      {`${formatSeconds(useSecondsLeft(endsAt))} left`}
    </Text>
  );
}

export function PartCard({ progress, onOpen }: { progress: PartProgress; onOpen: () => void }) {
  const { part, phase, attempt, picks } = progress;
  const name = PART_NAMES[part.id];
  const total = part.questions.length;
  const waiting = describeWaiting(progress);

  return (
    <Card role="region" aria-label={name}>
      <View>
        <Row wrap spread rowGap={0}>
          <Heading>{name}</Heading>
          <View>
            <Tag {...TAGS[phase]} />
          </View>
        </Row>
        <Text weight="medium">{part.title}</Text>
        <Hint>{`${formatCount(total, 'question')} · ${formatDuration(part.durationSec)}`}</Hint>
      </View>
      <Box edge="border" gap={4} style={styles.sections}>
        {part.sections.map(({ id, title, questionCount }) => (
          <Row key={id} wrap spread rowGap={0}>
            <Text size="small">{title}</Text>
            <Hint>{formatCount(questionCount, 'question')}</Hint>
          </Row>
        ))}
      </Box>
      <Row wrap spread rowGap={0}>
        <Text size="small" weight="medium">
          {describeProgress(progress)}
        </Text>
        {phase === 'open' && attempt && <TimeLeft endsAt={attempt.endsAt} />}
      </Row>
      <ProgressBar label={`${name}, answered`} value={picks.size} total={total} />
      <UnwrittenNotice progress={progress} />
      {waiting && <Notice tone="caution" text={waiting} />}
      {phase === 'locked' && <Hint>Opens when Part 1 is submitted.</Hint>}
      {phase === 'ready' && <StartPart part={part} onStarted={onOpen} />}
      {phase === 'open' && <Button label="Resume" icon="play" onPress={onOpen} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  sections: { paddingVertical: 10, borderTopWidth: 1, borderBottomWidth: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});

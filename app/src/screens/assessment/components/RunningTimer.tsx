import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';

import type { Attempt, PartId } from '@mcg/core';

import { Icon } from '~/components/Icon';
import { TappableRow } from '~/components/Row';
import { Text } from '~/components/Text';
import { useStudent } from '~/data/account/useStudent';
import { openAttemptOf } from '~/data/assessment/records';
import { metrics } from '~/styles/theme';

import { useSecondsLeft } from '../useSecondsLeft';
import { PART_NAMES, formatSeconds } from '../wording';

interface RunningTimerProps {
  onResume: (partId: PartId) => void;
}

function Bar({ attempt: { partId, endsAt }, onResume }: RunningTimerProps & { attempt: Attempt }) {
  const time = formatSeconds(useSecondsLeft(endsAt));
  return (
    <TappableRow onPress={() => onResume(partId)} ground="infoTint" style={styles.bar}>
      <Icon name="clock" size={16} color="info" />
      <Text size="small" weight="medium" color="info" maxScale={1.3} style={styles.text}>
        {`${PART_NAMES[partId]} is running · ${time} left`}
      </Text>
      <Icon name="chevron-right" size={18} color="info" />
    </TappableRow>
  );
}

/** Tells of a running part on the other tabs, and leads back to it. */
export function RunningTimer({ onResume }: RunningTimerProps) {
  const { sitting } = useStudent();
  const attempt = useSyncExternalStore(sitting.subscribe, () => openAttemptOf(sitting.read()));
  return attempt ? <Bar attempt={attempt} onResume={onResume} /> : null;
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: 440,
    marginBottom: metrics.gap,
    paddingHorizontal: 14,
    borderRadius: metrics.cardRadius,
  },
  text: { flex: 1, fontVariant: ['tabular-nums'] },
});

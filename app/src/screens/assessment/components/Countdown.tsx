import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Icon } from '~/components/Icon';
import { Row } from '~/components/Row';
import { Text } from '~/components/Text';
import { metrics } from '~/styles/theme';

import { useSecondsLeft } from '../useSecondsLeft';
import { formatSeconds } from '../wording';

const LAST_MINUTE_SEC = 60;

/** The only part of a screen that a tick redraws. */
export function Countdown({ endsAt }: { endsAt: string }) {
  const seconds = useSecondsLeft(endsAt);
  const isLastMinute = seconds <= LAST_MINUTE_SEC;
  const color = isLastMinute ? 'onPrimary' : 'text';
  const time = formatSeconds(seconds);

  useEffect(() => {
    if (isLastMinute) AccessibilityInfo.announceForAccessibility('Last minute');
  }, [isLastMinute]);

  return (
    <Row
      accessible
      gap={5}
      role="timer"
      aria-label={`${isLastMinute ? 'Last minute, ' : ''}${time} left`}
      ground={isLastMinute && 'primary'}
      style={styles.pill}
    >
      <Icon name={isLastMinute ? 'alert-circle' : 'clock'} size={16} color={color} />
      <Text size="title" weight="bold" color={color} maxScale={1.2} style={styles.digits}>
        {time}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, borderRadius: metrics.pillRadius },
  digits: { fontVariant: ['tabular-nums'] },
});

import { StyleSheet } from 'react-native';

import { type Tone, metrics } from '~/styles/theme';

import { AlertText } from './AlertText';
import { Box } from './Box';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  quiet: 'info',
  info: 'info',
  good: 'check-circle',
  caution: 'alert-triangle',
  accent: 'alert-circle',
};

interface NoticeProps {
  text: string;
  /** `accent` is a failure, which screen readers announce. */
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** Gives it the action Retry. */
  onRetry?: () => unknown;
}

export function Notice({ text, tone = 'info', onRetry, ...props }: NoticeProps) {
  const action = onRetry ? { label: 'Retry', onPress: () => void onRetry() } : props.action;
  const Message = tone === 'accent' ? AlertText : Text;
  return (
    <Box ground={`${tone}Tint`} style={styles.notice}>
      <Row style={styles.message}>
        <Icon name={ICONS[tone]} size={16} color={tone} />
        <Message size="small" color={tone} flex="fill">
          {text}
        </Message>
      </Row>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <Text size="small" weight="bold" color={tone}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: metrics.gap,
    paddingHorizontal: 12,
    borderRadius: metrics.cardRadius,
  },
  message: { flexGrow: 1, flexBasis: 180, paddingVertical: metrics.gap },
  action: { justifyContent: 'center', alignItems: 'center', maxWidth: '100%' },
});

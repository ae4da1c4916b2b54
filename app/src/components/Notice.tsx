import { StyleSheet, View } from 'react-native';

import { useAppearance } from '~/styles/appearance';
import { type Tone, metrics } from '~/styles/theme';

import { AlertText } from './AlertText';
import { Icon, type IconName } from './Icon';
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
}

export function Notice({ text, tone = 'info', action }: NoticeProps) {
  const { colors } = useAppearance();
  const Message = tone === 'accent' ? AlertText : Text;
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={styles.message}>
        <Icon name={ICONS[tone]} size={16} color={tone} />
        <Message size="small" color={tone} style={styles.text}>
          {text}
        </Message>
      </View>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <Text size="small" weight="bold" color={tone}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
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
  message: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,
    paddingVertical: metrics.gap,
  },
  text: { flex: 1 },
  action: { justifyContent: 'center', alignItems: 'center', maxWidth: '100%' },
});

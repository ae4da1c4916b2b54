import {
  type GestureResponderEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import { ControlLabel } from './ControlLabel';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface OptionProps {
  role: 'radio' | 'checkbox';
  label: string;
  detail?: string;
  checked: boolean;
  disabled?: boolean;
  onPress: (press: GestureResponderEvent) => void;
  style?: StyleProp<ViewStyle>;
}

export function Tick({ role, checked }: Pick<OptionProps, 'role' | 'checked'>) {
  const { colors } = useAppearance();
  return (
    <View
      style={[
        styles.tick,
        {
          borderRadius: role === 'radio' ? metrics.pillRadius : metrics.tagRadius,
          borderColor: checked ? colors.primary : colors.outline,
          backgroundColor: checked ? colors.primary : undefined,
        },
      ]}
    >
      {checked && <Icon name="check" size={14} color="onPrimary" />}
    </View>
  );
}

/** One choice among several. The chosen one has a primary border and a check mark. */
export function Option({ role, label, detail, checked, disabled, onPress, style }: OptionProps) {
  const { colors } = useAppearance();
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.option,
        { backgroundColor: colors.card, borderColor: checked ? colors.primary : colors.card },
        style,
      ]}
    >
      <ControlLabel label={label} detail={detail} />
      <Tick role={role} checked={checked} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,
    paddingHorizontal: 12,
    paddingVertical: metrics.gap,
    borderWidth: metrics.border,
    borderRadius: metrics.cardRadius,
  },
  tick: {
    width: 22,
    height: 22,
    borderWidth: metrics.border,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

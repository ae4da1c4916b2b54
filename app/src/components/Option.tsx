import { type GestureResponderEvent, StyleSheet, type ViewProps } from 'react-native';

import { metrics } from '~/styles/theme';

import { Box } from './Box';
import { ControlLabel } from './ControlLabel';
import { Icon } from './Icon';
import { TappableRow } from './Row';

interface OptionProps extends Pick<ViewProps, 'style'> {
  role: 'radio' | 'checkbox';
  label: string;
  detail?: string;
  checked: boolean;
  onPress: (press: GestureResponderEvent) => void;
}

export function Tick({ role, checked }: Pick<OptionProps, 'role' | 'checked'>) {
  return (
    <Box
      ground={checked && 'primary'}
      edge={checked ? 'primary' : 'outline'}
      style={[styles.tick, role === 'radio' && styles.round]}
    >
      {checked && <Icon name="check" size={14} color="onPrimary" />}
    </Box>
  );
}

/** One choice among several. The chosen one has a primary border and a check mark. */
export function Option({ role, label, detail, checked, onPress, style }: OptionProps) {
  return (
    <TappableRow
      role={role}
      aria-checked={checked}
      onPress={onPress}
      ground="card"
      edge={checked ? 'primary' : 'card'}
      style={[styles.option, style]}
    >
      <ControlLabel label={label} detail={detail} />
      <Tick role={role} checked={checked} />
    </TappableRow>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 48,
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
    borderRadius: metrics.tagRadius,
  },
  round: { borderRadius: metrics.pillRadius },
});

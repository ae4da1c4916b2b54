import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import { Icon, type IconName } from './Icon';
import { TappableRow } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';

const GROUNDS = { primary: 'primary', secondary: 'accentTint' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'plain';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Caps the label's text size, where buttons share a row. */
  maxScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, busy = false, disabled = false } = props;
  const { colors } = useAppearance();
  const enabledColor = variant === 'primary' ? 'onPrimary' : 'accent';
  const color = disabled ? 'quiet' : enabledColor;
  return (
    <TappableRow
      onPress={onPress}
      disabled={disabled || busy}
      aria-label={label}
      aria-busy={busy}
      ground={variant !== 'plain' && (disabled ? 'quietTint' : GROUNDS[variant])}
      style={[styles.button, props.style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!busy && icon && <Icon name={icon} size={18} color={color} />}
      <Text weight="medium" color={color} centered maxScale={props.maxScale} flex="shrink">
        {label}
      </Text>
    </TappableRow>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
}

export function IconButton({ label, icon, onPress, disabled }: IconButtonProps) {
  return (
    <Tappable aria-label={label} onPress={onPress} disabled={disabled} style={styles.iconButton}>
      <Icon name={icon} size={22} color={disabled ? 'border' : 'text'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 18,
    paddingVertical: metrics.gap,
    borderRadius: metrics.pillRadius,
  },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
});

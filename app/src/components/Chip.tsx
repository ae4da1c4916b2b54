import { StyleSheet } from 'react-native';

import { metrics } from '~/styles/theme';

import { Icon } from './Icon';
import { Row, TappableRow } from './Row';
import { Text } from './Text';

interface ChipProps {
  label: string;
  active: boolean;
  onPress: () => void;
  /** A `button` chip opens a picker. */
  role?: 'button' | 'radio' | 'checkbox';
  /** Shares its line's width with its neighbours. */
  fill?: boolean;
}

export function Chip({ label, active, onPress, role = 'button', fill }: ChipProps) {
  const opensPicker = role === 'button';
  const color = active ? 'accent' : 'text';
  return (
    <TappableRow
      role={role}
      aria-checked={opensPicker ? undefined : active}
      onPress={onPress}
      ground={active && 'accentTint'}
      edge={active ? 'primary' : 'border'}
      style={[styles.chip, fill && styles.fill]}
    >
      {active && !opensPicker && <Icon name="check" size={14} color={color} />}
      <Text size="small" weight="medium" color={color} flex="shrink">
        {label}
      </Text>
      {opensPicker && <Icon name="chevron-down" size={16} color={color} />}
    </TappableRow>
  );
}

interface ChipChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Spreads the options over the whole width, which also fits more of them on a line. */
  fill?: boolean;
}

/** One of a few short options, all in view. */
export function ChipChoice<Value>(props: ChipChoiceProps<Value>) {
  const { label, options, value, onChange, fill } = props;
  return (
    <Row wrap role="radiogroup" aria-label={label} style={fill && styles.tight}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          fill={fill}
          label={option.label}
          active={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** A name for one or more values, such as a region's states. */
export interface ValueSet<Value> {
  label: string;
  values: readonly Value[];
}

interface ChipChecksProps<Value> {
  label: string;
  options: readonly ValueSet<Value>[];
  selected: readonly Value[];
  onChange: (selected: Value[]) => void;
  fill?: boolean;
}

/** Each chip selects all of its values, or takes them all off. */
export function ChipChecks<Value>(props: ChipChecksProps<Value>) {
  const { label, options, selected, onChange, fill } = props;
  return (
    <Row wrap role="group" aria-label={label} gap={4}>
      {options.map(({ label: name, values }) => {
        const active = values.every((value) => selected.includes(value));
        const others = selected.filter((value) => !values.includes(value));
        return (
          <Chip
            key={name}
            role="checkbox"
            fill={fill}
            label={name}
            active={active}
            onPress={() => onChange(active ? others : [...others, ...values])}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: 12,
    borderWidth: metrics.border,
    borderRadius: metrics.pillRadius,
  },
  fill: { flexGrow: 1, paddingHorizontal: 6 },
  tight: { gap: 4 },
});

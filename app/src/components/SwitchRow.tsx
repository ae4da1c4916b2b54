import { StyleSheet, View } from 'react-native';

import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import { ControlLabel } from './ControlLabel';
import { Tappable } from './Tappable';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps) {
  const { colors } = useAppearance();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <ControlLabel label={label} detail={detail} />
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? colors.primary : colors.outline },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.onPrimary }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: metrics.gap },
  track: { width: 48, padding: 3, borderRadius: metrics.pillRadius },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: metrics.pillRadius },
});

import { StyleSheet, View } from 'react-native';

import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import { Tappable } from './Tappable';
import { Text } from './Text';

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
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail && (
          <Text size="small" color="quiet">
            {detail}
          </Text>
        )}
      </View>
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
  words: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: metrics.pillRadius },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: metrics.pillRadius },
});

import { StyleSheet } from 'react-native';

import { metrics } from '~/styles/theme';

import { Box } from './Box';
import { ControlLabel } from './ControlLabel';
import { TappableRow } from './Row';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps) {
  return (
    <TappableRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ControlLabel label={label} detail={detail} />
      <Box ground={value ? 'primary' : 'outline'} style={[styles.track, value && styles.on]}>
        <Box ground="onPrimary" style={styles.thumb} />
      </Box>
    </TappableRow>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: metrics.pillRadius },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: metrics.pillRadius },
});

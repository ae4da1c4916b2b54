import { StyleSheet, View } from 'react-native';

import { metrics } from '~/styles/theme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface PickerRowProps {
  label: string;
  /** What is chosen. While that is empty, `placeholder` shows. */
  value: string;
  placeholder: string;
  onPress: () => void;
}

export function PickerRow({ label, value, placeholder, onPress }: PickerRowProps) {
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <Text>{label}</Text>
        <Text size="small" weight={value ? 'medium' : 'regular'} color={value ? 'accent' : 'quiet'}>
          {value || placeholder}
        </Text>
      </View>
      <Icon name="chevron-right" color="quiet" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: metrics.gap },
  words: { flex: 1 },
});

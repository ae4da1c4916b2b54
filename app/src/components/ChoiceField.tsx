import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipChoice } from './Chip';
import { Text } from './Text';

export function ChoiceField<Value>(props: ComponentProps<typeof ChipChoice<Value>>) {
  return (
    <View style={styles.field}>
      <Text size="small" weight="medium" aria-hidden>
        {props.label}
      </Text>
      <ChipChoice {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });

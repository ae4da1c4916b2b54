import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipChoice } from './Chip';
import { Text } from './Text';

/** The control carries its own accessible name, so this label is for the eye alone. */
export function LabelledField({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Text size="small" weight="medium" aria-hidden>
        {label}
      </Text>
      {children}
    </View>
  );
}

export function ChoiceField<Value>(props: ComponentProps<typeof ChipChoice<Value>>) {
  return (
    <LabelledField label={props.label}>
      <ChipChoice {...props} />
    </LabelledField>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });

import type { ComponentProps, ReactNode } from 'react';

import { Box } from './Box';
import { ChipChoice } from './Chip';
import { Text } from './Text';

/** The control carries its own accessible name, so this label is for the eye alone. */
export function LabelledField({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Box gap={4}>
      <Text size="small" weight="medium" aria-hidden>
        {label}
      </Text>
      {children}
    </Box>
  );
}

export function ChoiceField<Value>(props: ComponentProps<typeof ChipChoice<Value>>) {
  return (
    <LabelledField label={props.label}>
      <ChipChoice {...props} />
    </LabelledField>
  );
}

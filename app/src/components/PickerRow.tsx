import { Box } from './Box';
import { Icon } from './Icon';
import { TappableRow } from './Row';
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
    <TappableRow onPress={onPress}>
      <Box fill>
        <Text>{label}</Text>
        <Text size="small" weight={value ? 'medium' : 'regular'} color={value ? 'accent' : 'quiet'}>
          {value || placeholder}
        </Text>
      </Box>
      <Icon name="chevron-right" color="quiet" />
    </TappableRow>
  );
}

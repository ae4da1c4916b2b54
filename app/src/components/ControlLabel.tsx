import { Box } from './Box';
import { Hint, Text } from './Text';

/** The words of a row that ends in a tick or a switch. */
export function ControlLabel({ label, detail }: { label: string; detail?: string }) {
  return (
    <Box fill>
      <Text>{label}</Text>
      {detail && <Hint>{detail}</Hint>}
    </Box>
  );
}

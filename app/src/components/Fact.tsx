import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface FactProps {
  icon: IconName;
  text: string;
  size?: 'body' | 'small';
}

export function Fact({ icon, text, size }: FactProps) {
  return (
    <Row>
      <Icon name={icon} size={18} color="quiet" />
      <Text size={size} flex="fill">
        {text}
      </Text>
    </Row>
  );
}

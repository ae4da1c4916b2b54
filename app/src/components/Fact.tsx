import { StyleSheet } from 'react-native';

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
      <Text size={size} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });

import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <Icon name={icon} size={18} color="quiet" />
      <Text style={styles.text}>{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });

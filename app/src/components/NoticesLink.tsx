import { Linking, StyleSheet } from 'react-native';

import { useInstitute } from '~/data/account/useInstitute';
import { metrics } from '~/styles/theme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function NoticesLink() {
  const { noticesUrl } = useInstitute();
  return (
    <Tappable role="link" onPress={() => void Linking.openURL(noticesUrl)} style={styles.link}>
      <Icon name="external-link" size={18} color="accent" />
      <Text weight="medium" color="accent" style={styles.text}>
        Official counselling notices
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: metrics.gap },
  text: { flex: 1 },
});

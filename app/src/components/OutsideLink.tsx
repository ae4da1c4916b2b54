import { Linking, StyleSheet } from 'react-native';

import { metrics } from '~/styles/theme';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Opens a web page in the phone's browser. */
export function OutsideLink({ label, url }: { label: string; url: string }) {
  return (
    <Tappable role="link" onPress={() => void Linking.openURL(url)} style={styles.link}>
      <Icon name="external-link" size={18} color="accent" />
      <Text weight="medium" color="accent" style={styles.text}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: metrics.gap },
  text: { flexShrink: 1 },
});

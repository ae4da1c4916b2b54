import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

/** The words of a row that ends in a tick or a switch. */
export function ControlLabel({ label, detail }: { label: string; detail?: string }) {
  return (
    <View style={styles.words}>
      <Text>{label}</Text>
      {detail && (
        <Text size="small" color="quiet">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });

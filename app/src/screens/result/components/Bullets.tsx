import { StyleSheet, View } from 'react-native';

import { Text } from '~/components/Text';

/** Sentences as a list. One alone needs no bullet. */
export function Bullets({ items }: { items: readonly string[] }) {
  if (items.length < 2)
    return items.map((item) => (
      <Text key={item} size="small">
        {item}
      </Text>
    ));
  return (
    <View role="list" style={styles.list}>
      {items.map((item) => (
        <View key={item} role="listitem" style={styles.item}>
          <Text aria-hidden size="small" color="quiet">
            •
          </Text>
          <Text size="small" style={styles.text}>
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 4 },
  item: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { Box } from '~/components/Box';
import { Hint, Text } from '~/components/Text';

/** Sentences as a list. One alone needs no bullet. */
export function Bullets({ items }: { items: readonly string[] }) {
  if (items.length < 2)
    return items.map((item) => (
      <Text key={item} size="small">
        {item}
      </Text>
    ));
  return (
    <Box role="list" gap={4}>
      {items.map((item) => (
        <View key={item} role="listitem" style={styles.item}>
          <Hint aria-hidden>•</Hint>
          <Text size="small" flex="fill">
            {item}
          </Text>
        </View>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({ item: { flexDirection: 'row', gap: 6 } });

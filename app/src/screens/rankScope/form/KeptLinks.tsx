import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { formatNumber } from '@mcg/core';

import { Button } from '~/components/Button';
import { Row } from '~/components/Row';
import { useChoices } from '~/data/choices/useChoices';

/** The ways to what the student has kept from earlier estimates. */
export function KeptLinks() {
  const navigation = useNavigation();
  const count = useChoices(({ choices }) => choices.length);
  return (
    <Row wrap style={styles.links}>
      <Button
        label={count > 0 ? `My choices (${formatNumber(count)})` : 'My choices'}
        variant="plain"
        icon="list"
        onPress={() => navigation.navigate('Choices')}
        style={styles.link}
      />
      <Button
        label="Saved searches"
        variant="plain"
        icon="bookmark"
        onPress={() => navigation.navigate('SavedSearches')}
        style={styles.link}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-between', rowGap: 0, marginBottom: -12 },
  link: { paddingHorizontal: 0, maxWidth: '100%' },
});

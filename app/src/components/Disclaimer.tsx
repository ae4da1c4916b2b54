import { Linking, StyleSheet } from 'react-native';

import { useInstitute } from '~/data/account/useInstitute';
import { metrics } from '~/styles/theme';

import { Tappable } from './Tappable';
import { Text } from './Text';

const WORDS = [
  'An estimate, not a prediction or guarantee of admission or seat allotment. The ',
  'official counselling notices',
  ' are final.',
] as const;

export const DISCLAIMER = WORDS.join('');

/** Stands wherever a mark does. The whole banner opens the official notices. */
export function Disclaimer() {
  const { noticesUrl } = useInstitute();
  return (
    <Tappable
      role="link"
      onPress={() => void Linking.openURL(noticesUrl)}
      ground="infoTint"
      style={styles.banner}
    >
      <Text size="tiny" color="info">
        {WORDS[0]}
        <Text size="tiny" weight="bold" color="info" style={styles.link}>
          {WORDS[1]}
        </Text>
        {WORDS[2]}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: metrics.cardRadius,
  },
  link: { textDecorationLine: 'underline' },
});

import { Linking, StyleSheet } from 'react-native';

import { useInstitute } from '~/data/account/useInstitute';
import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import { Icon } from './Icon';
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
  const { colors } = useAppearance();
  const { noticesUrl } = useInstitute();
  return (
    <Tappable
      role="link"
      onPress={() => void Linking.openURL(noticesUrl)}
      style={[styles.banner, { backgroundColor: colors.infoTint }]}
    >
      <Text size="tiny" color="info" style={styles.text}>
        {WORDS[0]}
        <Text size="tiny" weight="bold" color="info" style={styles.link}>
          {WORDS[1]}
        </Text>
        {WORDS[2]}
      </Text>
      <Icon name="external-link" size={16} color="info" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,
    paddingHorizontal: 12,
    paddingVertical: metrics.gap,
    borderRadius: metrics.cardRadius,
  },
  text: { flex: 1 },
  link: { textDecorationLine: 'underline' },
});

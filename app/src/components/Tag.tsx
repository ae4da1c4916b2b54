import { StyleSheet } from 'react-native';

import { type Tone, metrics } from '~/styles/theme';

import { Box } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'quiet', icon }: TagProps) {
  return (
    <Box ground={`${tone}Tint`} style={styles.tag}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text size="tiny" weight="medium" color={tone} flex="shrink">
        {label}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: metrics.tagRadius,
  },
});

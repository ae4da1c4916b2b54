import { StyleSheet } from 'react-native';

import { Icon } from '~/components/Icon';
import { Tappable } from '~/components/Tappable';
import { Text } from '~/components/Text';
import { useDirectory } from '~/data/directory/useDirectory';
import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import { type Leader, courseCodesOf } from '../presentation';

const LABEL = 'Find seats in Rank Scope';

interface FindSeatsProps {
  leader: Leader;
  onPress: (courseCodes: string[]) => void;
}

export function FindSeats({ leader, onPress }: FindSeatsProps) {
  const { colors } = useAppearance();
  const { data: directory } = useDirectory();
  if (!directory) return null;

  // To Rank Scope, no courses means all of them.
  const codes = courseCodesOf(leader, directory.courses);
  if (codes.length === 0) {
    return (
      <Text size="small" color="quiet">
        The college data has no course in this specialty.
      </Text>
    );
  }
  return (
    <Tappable
      aria-label={`${LABEL}: ${leader.specialty}`}
      onPress={() => onPress(codes)}
      style={[styles.link, { borderColor: colors.border }]}
    >
      <Text weight="medium" color="accent" style={styles.label}>
        {LABEL}
      </Text>
      <Icon name="chevron-right" color="accent" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,
    marginTop: 4,
    marginBottom: -12,
    paddingVertical: metrics.gap,
    borderTopWidth: 1,
  },
  label: { flex: 1 },
});

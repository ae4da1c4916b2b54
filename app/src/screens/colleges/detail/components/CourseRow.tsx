import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '~/components/Icon';
import { Tappable } from '~/components/Tappable';
import { Text } from '~/components/Text';
import { courseLabel, listOf } from '~/data/directory/labels';
import { useAppearance } from '~/styles/appearance';

import type { CollegePage, PageCourse } from '../page';
import { seatsLabel } from '../wording';
import { SeatFigures } from './SeatFigures';

interface CourseRowProps {
  page: CollegePage;
  course: PageCourse;
  /** Shown first, whether or not it is one of the student's quotas. */
  leadQuota?: string;
  first: boolean;
  onOpen: (courseCode: string, quota?: string) => void;
}

export const CourseRow = memo(function CourseRow(props: CourseRowProps) {
  const { page, course, leadQuota, first, onOpen } = props;
  const { colors } = useAppearance();
  const own = course.quotas.filter(({ access }) => access === 'own');
  const lead = course.quotas.filter(({ quota }) => quota === leadQuota);
  const shown = [...new Set([...lead, ...(own.length > 0 ? own : course.quotas)])];
  const others = course.quotas.filter((seat) => !shown.includes(seat));
  return (
    <Tappable
      onPress={() => onOpen(course.code, leadQuota)}
      style={[styles.row, !first && { borderTopWidth: 1, borderColor: colors.border }]}
    >
      <View style={styles.title}>
        <View style={styles.words}>
          <Text weight="medium" maxScale={1.7} style={styles.name}>
            {courseLabel(course)}
          </Text>
          <Text size="small" color="quiet">
            {seatsLabel(course.seats)}
          </Text>
        </View>
        <Icon name="chevron-right" size={18} color="quiet" />
      </View>
      {shown.map((seat) => (
        <SeatFigures key={seat.quota} page={page} seat={seat} />
      ))}
      {shown.length === 0 && (
        <Text size="small" color="quiet">
          No closing ranks on record
        </Text>
      )}
      {others.length > 0 && (
        <Text size="tiny" color="quiet">
          Also {listOf(others.map(({ quota }) => quota))} seats, not in your quotas
        </Text>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 12, gap: 8 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 2, marginRight: -4 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  name: { flexGrow: 1, maxWidth: '100%' },
});

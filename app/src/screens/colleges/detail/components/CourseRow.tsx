import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '~/components/Icon';
import { Row } from '~/components/Row';
import { Tappable } from '~/components/Tappable';
import { Caption, Hint, Text } from '~/components/Text';
import { courseLabel, listOf } from '~/data/directory/labels';

import type { CollegePage, PageCourse } from '../page';
import { seatsLabel } from '../wording';
import { CourseSheet } from './CourseSheet';
import { SeatFigures } from './SeatFigures';

interface CourseRowProps {
  page: CollegePage;
  course: PageCourse;
  /** Shown first, whether or not it is one of the student's quotas. */
  leadQuota?: string;
  first: boolean;
}

export const CourseRow = memo(function CourseRow(props: CourseRowProps) {
  const { page, course, leadQuota, first } = props;
  const [open, setOpen] = useState(false);
  const own = course.quotas.filter(({ access }) => access === 'own');
  const lead = course.quotas.filter(({ quota }) => quota === leadQuota);
  const shown = [...new Set([...lead, ...(own.length > 0 ? own : course.quotas)])];
  const others = course.quotas.filter((seat) => !shown.includes(seat));
  return (
    <Tappable
      onPress={() => setOpen(true)}
      edge="border"
      style={[styles.row, !first && styles.later]}
    >
      <Row gap={2} style={styles.title}>
        <Row wrap rowGap={0} style={styles.words}>
          <Text weight="medium" maxScale={1.7} flex="grow">
            {courseLabel(course)}
          </Text>
          <Hint>{seatsLabel(course.seats)}</Hint>
        </Row>
        <Icon name="chevron-right" size={18} color="quiet" />
      </Row>
      {shown.map((seat) => (
        <SeatFigures key={seat.quota} page={page} seat={seat} />
      ))}
      {shown.length === 0 && <Hint>No closing ranks on record</Hint>}
      {others.length > 0 && (
        <Caption>Also {listOf(others.map(({ quota }) => quota))} seats, not in your quotas</Caption>
      )}
      {open && (
        <CourseSheet
          page={page}
          course={course}
          leadQuota={leadQuota}
          onClose={() => setOpen(false)}
        />
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 12, gap: 8 },
  later: { borderTopWidth: 1 },
  title: { marginRight: -4 },
  words: { flex: 1, alignItems: 'baseline' },
});

import { StyleSheet, View } from 'react-native';

import { Card } from '~/components/Card';
import { Row } from '~/components/Row';
import { Caption, Heading } from '~/components/Text';
import { metrics } from '~/styles/theme';

import type { CollegePage, PageCourse } from '../page';
import { CourseRow } from './CourseRow';

interface CourseGroupProps {
  title: string;
  page: CollegePage;
  courses: readonly PageCourse[];
  /** Set for the courses that the student came for. */
  lead?: { quota?: string };
}

export function CourseGroup({ title, page, courses, lead }: CourseGroupProps) {
  return (
    <View style={styles.group}>
      <Row wrap style={styles.head}>
        <Heading size="body" maxScale={1.3} flex="grow">
          {title}
        </Heading>
        <Caption maxScale={1.3}>Closing rank by year</Caption>
      </Row>
      <Card edge="primary" style={[styles.card, lead && { borderWidth: metrics.border }]}>
        {courses.map((course, index) => (
          <CourseRow
            key={course.code}
            page={page}
            course={course}
            leadQuota={lead?.quota}
            first={index === 0}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: metrics.gap, paddingTop: 4 },
  head: { alignItems: 'baseline', rowGap: 0 },
  card: { paddingVertical: 0, gap: 0 },
});

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '~/components/Card';
import { Row } from '~/components/Row';
import { Tag } from '~/components/Tag';
import { Tappable } from '~/components/Tappable';
import { Hint, Text } from '~/components/Text';
import { CodeAndDegrees } from '~/components/TwinNote';
import type { IndexedCollege } from '~/data/directory/collegeIndex';
import { managementLabel, placeLabel } from '~/data/directory/labels';
import { metrics } from '~/styles/theme';

interface CollegeRowProps {
  college: IndexedCollege;
  /** The courses of the list's filter, which lead the college's page. */
  courseCodes: readonly string[];
}

export const CollegeRow = memo(function CollegeRow({ college, courseCodes }: CollegeRowProps) {
  const navigation = useNavigation();
  const course =
    courseCodes.filter((code) => college.courseCodes.includes(code)).join() || undefined;
  return (
    <Tappable
      onPress={() => navigation.navigate('College', { id: college.id, course })}
      style={styles.row}
    >
      <Card gap={4}>
        <Text weight="medium" maxScale={1.6}>
          {college.name}
        </Text>
        <Row wrap rowGap={4}>
          <Hint flex="grow">{placeLabel(college)}</Hint>
          {college.management && <Tag label={managementLabel(college.management)} />}
        </Row>
        {college.twins.length > 0 && <CodeAndDegrees college={college} />}
      </Card>
    </Tappable>
  );
});

const styles = StyleSheet.create({ row: { marginBottom: metrics.gap } });

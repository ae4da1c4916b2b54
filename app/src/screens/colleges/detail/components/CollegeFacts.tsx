import { StyleSheet, View } from 'react-native';

import { formatCount } from '@mcg/core';

import { Fact } from '~/components/Fact';
import { Tag } from '~/components/Tag';
import { Heading, Text } from '~/components/Text';
import { managementLabel, placeLabel } from '~/data/directory/labels';
import { metrics } from '~/styles/theme';

import type { CollegePage } from '../page';
import { totalSeatsLabel } from '../wording';

export function CollegeFacts({ page }: { page: CollegePage }) {
  const { college, courses, seats } = page;
  return (
    <View style={styles.facts}>
      {/* Any larger, and a long word in a name breaks in two on a small phone. */}
      <Heading size="title" maxScale={1.3}>
        {college.name}
      </Heading>
      {college.management && <Tag label={managementLabel(college.management)} tone="accent" />}
      <Fact icon="map-pin" text={placeLabel(college)} />
      {college.established !== null && (
        <Fact icon="calendar" text={`Established ${college.established}`} />
      )}
      {courses.length > 0 && (
        <Fact
          icon="book-open"
          text={`${formatCount(courses.length, 'course')} · ${totalSeatsLabel(page)}`}
        />
      )}
      {seats.uncounted > 0 && seats.uncounted < courses.length && (
        <Text size="tiny" color="quiet" style={styles.footnote}>
          Seats not known for {formatCount(seats.uncounted, 'course')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: -metrics.gap, paddingLeft: 26 },
  facts: { gap: metrics.gap, paddingBottom: 4 },
});

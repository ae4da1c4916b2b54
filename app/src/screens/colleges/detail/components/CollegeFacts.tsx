import { StyleSheet } from 'react-native';

import { type CollegeFacts as Facts, formatCount, isMccCode } from '@mcg/core';

import { Box } from '~/components/Box';
import { Fact } from '~/components/Fact';
import { Icon } from '~/components/Icon';
import { Row, TappableRow } from '~/components/Row';
import { Tag } from '~/components/Tag';
import { Caption, Heading, Text } from '~/components/Text';
import { CodeAndDegrees } from '~/components/TwinNote';
import { managementLabel, placeLabel } from '~/data/directory/labels';
import { useListedCollege } from '~/data/directory/useCollege';
import { metrics } from '~/styles/theme';

import type { CollegePage } from '../page';
import { useCollegeNavigation } from '../useCollegeNavigation';
import { totalSeatsLabel } from '../wording';

/** Any larger, and a long word in a name breaks in two on a small phone. */
const TITLE_SCALE = 1.3;

export function CollegeTitle({ college }: { college: Facts }) {
  return (
    <Box gap={2}>
      <Heading size="title" maxScale={TITLE_SCALE}>
        {college.name}
      </Heading>
      <Text color="quiet" maxScale={TITLE_SCALE}>
        {placeLabel(college)}
      </Text>
    </Box>
  );
}

export function CollegeFacts({ page }: { page: CollegePage }) {
  const { college, courses, seats } = page;
  const twins = useListedCollege(college.id)?.twins ?? [];
  const { open } = useCollegeNavigation();
  const degrees = [...new Set(courses.map(({ degree }) => degree))];
  const code = isMccCode(college.id) ? `MCC code ${college.id}` : null;
  return (
    <Box gap={metrics.gap}>
      {(college.management ?? code) && (
        <Row wrap>
          {college.management && <Tag label={managementLabel(college.management)} tone="accent" />}
          {code && <Tag label={code} />}
        </Row>
      )}
      {college.established !== null && (
        <Fact size="small" icon="calendar" text={`Established ${college.established}`} />
      )}
      {courses.length > 0 && (
        <Fact
          size="small"
          icon="book-open"
          text={`${formatCount(courses.length, 'course')} · ${totalSeatsLabel(page)}`}
        />
      )}
      {seats.uncounted > 0 && seats.uncounted < courses.length && (
        <Caption style={styles.footnote}>
          Seats not known for {formatCount(seats.uncounted, 'course')}
        </Caption>
      )}
      {twins.length > 0 && degrees.length > 0 && (
        <Fact size="small" icon="award" text={`Under this code: ${degrees.join(', ')}`} />
      )}
      {twins.map((twin) => (
        <TappableRow
          key={twin.id}
          role="link"
          onPress={() => open({ id: twin.id })}
          edge="border"
          style={styles.twin}
        >
          <Box fill>
            <Text size="small" weight="medium">
              Same name, another code
            </Text>
            <CodeAndDegrees college={twin} />
          </Box>
          <Icon name="chevron-right" size={18} color="quiet" />
        </TappableRow>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: -metrics.gap, paddingLeft: 26 },
  twin: {
    gap: 0,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: metrics.border,
    borderRadius: metrics.cardRadius,
  },
});

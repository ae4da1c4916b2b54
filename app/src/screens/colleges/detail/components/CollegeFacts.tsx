import { StyleSheet, View } from 'react-native';

import { type CollegeFacts as Facts, formatCount, isMccCode } from '@mcg/core';

import { Fact } from '~/components/Fact';
import { Icon } from '~/components/Icon';
import { Row } from '~/components/Row';
import { Tag } from '~/components/Tag';
import { Tappable } from '~/components/Tappable';
import { Heading, Text } from '~/components/Text';
import { CodeAndDegrees } from '~/components/TwinNote';
import { managementLabel, placeLabel } from '~/data/directory/labels';
import { useTwins } from '~/data/directory/useColleges';
import { useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

import type { CollegePage } from '../page';
import { useOpenCollege } from '../useOpenCollege';
import { totalSeatsLabel } from '../wording';

/** Any larger, and a long word in a name breaks in two on a small phone. */
const TITLE_SCALE = 1.3;

export function CollegeTitle({ college }: { college: Facts }) {
  return (
    <View style={styles.title}>
      <Heading size="title" maxScale={TITLE_SCALE}>
        {college.name}
      </Heading>
      <Text color="quiet" maxScale={TITLE_SCALE}>
        {placeLabel(college)}
      </Text>
    </View>
  );
}

export function CollegeFacts({ page }: { page: CollegePage }) {
  const { college, courses, seats } = page;
  const { colors } = useAppearance();
  const twins = useTwins(college.id);
  const open = useOpenCollege();
  const degrees = [...new Set(courses.map(({ degree }) => degree))];
  const code = isMccCode(college.id) ? `MCC code ${college.id}` : null;
  return (
    <View style={styles.facts}>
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
        <Text size="tiny" color="quiet" style={styles.footnote}>
          Seats not known for {formatCount(seats.uncounted, 'course')}
        </Text>
      )}
      {twins.length > 0 && degrees.length > 0 && (
        <Fact size="small" icon="award" text={`Under this code: ${degrees.join(', ')}`} />
      )}
      {twins.map((twin) => (
        <Tappable
          key={twin.id}
          role="link"
          onPress={() => open({ id: twin.id })}
          style={[styles.twin, { borderColor: colors.border }]}
        >
          <View style={styles.words}>
            <Text size="small" weight="medium">
              Same name, another code
            </Text>
            <CodeAndDegrees college={twin} />
          </View>
          <Icon name="chevron-right" size={18} color="quiet" />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: 2 },
  facts: { gap: metrics.gap },
  footnote: { marginTop: -metrics.gap, paddingLeft: 26 },
  twin: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: metrics.border,
    borderRadius: metrics.cardRadius,
  },
  words: { flex: 1 },
});

import { StyleSheet } from 'react-native';

import { Box } from '~/components/Box';
import { useAnnouncement } from '~/components/LiveText';
import { Row } from '~/components/Row';
import { Hint, Text } from '~/components/Text';

import type { CollegePage } from '../page';
import { reachHeadline } from '../wording';

const SHARES = [
  { key: 'within', label: 'within', color: 'good' },
  { key: 'near', label: 'near', color: 'caution' },
  { key: 'out', label: 'out of reach', color: 'outline' },
  { key: 'unmarked', label: 'with no closing rank for you', color: 'border' },
] as const;

export function ReachSummary({ page, year }: { page: CollegePage; year: number }) {
  const shares = SHARES.map((share) => ({ ...share, count: page.tally[share.key] })).filter(
    ({ count }) => count > 0
  );
  const [lead, rest] = reachHeadline(page, year);
  const { courses, tally } = page;
  const headlineSaysAll =
    courses.length === 1 ||
    (tally.well === 0 && [tally.within, tally.unmarked].includes(courses.length));
  useAnnouncement(`${lead} ${rest}`);
  return (
    <Box aria-live="polite" edge="border" gap={10} style={styles.summary}>
      <Text maxScale={1.5}>
        <Text size="title" weight="bold" maxScale={1.5}>
          {lead}
        </Text>
        {`\n${rest}`}
      </Text>
      {!headlineSaysAll && (
        <Row gap={3}>
          {shares.map(({ key, count, color }) => (
            <Box key={key} ground={color} style={[styles.share, { flex: count }]} />
          ))}
        </Row>
      )}
      {!headlineSaysAll && (
        <Row wrap gap={12} rowGap={2}>
          {shares.map(({ key, count, label, color }) => (
            <Row key={key} gap={5} style={styles.entry}>
              <Box ground={color} style={styles.dot} />
              <Hint flex="shrink">
                {count} {label}
                {key === 'within' &&
                  tally.well > 0 &&
                  ` (${tally.well === count && count > 1 ? 'all' : tally.well} well within)`}
              </Hint>
            </Row>
          ))}
        </Row>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: 12, borderBottomWidth: 1 },
  share: { height: 8, borderRadius: 4 },
  entry: { maxWidth: '100%' },
  dot: { width: 8, height: 8, borderRadius: 4 },
});

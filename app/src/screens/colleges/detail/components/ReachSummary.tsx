import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '~/components/LiveText';
import { Text } from '~/components/Text';
import { useAppearance } from '~/styles/appearance';

import type { CollegePage } from '../page';
import { reachHeadline } from '../wording';

const SHARES = [
  { key: 'within', label: 'within', color: 'good' },
  { key: 'near', label: 'near', color: 'caution' },
  { key: 'out', label: 'out of reach', color: 'outline' },
  { key: 'unmarked', label: 'with no closing rank for you', color: 'border' },
] as const;

export function ReachSummary({ page, year }: { page: CollegePage; year: number }) {
  const { colors } = useAppearance();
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
    <View aria-live="polite" style={[styles.summary, { borderColor: colors.border }]}>
      <Text maxScale={1.5}>
        <Text size="title" weight="bold" maxScale={1.5}>
          {lead}
        </Text>
        {`\n${rest}`}
      </Text>
      {!headlineSaysAll && (
        <View style={styles.bar}>
          {shares.map(({ key, count, color }) => (
            <View
              key={key}
              style={[styles.share, { flex: count, backgroundColor: colors[color] }]}
            />
          ))}
        </View>
      )}
      {!headlineSaysAll && (
        <View style={styles.legend}>
          {shares.map(({ key, count, label, color }) => (
            <View key={key} style={styles.entry}>
              <View style={[styles.dot, { backgroundColor: colors[color] }]} />
              <Text size="small" color="quiet" style={styles.label}>
                {count} {label}
                {key === 'within' &&
                  tally.well > 0 &&
                  ` (${tally.well === count && count > 1 ? 'all' : tally.well} well within)`}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingBottom: 12, borderBottomWidth: 1 },
  bar: { flexDirection: 'row', gap: 3 },
  share: { height: 8, borderRadius: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 2 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flexShrink: 1 },
});

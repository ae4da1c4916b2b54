import { StyleSheet, View } from 'react-native';

import { formatCount } from '@mcg/core';

import { DirectoryBanners } from '~/components/DirectoryBanners';
import { Disclaimer } from '~/components/Disclaimer';
import { Notice } from '~/components/Notice';
import { Tappable } from '~/components/Tappable';
import { Caption, Text } from '~/components/Text';
import { choosesCourses, chosenCourses } from '~/data/directory/courses';
import { courseLabel } from '~/data/directory/labels';
import { useHiddenManagements } from '~/data/directory/useEstimate';
import { metrics } from '~/styles/theme';

import {
  describeCoverage,
  describeFilters,
  describeLateRank,
  describeMissingRounds,
} from '../wording';
import { AddAll } from './AddAll';
import type { Estimate } from './useResults';
import { useResultsNavigation } from './useResultsNavigation';

const HIDDEN_AT = {
  central: 'at Central colleges',
  unknown: 'where the management is not known',
};

function HiddenRows({ estimate }: { estimate: Estimate }) {
  const { changeSearch } = useResultsNavigation(estimate);
  const { data: hidden = [] } = useHiddenManagements(estimate.scope);
  if (hidden.length === 0) return null;
  const parts = hidden.map(
    ({ management, matches }) =>
      `${formatCount(matches, 'match', 'matches')} ${HIDDEN_AT[management]}`
  );
  const managements = [...estimate.search.managements, ...hidden.map((one) => one.management)];
  return (
    <Notice
      tone="quiet"
      text={`Your filter leaves out ${parts.join(' and ')}.`}
      action={{ label: 'Add them', onPress: () => changeSearch({ managements }) }}
    />
  );
}

function UnmatchedCourses({ estimate }: { estimate: Estimate }) {
  const { search, view, directory, matchedCourses = [] } = estimate;
  const { changeView } = useResultsNavigation(estimate);
  const unmatched = chosenCourses(search, directory.courses).filter(
    ({ code }) => !matchedCourses.includes(code)
  );
  const isPlainList = view.show === 'all' && view.college === '';
  if (!isPlainList || matchedCourses.length === 0 || unmatched.length === 0) return null;
  const names =
    unmatched.length <= 2
      ? unmatched.map(courseLabel).join(' or ')
      : `${unmatched.length} of your courses`;
  return (
    <Tappable onPress={() => changeView({ show: 'courses' })} style={styles.unmatched}>
      <Text size="small">
        {`No match in ${names}. `}
        <Text size="small" weight="medium" color="accent">
          See how far off
        </Text>
      </Text>
    </Tappable>
  );
}

/** What the rows cover, and what they leave out. It scrolls away above them. */
export function ResultsNotes({
  estimate,
  leftOut,
}: {
  estimate: Estimate;
  leftOut: readonly string[];
}) {
  const { search, view, directory, history, counts } = estimate;
  const filters = describeFilters(search, directory);
  const lateRank = history && counts?.matches ? describeLateRank(history, search, directory) : null;
  const hasCourses = choosesCourses(search);
  return (
    <View style={styles.notes}>
      <Disclaimer />
      <View style={styles.coverage}>
        <Caption flex="fill">
          {filters !== '' && <Text size="tiny" weight="medium">{`${filters} · `}</Text>}
          {describeCoverage(search, directory)}
          {hasCourses && view.show !== 'courses' && describeMissingRounds(search, directory)}
        </Caption>
        <AddAll estimate={estimate} />
      </View>
      <DirectoryBanners />
      {leftOut.map((sentence) => (
        <Notice key={sentence} tone="caution" text={`Left out of this search: ${sentence}`} />
      ))}
      {lateRank && <Notice tone="caution" text={lateRank} />}
      {search.managements.length > 0 && <HiddenRows estimate={estimate} />}
      {hasCourses && <UnmatchedCourses estimate={estimate} />}
    </View>
  );
}

const styles = StyleSheet.create({
  unmatched: { justifyContent: 'center', marginVertical: -6 },
  coverage: { flexDirection: 'row', alignItems: 'center' },
  notes: { gap: 6, paddingBottom: metrics.gap },
});

import { StyleSheet, View } from 'react-native';

import { formatCount } from '@mcg/core';

import { Button } from '~/components/Button';
import { Heading, Text } from '~/components/Text';
import { choosesCourses } from '~/data/directory/courses';
import { useWiderSearches } from '~/data/directory/useEstimate';
import { metrics } from '~/styles/theme';

import { useSpecialtyCards } from './CourseList';
import { SpecialtyCard } from './SpecialtyCard';
import type { Estimate } from './useResults';
import { useResultsNavigation } from './useResultsNavigation';

function ChosenCourses({ estimate }: { estimate: Estimate }) {
  const { cards } = useSpecialtyCards(estimate);
  return (
    <View>
      {cards?.map((card) => (
        <SpecialtyCard key={card.specialty.name} card={card} estimate={estimate} />
      ))}
    </View>
  );
}

/** Says how far off the chosen courses were, and offers the searches that do list something. */
export function NoMatches({ estimate }: { estimate: Estimate }) {
  const { search, directory } = estimate;
  const { changeSearch } = useResultsNavigation(estimate);
  const { data: wider } = useWiderSearches(search, directory.years);
  return (
    <View style={styles.page}>
      <Heading>No colleges in previous data for this rank and filters</Heading>
      {choosesCourses(search) && <ChosenCourses estimate={estimate} />}
      {wider && (
        <Text color="quiet">
          {wider.length > 0
            ? 'These wider searches have matches:'
            : 'No seat open to you in these quotas closed this late. Check your rank, category and quotas, and look at your state’s counselling.'}
        </Text>
      )}
      {wider?.map(({ label, search: loosened, matches }) => (
        <Button
          key={label}
          label={`${label} (${formatCount(matches, 'match', 'matches')})`}
          variant="secondary"
          onPress={() => changeSearch(loosened)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ page: { gap: metrics.gap, paddingVertical: metrics.gap } });

import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Heading } from '~/components/Text';
import { LIST_PROPS } from '~/components/list';
import { Loading } from '~/components/states';
import { ALL_COURSES, choosesCourses, groupLabel } from '~/data/directory/courses';
import { useCourseCounts } from '~/data/directory/useEstimate';
import { metrics } from '~/styles/theme';

import { SpecialtyCard } from './SpecialtyCard';
import { type SpecialtyLines, bySpecialty } from './byCourse';
import type { Estimate } from './useResults';

/** `cards` is undefined while the counts are read. */
export function useSpecialtyCards({ scope, wellFrom, directory }: Estimate) {
  const { data: counts, error, refetch } = useCourseCounts(scope, wellFrom);
  const { data: wider } = useCourseCounts(
    choosesCourses(scope) ? { ...scope, ...ALL_COURSES, managements: [] } : null,
    wellFrom
  );
  const cards = useMemo(
    () => counts && bySpecialty(scope, directory.courses, counts, wider),
    [scope, directory, counts, wider]
  );
  return { cards, error, retry: refetch };
}

const sectionOf = (card: SpecialtyLines | undefined) =>
  card && (card.hasMatch ? groupLabel(card.specialty.group) : 'No match');

export function CourseList({ estimate, header }: { estimate: Estimate; header: ReactElement }) {
  const { cards, error, retry } = useSpecialtyCards(estimate);
  return (
    <FlashList
      {...LIST_PROPS}
      data={cards}
      keyExtractor={({ specialty }) => specialty.name}
      renderItem={({ item, index }) => (
        <>
          {sectionOf(item) !== sectionOf(cards?.[index - 1]) && (
            <Heading size="small" color="quiet" style={styles.section}>
              {sectionOf(item)}
            </Heading>
          )}
          <SpecialtyCard card={item} estimate={estimate} />
        </>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<Loading error={error} onRetry={retry} />}
    />
  );
}

const styles = StyleSheet.create({ section: { paddingBottom: metrics.gap } });

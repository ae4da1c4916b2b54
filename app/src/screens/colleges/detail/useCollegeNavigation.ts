import { useNavigation, useRoute } from '@react-navigation/native';

import type { StackParams, StackProps } from '~/navigation/types';

export function useCollegeNavigation() {
  const navigation = useNavigation<StackProps<'College'>['navigation']>();
  const { params } = useRoute<StackProps<'College'>['route']>();
  const { id, course, quota, ...search } = params;
  return {
    /** Opens another college over this one, for the same candidate. */
    open: (other: StackParams['College']) => navigation.push('College', { ...search, ...other }),
    /** Takes the search's candidate out of the address. Without `year`, the address keeps its own. */
    showOwnCandidate: (year?: number) =>
      navigation.replaceParams({ id, course, quota, year: year?.toString() ?? params.year }),
  };
}

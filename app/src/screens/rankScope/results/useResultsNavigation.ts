import { useNavigation } from '@react-navigation/native';

import type { ResultsView, Search } from '@mcg/core';

import { ALL_COURSES } from '~/data/directory/courses';
import type { StackProps } from '~/navigation/types';

import { addressOf, viewParams } from '../address';
import { useEditSearch } from '../useEditSearch';
import type { Estimate } from './useResults';

/** The ways from one list of results to another. Each is a change of address. */
export function useResultsNavigation({ search, view, directory }: Estimate) {
  const navigation = useNavigation<StackProps<'Estimate'>['navigation']>();
  const edit = useEditSearch();
  const address = (change: Partial<Search>, shown: ResultsView) => ({
    ...addressOf({ ...search, ...change }, directory),
    ...viewParams(shown),
  });
  return {
    edit: () => edit(addressOf(search, directory)),
    changeView: (change: Partial<ResultsView>) =>
      navigation.setParams(viewParams({ ...view, ...change })),
    changeSearch: (change: Partial<Search>) => navigation.replaceParams(address(change, view)),
    /** On a screen of its own, so that Back returns to the courses. */
    openCourse: (code: string, managements = search.managements) =>
      navigation.push(
        'Estimate',
        address({ ...ALL_COURSES, courseCodes: [code], managements }, { ...view, show: 'all' })
      ),
  };
}

import { StackActions, useNavigation } from '@react-navigation/native';

import type { SearchParams } from '~/navigation/types';

/** Goes back to the form, and presets it. */
export function useEditSearch(): (params: SearchParams) => void {
  const navigation = useNavigation();
  return (params) =>
    navigation.dispatch(StackActions.popTo('Home', { screen: 'RankScope', params }));
}

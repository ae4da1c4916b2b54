import { type RouteProp, StackActions, useNavigation, useRoute } from '@react-navigation/native';

import type { StackParams } from '~/navigation/types';

/** Opens another college over this one, for the same candidate. */
export function useOpenCollege() {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<StackParams, 'College'>>();
  return (other: StackParams['College']) =>
    navigation.dispatch(
      StackActions.push('College', { ...params, course: undefined, quota: undefined, ...other })
    );
}

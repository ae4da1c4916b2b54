import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { useStudent } from '~/data/account/useStudent';

import { progressOf } from './progress';
import type { Records } from './records';

const noSubscription = () => () => undefined;

/** What the phone holds. A screen that is not in front is not redrawn for each pick. */
export function useRecords(): Records {
  const { sitting } = useStudent();
  return useSyncExternalStore(useIsFocused() ? sitting.subscribe : noSubscription, sitting.read);
}

/** Both parts from the phone's records, which it refreshes whenever its screen comes in front. */
export function useAssessment() {
  const { sitting } = useStudent();
  const records = useRecords();
  const { refetch, isFetching } = useQuery({
    queryKey: ['assessment'],
    queryFn: () => sitting.refresh().then(() => null),
    subscribed: useIsFocused(),
  });
  const parts = useMemo(() => progressOf(records), [records]);
  return { records, parts, error: isFetching ? null : records.failure, refetch };
}

export const useStartPart = (onSuccess: () => void) =>
  useMutation({ mutationFn: useStudent().sitting.start, onSuccess });
export const useSubmitPart = (onSuccess: () => void) =>
  useMutation({ mutationFn: useStudent().sitting.submit, onSuccess });

import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useStudent } from '~/data/account/useStudent';

import { progressOf } from './progress';
import type { Records } from './records';

const CHECK_EVERY_MS = 30_000;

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
    // A query with no data joins the fetch that is under way, so Refresh would not ask again.
    initialData: null,
    subscribed: useIsFocused(),
  });
  // A student who waits on a screen for staff to give them time sees it without a tap.
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(sitting.checkForChanges, CHECK_EVERY_MS);
      return () => clearInterval(timer);
    }, [sitting])
  );
  const parts = useMemo(() => progressOf(records), [records]);
  return { records, parts, error: isFetching ? null : records.failure, refetch };
}

export const useStartPart = (onSuccess: () => void) =>
  useMutation({ mutationFn: useStudent().sitting.start, onSuccess });
export const useSubmitPart = (onSuccess: () => void) =>
  useMutation({ mutationFn: useStudent().sitting.submit, onSuccess });

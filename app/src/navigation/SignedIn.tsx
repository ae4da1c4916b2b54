import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, memo, useDeferredValue, useEffect, useMemo } from 'react';

import type { User } from '@mcg/core';

import { OverlayHost } from '~/components/OverlayHost';
import type { Student } from '~/data/account/sessions';
import { useInstitute } from '~/data/account/useInstitute';
import { StudentContext } from '~/data/account/useStudent';
import { useAttemptUpkeep } from '~/data/assessment/useAttemptUpkeep';
import { useChoiceUpkeep } from '~/data/choices/useChoices';
import { DirectoryProvider, useDirectoryUpkeep } from '~/data/directory/useDirectory';
import { useSavedSearchUpkeep } from '~/data/savedSearches';
import { onWakeUp } from '~/platform/wakeUps';
import { EstimateScreen } from '~/screens/rankScope/EstimateScreen';
import { SavedSearchesScreen } from '~/screens/rankScope/SavedSearchesScreen';

import { HomeTabs } from './HomeTabs';
import { Stack } from './Stack';
import { gates } from './gates';
import * as later from './laterScreens';

export const SCREENS = (
  <>
    <Stack.Screen name="Home" component={HomeTabs} options={{ headerShown: false }} />
    <Stack.Screen name="College" getComponent={later.getCollegeScreen} layout={gates.colleges} />
    <Stack.Group screenLayout={gates.rankScope}>
      <Stack.Screen name="Estimate" component={EstimateScreen} />
      <Stack.Screen name="Compare" getComponent={later.getCompareScreen} />
      <Stack.Screen name="SavedSearches" component={SavedSearchesScreen} />
      <Stack.Screen name="Choices" getComponent={later.getChoicesScreen} />
    </Stack.Group>
    <Stack.Group screenLayout={gates.assessment}>
      <Stack.Screen name="Part" getComponent={later.getPartScreen} />
      <Stack.Screen name="Result" getComponent={later.getResultScreen} />
    </Stack.Group>
  </>
);

interface SignedInProps {
  student: Student;
  user: User;
  children: ReactNode;
}

/** Keeps current what screens read offline, so that opening one makes no request. */
const Upkeep = memo(function Upkeep() {
  useDirectoryUpkeep();
  useAttemptUpkeep();
  useInstitute();
  useSavedSearchUpkeep();
  useChoiceUpkeep();
  return null;
});

/** What runs for as long as one student is signed in. Their queries are dropped at sign-out. */
export function SignedIn({ student, user, children }: SignedInProps) {
  const signedIn = useMemo(() => ({ student, user }), [student, user]);
  // The first screen does not wait for the upkeep's requests to leave.
  const isDrawn = useDeferredValue(true, false);

  useEffect(() => {
    // A refusal signs the student out; any other failure leaves the stored account in force.
    const renew = () => void student.api.refresh().catch(() => undefined);
    renew();
    return onWakeUp(renew);
  }, [student]);

  useEffect(() => student.sitting.run(), [student]);
  useEffect(() => onWakeUp(student.sitting.wake), [student]);

  return (
    <StudentContext value={signedIn}>
      <QueryClientProvider client={student.queries}>
        {isDrawn && <Upkeep />}
        <DirectoryProvider>
          <OverlayHost>{children}</OverlayHost>
        </DirectoryProvider>
      </QueryClientProvider>
    </StudentContext>
  );
}

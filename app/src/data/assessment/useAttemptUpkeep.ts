import { useEffect } from 'react';

import { useStudent, useUser } from '~/data/account/useStudent';
import { onWakeUp } from '~/platform/wakeUps';

/** Finds a part that was started on another phone or reopened by staff, whichever screen is open. */
export function useAttemptUpkeep(): void {
  const { sitting } = useStudent();
  const isEntitled = useUser().entitlements.includes('assessment');
  useEffect(() => {
    if (!isEntitled) return;
    sitting.findAttempts();
    return onWakeUp(sitting.findAttempts);
  }, [sitting, isEntitled]);
}

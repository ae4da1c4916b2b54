import { Notice } from '~/components/Notice';
import { useStudent } from '~/data/account/useStudent';
import { refusalsToShow } from '~/data/assessment/records';
import { useRecords } from '~/data/assessment/useAssessment';

import { describeRefused } from '../wording';

/** Stays, across restarts too, until the student says that they have read it. */
export function RefusedNotice() {
  const { sitting } = useStudent();
  const refused = refusalsToShow(useRecords());
  if (refused.length === 0) return null;
  return (
    <Notice
      tone="accent"
      text={describeRefused(refused)}
      action={{ label: 'OK', onPress: () => void sitting.forgetRefused(refused) }}
    />
  );
}

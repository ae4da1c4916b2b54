import type { AssessmentPart } from '@mcg/core';

import { Button } from '~/components/Button';
import { Notice } from '~/components/Notice';
import { useRecords, useStartPart } from '~/data/assessment/useAssessment';

import { formatDuration } from '../wording';

export function StartPart({ part, onStarted }: { part: AssessmentPart; onStarted: () => void }) {
  const start = useStartPart(onStarted);
  const isUnconfirmed = useRecords().unconfirmedStart?.partId === part.id && !start.isPending;
  const cause = start.error?.message;
  return (
    <>
      <Notice text="The timer cannot be paused, even if you close the app. There are no right answers: pick what is true of you." />
      {cause && <Notice tone="accent" text={isUnconfirmed ? cause : `Could not start. ${cause}`} />}
      {isUnconfirmed && (
        <Notice
          tone="caution"
          text={`Your last Start was not confirmed, and no question was shown. You get the full ${formatDuration(part.durationSec)} when you start again on this phone.`}
        />
      )}
      <Button
        label="Start"
        icon="play"
        busy={start.isPending}
        onPress={() => start.mutate(part.id)}
      />
    </>
  );
}

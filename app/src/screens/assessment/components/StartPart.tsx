import type { AssessmentPart } from '@mcg/core';

import { Button } from '~/components/Button';
import { Notice } from '~/components/Notice';
import { useRecords, useStartPart } from '~/data/assessment/useAssessment';

import { formatDuration } from '../wording';

export function StartPart({ part, onStarted }: { part: AssessmentPart; onStarted: () => void }) {
  const start = useStartPart(onStarted);
  const isUnconfirmed = useRecords().unconfirmedStart?.partId === part.id && !start.isPending;
  const { error } = start;
  const unconfirmed = `Your last Start was not confirmed, and no question was shown. You get the full ${formatDuration(part.durationSec)} when you start again on this phone.`;
  return (
    <>
      {isUnconfirmed ? (
        <Notice
          tone={error ? 'accent' : 'caution'}
          text={error ? `${error.message}\n${unconfirmed}` : unconfirmed}
        />
      ) : (
        <Notice text="The timer cannot be paused, even if you close the app. There are no right answers: pick what is true of you." />
      )}
      {error && !isUnconfirmed && (
        <Notice tone="accent" text={`Could not start. ${error.message}`} />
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

import { z } from 'zod';

import type { Snapshots } from '~/data/storage/snapshots';

const placeSchema = z.object({ attemptId: z.string(), questionId: z.string() });

/** The question that the student last had open. Only one part runs at a time, so one is enough. */
export async function loadPlace(snapshots: Snapshots) {
  let place = await snapshots.read('place', placeSchema);
  return {
    questionIn: (attemptId: string) => (place?.attemptId === attemptId ? place.questionId : null),
    moveTo(attemptId: string, questionId: string) {
      place = { attemptId, questionId };
      // A lost place costs the student a few taps and no answer.
      snapshots.write('place', place).catch(() => undefined);
    },
  };
}

import { randomUUID } from 'node:crypto';

import type { PartId } from '@mcg/core';

import { Refusal } from '../http/refusal';
import type { Services } from '../http/services';
import { closeAttempts, closedAt } from './closing';
import { lockAttempts } from './locks';
import { loadPart, newestQuestionSetId } from './questionSets';

/** Starts the part's timer. A part that has begun is left as it is. */
export function startPart({ db, now }: Services, studentId: string, partId: PartId): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const [first] = await lockAttempts(trx, 'studentId', [studentId]);
    const startedAt = now();
    if (partId === 'P2') {
      if (!first || closedAt(first, startedAt) === null) throw new Refusal('part_locked');
      // Recorded before Part 2 exists, so that a late answer to Part 1 has the result scored again.
      await closeAttempts(trx, [first], startedAt);
    }
    const questionSetId = first?.questionSetId ?? (await newestQuestionSetId(trx));
    const endsAt = startedAt + (await loadPart(trx, questionSetId, partId)).durationSec * 1000;
    await trx
      .insertInto('attempts')
      .values({ id: randomUUID(), studentId, partId, questionSetId, startedAt, endsAt })
      .onConflict((conflict) => conflict.columns(['studentId', 'partId']).doNothing())
      .execute();
  });
}

import type { Database } from '../database/tables';
import { lockAttempts } from './locks';

/**
 * Deletes a student's attempts, answers and result, and returns the number of attempts. Answers
 * still queued on a phone then get 404, since new attempts have new ids.
 */
export function resetAssessment(db: Database, studentId: string): Promise<number> {
  return db.transaction().execute(async (trx) => {
    const attempts = await lockAttempts(trx, 'studentId', [studentId]);
    await trx.deleteFrom('attempts').where('studentId', '=', studentId).execute();
    await trx.deleteFrom('results').where('studentId', '=', studentId).execute();
    return attempts.length;
  });
}

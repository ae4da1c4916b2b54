import type { Answer } from '@mcg/core';

import type { Database } from '~/data/storage/Database';

export interface QueuedAnswer extends Answer {
  id: number;
  /** The server's code, if it refused this answer. */
  refusal: string | null;
}

export interface QueuedSubmit {
  attemptId: string;
  /** As it was at the tap, so that an old submit cannot close a part that staff have reopened. */
  timesReopened: number;
}

const COLUMNS = `id, attempt_id AS attemptId, question_id AS questionId, option_key AS optionKey,
  saved_at AS savedAt, refusal`;

/** One student's rows. Each change is one statement, so a kill leaves it done or not done. */
export function queueTables(db: Database, userId: string) {
  return {
    answers: () =>
      db.getAllAsync<QueuedAnswer>(
        `SELECT ${COLUMNS} FROM queued_answers WHERE user_id = ? ORDER BY id`,
        [userId]
      ),
    async addAnswer(answer: Answer): Promise<QueuedAnswer> {
      const { lastInsertRowId } = await db.runAsync(
        `INSERT INTO queued_answers (user_id, attempt_id, question_id, option_key, saved_at)
         VALUES (?, ?, ?, ?, ?)`,
        [userId, answer.attemptId, answer.questionId, answer.optionKey, answer.savedAt]
      );
      return { ...answer, id: lastInsertRowId, refusal: null };
    },
    markRefused: (id: number, code: string) =>
      db.runAsync('UPDATE queued_answers SET refusal = ? WHERE id = ?', [code, id]),
    removeAnswers: (ids: number[]) =>
      db.runAsync('DELETE FROM queued_answers WHERE id IN (SELECT value FROM json_each(?))', [
        JSON.stringify(ids),
      ]),

    submits: () =>
      db.getAllAsync<QueuedSubmit>(
        `SELECT attempt_id AS attemptId, times_reopened AS timesReopened
         FROM queued_submits WHERE user_id = ?`,
        [userId]
      ),
    addSubmit: ({ attemptId, timesReopened }: QueuedSubmit) =>
      db.runAsync(
        'INSERT OR REPLACE INTO queued_submits (user_id, attempt_id, times_reopened) VALUES (?, ?, ?)',
        [userId, attemptId, timesReopened]
      ),
    removeSubmit: ({ attemptId, timesReopened }: QueuedSubmit) =>
      db.runAsync(
        'DELETE FROM queued_submits WHERE user_id = ? AND attempt_id = ? AND times_reopened = ?',
        [userId, attemptId, timesReopened]
      ),
  };
}

export type QueueTables = ReturnType<typeof queueTables>;

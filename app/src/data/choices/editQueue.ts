import type { ChoiceEdit } from '@mcg/core';

import type { Database } from '~/data/storage/Database';

export interface QueuedEdit {
  /** Grows with each edit on this phone, and is never used again. */
  number: number;
  edit: ChoiceEdit;
}

/** One student's edits that the server has not confirmed, in SQLite. */
export const editQueue = (db: Database, userId: string) => ({
  async readAfter(number: number): Promise<QueuedEdit[]> {
    const rows = await db.getAllAsync<{ number: number; json: string }>(
      'SELECT number, json FROM queued_choice_edits WHERE user_id = ? AND number > ? ORDER BY number',
      [userId, number]
    );
    return rows.map(({ number, json }) => ({ number, edit: JSON.parse(json) as ChoiceEdit }));
  },

  /** One statement, so that all of the edits are stored or none. */
  async append(edits: ChoiceEdit[]): Promise<QueuedEdit[]> {
    const { lastInsertRowId } = await db.runAsync(
      'INSERT INTO queued_choice_edits (user_id, json) SELECT ?, value FROM json_each(?) ORDER BY key',
      [userId, JSON.stringify(edits)]
    );
    return edits.map((edit, index) => ({
      number: lastInsertRowId - (edits.length - 1 - index),
      edit,
    }));
  },

  deleteUpTo: (number: number) =>
    db.runAsync('DELETE FROM queued_choice_edits WHERE user_id = ? AND number <= ?', [
      userId,
      number,
    ]),
});

export type EditQueue = ReturnType<typeof editQueue>;

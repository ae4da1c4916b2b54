import { isDeepStrictEqual } from 'node:util';

import type { Database } from '../../database/tables';
import { Problems } from '../problems';
import { type ChangeOptions, type Listed, distinctStudents, findChanges } from './changes';
import { prepareSaving } from './saving';

export interface ClassListOptions extends ChangeOptions {
  /** Where to write generated passwords, if not beside the class list. */
  passwords?: string;
}

/** Works out what the class lists change. Nothing is written before `prepare` and its `save`. */
export async function planClassLists(
  db: Database,
  lists: Listed[][],
  options: ClassListOptions,
  problems: Problems
) {
  const rows = distinctStudents(lists, problems);
  const changes = await findChanges(db, rows, options, problems);
  const { added, updates, notes } = changes;

  /** Another command may change these students while their passwords are being hashed. */
  async function isStillRight(trx: Database) {
    const conflicts = new Problems();
    const now = await findChanges(trx, rows, options, conflicts);
    return conflicts.isEmpty && isDeepStrictEqual(now, changes);
  }

  return {
    outcome: {
      added: added.length,
      changed: updates.map(
        ({ description }) =>
          () =>
            description
      ),
      unchanged: rows.length - added.length - updates.length,
    },
    notes,
    /** Hashes the new passwords, which is slow and so comes before the transaction. */
    prepare: (onProgress: (message: string) => void) =>
      prepareSaving(db, changes, { passwordsPath: options.passwords, isStillRight, onProgress }),
  };
}

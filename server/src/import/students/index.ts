import type { Database } from '../../database/tables';
import type { Place, Problems } from '../problems';
import { type ChangeOptions, findChanges } from './changes';
import type { ListedStudent } from './columns';
import { prepareSaving } from './saving';

export interface ClassListOptions extends ChangeOptions {
  /** Where to write generated passwords, if not beside the class list. */
  passwords?: string;
}

/** Works out what the class lists change. Nothing is written before `prepare` and its `save`. */
export async function planClassLists(
  db: Database,
  lists: (ListedStudent & Place)[][],
  options: ClassListOptions,
  problems: Problems
) {
  const changes = await findChanges(db, lists, problems);
  return {
    outcome: changes.outcome,
    notes: changes.notes,
    /** Hashes the new passwords, which is slow and so comes before the transaction. */
    prepare: (onProgress: (message: string) => void) =>
      prepareSaving(db, changes, options.passwords, onProgress),
  };
}

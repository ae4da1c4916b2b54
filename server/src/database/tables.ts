import type { Kysely, Transaction } from 'kysely';

import type { AssessmentTables } from '../assessment/tables';
import type { AccountTables } from '../auth/tables';
import type { DirectoryTables } from '../directory/tables';
import type { Instant, Json } from './columns';

export interface Tables extends AccountTables, DirectoryTables, AssessmentTables {
  /** Always one row. A null `noticesUrl` means the default. */
  institute: { id: 1 } & Record<'name' | 'contact' | 'noticesUrl' | 'privacyUrl', string | null>;
  /** Always one row, which `/health` overwrites to learn whether a write succeeds. */
  healthCheck: { filler: string };
  /** `search` holds a `Search`. */
  savedSearches: { id: string; studentId: string; name: string; search: Json; createdAt: Instant };
  /** `items` holds the `Choice`s in order, and `editIds` the ids of the latest edits. */
  choiceLists: { studentId: string; version: string; items: Json; editIds: Json };
}

export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

import type { Kysely, Transaction } from 'kysely';

import type { AssessmentTables } from '../assessment/tables';
import type { AccountTables } from '../auth/tables';
import type { DirectoryTables } from '../directory/tables';
import type { Instant, Json } from './columns';

export interface Tables extends AccountTables, DirectoryTables, AssessmentTables {
  /** Always one row. A null `noticesUrl` means the default. */
  institute: { id: 1; name: string | null; contact: string | null; noticesUrl: string | null };
  /** `search` holds a `Search`. */
  savedSearches: { id: string; studentId: string; name: string; search: Json; createdAt: Instant };
}

export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

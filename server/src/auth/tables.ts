import type { Generated } from 'kysely';

import type { Flag, Instant } from '../database/columns';

export interface AccountTables {
  /** Deleting a student deletes all that is theirs. */
  students: {
    id: string;
    /** Unique, as `emailSchema` spells it. */
    email: string;
    name: string;
    /** Unique. */
    enrollmentId: string;
    /** Separated by spaces: `colleges rankScope`. */
    entitlements: string;
    active: Flag;
    sample: Generated<Flag>;
    passwordHash: string;
    createdAt: Instant;
  };
  tokens: { hash: string; studentId: string; expiresAt: Instant };
  resetCodes: { studentId: string; codeHash: string; expiresAt: Instant };
  throttles: { key: string; tries: number; expiresAt: Instant };
}

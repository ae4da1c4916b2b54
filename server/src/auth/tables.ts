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
  /** A trigger deletes a disabled student's tokens when the account is enabled again. */
  tokens: { hash: string; studentId: string; expiresAt: Instant };
  /** A used code stays until it expires, so that a reset whose reply was lost can be repeated. */
  resetCodes: { studentId: string; codeHash: string; expiresAt: Instant; usedAt: Instant | null };
  throttles: { key: string; tries: number; expiresAt: Instant };
}

import type { Generated, Kysely, Transaction } from 'kysely';

import type { CollegeCourse, CollegeFacts, Course, Cutoff, PartId, Result } from '@mcg/core';

/** Milliseconds since 1970, UTC. */
type Instant = number;
/** SQLite has no booleans. */
type Flag = 0 | 1;
type Json = string;

export interface Tables {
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
  /** Always one row. A null `noticesUrl` means the default. */
  institute: { id: 1; name: string | null; contact: string | null; noticesUrl: string | null };

  /** Deleting a college or a course deletes its seats and cutoffs. */
  colleges: CollegeFacts;
  courses: Course;
  seats: CollegeCourse;
  /** Keyed by college, course, year, round, quota and category. */
  cutoffs: Omit<Cutoff, 'id'>;
  /** The quotas that staff declared beyond the built-in ones. */
  quotas: { name: string };
  /** One row for each year that has cutoffs. `markDirectoryChanged` keeps it. */
  cutoffYears: { year: number; version: string; updatedAt: Instant };
  /** Always one row. `markDirectoryChanged` keeps it. A retired sample is never put back. */
  directory: { id: 1; version: string; updatedAt: Instant; sample: Flag; sampleRetired: Flag };

  /** A set's content never changes. New attempts get the one with the highest `position`. */
  questionSets: { id: string; position: number; content: Json };
  /** At most one for each student and part. It is in progress while `submittedAt` is null. */
  attempts: {
    id: string;
    studentId: string;
    partId: PartId;
    questionSetId: string;
    startedAt: Instant;
    endsAt: Instant;
    submittedAt: Instant | null;
  };
  answers: { attemptId: string; questionId: string; optionKey: string; savedAt: Instant };
  /** `findings` holds `Findings`, and is null while the result is pending. */
  results: {
    studentId: string;
    state: Result['state'];
    findings: Json | null;
    readyAt: Instant | null;
  };

  /** `search` holds a `Search`. */
  savedSearches: { id: string; studentId: string; name: string; search: Json; createdAt: Instant };
}

export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

import type { CollegeCourse, CollegeFacts, Course, Cutoff } from '@mcg/core';

import type { Flag, Instant } from '../database/columns';

export interface DirectoryTables {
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
}

import type { CollegeCourse, CollegeFacts, Cost, Course, Cutoff } from '@mcg/core';

import type { Flag, Instant } from '../database/columns';

export type InferredFact = 'name' | 'state' | 'city' | 'management';

export interface DirectoryTables {
  /** Deleting a college or a course deletes its seats and cutoffs. */
  colleges: CollegeFacts;
  courses: Course;
  seats: CollegeCourse;
  /** Keyed by college, course, year, round, quota and category. */
  cutoffs: Omit<Cutoff, 'id'>;
  aliases: { collegeId: string; alias: string };
  /** A key cannot be null, so an empty `courseCode` or `quota` stands for all. */
  costs: Cost & { courseCode: string; quota: string };
  /** The quotas that staff declared beyond the built-in ones. */
  quotas: { name: string };

  /** MCC's institute list. A code's earlier texts stay, since older results use them. */
  listedInstitutes: DirectoryTables['instituteTexts'] & { code: string; latest: Flag };
  /** Each way in which allotments have named an institute. See `instituteText`. */
  instituteTexts: { id: string; key: string; text: string };
  /**
   * The closing ranks of each such text, and the college that they count for. Keeping them apart
   * lets a later file or answer join or part texts, so that the order of imports does not matter.
   */
  allottedRanks: Omit<Cutoff, 'id'> & { textId: string };
  /** The facts that were last read from a college's text. A stored fact that differs is staff's. */
  inferredColleges: { id: string } & { [Fact in InferredFact]: CollegeFacts[Fact] | null };
  /** `collegeId` may itself be a former id. A merge that is not `byStaff` is made anew each time. */
  mergedColleges: { formerId: string; collegeId: string; byStaff: Flag };
  /** The pairs that staff have said are two colleges. */
  distinctColleges: { collegeId: string; otherId: string };
  /** The labels that staff have taught, without case, spaces or punctuation. */
  courseLabels: { label: string; degree: string; name: string };
  /** At most one row, for `undo`. */
  lastChange: { id: 1; description: string; madeAt: Instant; reversal: string };

  /** One row for each year that has cutoffs. `markDirectoryChanged` keeps it. */
  cutoffYears: { year: number; version: string; updatedAt: Instant };
  /** Always one row. `markDirectoryChanged` keeps it. A retired sample is never put back. */
  directory: { id: 1; version: string; updatedAt: Instant; sample: Flag; sampleRetired: Flag };
}

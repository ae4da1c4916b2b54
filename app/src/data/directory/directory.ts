import { type Course, MANAGEMENT_FILTERS, type ManagementFilter, isStrayRound } from '@mcg/core';

import type { Database } from '~/data/storage/Database';

import { readJson, sql } from './sql';

interface StoredDirectory {
  courses: Course[];
  states: string[];
  managements: ManagementFilter[];
  quotas: string[];
  /** Latest first. Empty until staff have loaded cutoffs. */
  years: number[];
  /** At how many colleges a course has a cutoff in a round. None has no entry. */
  courseRounds: { year: number; courseCode: string; round: number; colleges: number }[];
  /** For each college that staff merged into another, the id of that other. */
  mergedColleges: Record<string, string>;
  updatedAt: string;
  sample: boolean;
  /** False while a first download has stored the colleges, and not yet their cutoffs. */
  complete: boolean;
}

/** What the cache holds, and so what a filter can offer. */
export interface CachedDirectory extends StoredDirectory {
  /** For each year, the rounds that have any cutoff, in order. */
  rounds: Record<number, number[]>;
  /** The years that lack a regular round which an earlier year has. */
  partialYears: number[];
  /** The latest year that is not partial. */
  defaultYear: number | undefined;
}

function yearsOnRecord({ years, courseRounds }: StoredDirectory) {
  const roundsOf = (wanted: (year: number) => boolean) => [
    ...new Set(courseRounds.filter(({ year }) => wanted(year)).map(({ round }) => round)),
  ];
  const rounds = Object.fromEntries(
    years.map((year) => [year, roundsOf((other) => other === year).sort((a, b) => a - b)])
  );
  const partialYears = years.filter((year) =>
    roundsOf((other) => other < year).some(
      (round) => !isStrayRound(round) && !rounds[year]?.includes(round)
    )
  );
  return { rounds, partialYears, defaultYear: years.find((year) => !partialYears.includes(year)) };
}

/** Null until a first download has stored the colleges. */
export async function readDirectory(db: Database): Promise<CachedDirectory | null> {
  const found = await readJson<StoredDirectory>(
    db,
    sql`SELECT json_object(
          'courses', (
            SELECT json_group_array(json_object('code', code, 'name', name, 'degree', degree))
            FROM courses),
          'states', (SELECT json_group_array(DISTINCT state) FROM colleges),
          'managements', (
            SELECT json_group_array(DISTINCT coalesce(management, 'unknown')) FROM colleges),
          'quotas', json(quotas),
          'years', (SELECT json_group_array(year ORDER BY year DESC) FROM years),
          'courseRounds', (
            SELECT json_group_array(json_object(
              'year', year, 'courseCode', course_code, 'round', round, 'colleges', colleges))
            FROM course_rounds),
          'mergedColleges', (SELECT json_group_object(old_id, college_id) FROM merged_colleges),
          'updatedAt', updated_at,
          'sample', json(iif(sample, 'true', 'false')),
          'complete', json(iif(complete, 'true', 'false'))
        ) AS json FROM directory`
  );
  return (
    found && {
      ...found,
      ...yearsOnRecord(found),
      states: found.states.sort(),
      managements: MANAGEMENT_FILTERS.filter((name) => found.managements.includes(name)),
    }
  );
}

/** The year whose closing rank a row shows beside `year`'s: the latest other that is not partial. */
export const yearBeside = (year: number, { years, partialYears }: CachedDirectory) =>
  years.find((other) => other !== year && !partialYears.includes(other));

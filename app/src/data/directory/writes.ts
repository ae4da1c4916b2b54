import type { Directory, PackedCutoffs } from '@mcg/core';

import { type Sql, sql } from './sql';

/** One statement that reads a JSON list is many times faster than one statement for each row. */
const each = (rows: object) => sql`json_each(${JSON.stringify(rows)})`;

/** Replaces all but the cutoffs. */
export function directoryWrites(directory: Directory, etag: string | null, complete: boolean) {
  const { updatedAt, sample, quotas, colleges, courses, seats, costs } = directory;
  const years = directory.years.map(({ year }) => year);
  return [
    sql`DELETE FROM directory`,
    sql`INSERT INTO directory (etag, updated_at, sample, quotas, complete)
        VALUES ${[etag, updatedAt, Number(sample), JSON.stringify(quotas), Number(complete)]}`,
    sql`DELETE FROM colleges`,
    sql`INSERT INTO colleges
        SELECT value ->> 'id', value ->> 'name', value ->> 'state', value ->> 'city',
          value ->> 'management', value ->> 'established', coalesce(value -> 'aliases', '[]')
        FROM ${each(colleges)}`,
    sql`DELETE FROM courses`,
    sql`INSERT INTO courses
        SELECT value ->> 'code', value ->> 'name', value ->> 'degree' FROM ${each(courses)}`,
    sql`DELETE FROM college_courses`,
    sql`INSERT INTO college_courses
        SELECT value ->> 'collegeId', value ->> 'courseCode', value ->> 'seats' FROM ${each(seats)}`,
    sql`DELETE FROM costs`,
    sql`INSERT INTO costs
        SELECT value ->> 'collegeId', value ->> 'courseCode', value ->> 'quota', value ->> 'item',
          value ->> 'low', value ->> 'high', value ->> 'unit', value ->> 'declaredOn'
        FROM ${each(costs)}`,
    sql`DELETE FROM merged_colleges`,
    sql`INSERT INTO merged_colleges SELECT key, value FROM ${each(directory.mergedColleges)}`,
    ...yearDeletes(sql`year IN (SELECT year FROM years WHERE year NOT IN ${years})`),
  ];
}

const yearDeletes = (which: Sql) => [
  sql`DELETE FROM cutoffs WHERE ${which}`,
  sql`DELETE FROM course_rounds WHERE ${which}`,
  sql`DELETE FROM years WHERE ${which}`,
];

/** Replaces one year's cutoffs. */
export const yearWrites = ({ year, version, seats }: PackedCutoffs): Sql[] => [
  ...yearDeletes(sql`year = ${year}`),
  sql`INSERT INTO years VALUES (${year}, ${version})`,
  sql`INSERT INTO cutoffs
      SELECT ${year}, seat.value ->> 0, seat.value ->> 1, seat.value ->> 2,
        cutoff.value ->> 0, cutoff.value ->> 1, cutoff.value ->> 2
      FROM ${each(seats)} AS seat, json_each(seat.value, '$[3]') AS cutoff`,
  sql`INSERT INTO course_rounds
      SELECT year, course_code, round, count(DISTINCT college_id) FROM cutoffs
      WHERE year = ${year} GROUP BY course_code, round`,
];

import type { CollegeFacts, Course, Eligibility } from '@mcg/core';

import type { Database } from '~/data/storage/Database';

import { readJson } from './readJson';
import { CLOSING_FIELDS, type Seat, type SeatClosing, closingsSql } from './seats';

export interface ComparedSeat extends Seat {
  college: Omit<CollegeFacts, 'id' | 'established'>;
  course: Pick<Course, 'name' | 'degree'>;
  /** The course's whole intake. */
  intake: number | null;
  /** One for each year in which the seat had a cutoff open to the student. */
  closings: SeatClosing[];
}

/** In the order asked for, without the seats of a college or course that the cache lacks. */
export async function readComparison(
  db: Database,
  eligibility: Eligibility,
  seats: readonly Seat[]
): Promise<ComparedSeat[]> {
  const found = await readJson<ComparedSeat[]>(
    db,
    `SELECT json_group_array(json_object(
       'collegeId', colleges.id, 'courseCode', code, 'quota', wanted.value ->> 'quota',
       'college', json_object(
         'name', colleges.name, 'city', city, 'state', state, 'management', management),
       'course', json_object('name', courses.name, 'degree', degree),
       'intake', (SELECT seats FROM college_courses
                  WHERE college_id = colleges.id AND course_code = code),
       'closings', (SELECT json_group_array(json_object(${CLOSING_FIELDS}))
                    FROM ${closingsSql(eligibility)}
                    WHERE college_id = colleges.id AND course_code = code
                      AND quota = wanted.value ->> 'quota')
     ) ORDER BY wanted.key) AS json
     FROM json_each(?) AS wanted
     CROSS JOIN colleges ON colleges.id = wanted.value ->> 'collegeId'
     CROSS JOIN courses ON code = wanted.value ->> 'courseCode'`,
    [JSON.stringify(seats)]
  );
  return found ?? [];
}

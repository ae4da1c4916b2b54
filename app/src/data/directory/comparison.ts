import { type Candidate, type CollegeFacts, type Course, type Seat, seatKey } from '@mcg/core';

import type { Database } from '~/data/storage/Database';

import {
  EVERY_YEAR,
  type SeatClosing,
  closingRanks,
  countedCutoffs,
  seatClosing,
} from './closingRanks';
import { readJson, sql } from './sql';

export interface ComparedSeat extends Seat {
  college: Omit<CollegeFacts, 'id' | 'established'>;
  course: Pick<Course, 'name' | 'degree'>;
  /** The course's whole intake. */
  intake: number | null;
  /** One for each year in which the seat had a cutoff open to the student. */
  closings: SeatClosing[];
}

/**
 * In the order asked for, without the seats of a college or course that the cache lacks. A seat of
 * a merged college follows it, and so two seats can become one.
 */
export async function readComparison(
  db: Database,
  candidate: Candidate,
  seats: readonly Seat[]
): Promise<ComparedSeat[]> {
  const counted = countedCutoffs(candidate);
  const thisSeat = sql`${EVERY_YEAR} AND college_id = colleges.id AND course_code = code
    AND quota = wanted.value ->> 'quota'`;
  const found = await readJson<ComparedSeat[]>(
    db,
    sql`SELECT json_group_array(json_object(
          'collegeId', colleges.id, 'courseCode', code, 'quota', wanted.value ->> 'quota',
          'college', json_object(
            'name', colleges.name, 'city', city, 'state', state, 'management', management),
          'course', json_object('name', courses.name, 'degree', degree),
          'intake', (SELECT seats FROM college_courses
                     WHERE college_id = colleges.id AND course_code = code),
          'closings', (SELECT json_group_array(${seatClosing(counted)})
                       FROM ${closingRanks(counted, thisSeat)} AS seat)
        ) ORDER BY wanted.key) AS json
        FROM json_each(${JSON.stringify(seats)}) AS wanted
        JOIN colleges ON colleges.id = coalesce(
          (SELECT college_id FROM merged_colleges WHERE old_id = wanted.value ->> 'collegeId'),
          wanted.value ->> 'collegeId')
        JOIN courses ON code = wanted.value ->> 'courseCode'`
  );
  return [...new Map(found?.map((seat) => [seatKey(seat), seat])).values()];
}

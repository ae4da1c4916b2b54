import { type Candidate, type CollegeFacts, type Course, type Seat, seatKey } from '@mcg/core';

import { EVERY_YEAR, closingRankIn, countedCutoffs } from '~/data/directory/closingRanks';
import { readJson, sql } from '~/data/directory/sql';
import type { Database } from '~/data/storage/Database';

export interface SeatFacts extends Seat {
  college: Pick<CollegeFacts, 'name' | 'city' | 'state'>;
  course: Pick<Course, 'name' | 'degree'>;
  /** Null when the seat had no allotment in the candidate's categories that year. */
  closingRank: number | null;
}

/** By `seatKey`. Null for a seat that has no cutoff in any year, as after staff removed it. */
export async function readSeatFacts(
  db: Database,
  seats: readonly Seat[],
  candidate: Pick<Candidate, 'category' | 'pwd' | 'stray'>,
  year: number
): Promise<Map<string, SeatFacts | null>> {
  const found = await readJson<SeatFacts[]>(
    db,
    sql`WITH seat AS MATERIALIZED (
          SELECT value ->> 'collegeId' AS college_id, value ->> 'courseCode' AS course_code,
            value ->> 'quota' AS quota
          FROM json_each(${JSON.stringify(seats)}))
        SELECT json_group_array(json_object(
          'collegeId', college_id, 'courseCode', course_code, 'quota', quota,
          'college', json_object('name', colleges.name, 'city', city, 'state', state),
          'course', json_object('name', courses.name, 'degree', degree),
          'closingRank', ${closingRankIn(countedCutoffs(candidate), year)}
        )) AS json
        FROM seat
        JOIN colleges ON colleges.id = college_id
        JOIN courses ON courses.code = course_code
        WHERE EXISTS (
          SELECT 1 FROM cutoffs WHERE ${EVERY_YEAR}
            AND (college_id, course_code, quota) = (seat.college_id, seat.course_code, seat.quota))`
  );
  const facts = new Map<string, SeatFacts | null>(seats.map((seat) => [seatKey(seat), null]));
  for (const seat of found ?? []) facts.set(seatKey(seat), seat);
  return facts;
}

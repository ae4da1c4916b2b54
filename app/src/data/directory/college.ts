import type { Candidate, CollegeFacts, Cost, Course, Seat } from '@mcg/core';

import type { Database } from '~/data/storage/Database';

import {
  EVERY_YEAR,
  type SeatClosing,
  type SeatCutoff,
  closingRanks,
  countedCutoffs,
  seatClosing,
} from './closingRanks';
import { costsAt } from './costs';
import { readJson, sql } from './sql';

const COLLEGE_FIELDS = sql`'id', colleges.id, 'name', name, 'state', state, 'city', city,
  'management', management, 'established', established`;

/** All that the cache holds on one college. */
export interface CollegeRecord {
  college: CollegeFacts;
  courses: (Course & { seats: number | null })[];
  costs: Cost[];
  /** Of every round and category. */
  cutoffs: (Omit<Seat, 'collegeId'> & SeatCutoff)[];
  /** The cutoffs that count for `candidate`. */
  closings: SeatClosing[];
  candidate: Candidate;
}

/** Null for an unknown id. The former id of a merged college gives the college as it is now. */
export async function readCollege(
  db: Database,
  linkedId: string,
  candidate: Candidate
): Promise<CollegeRecord | null> {
  const id = sql`coalesce(
    (SELECT college_id FROM merged_colleges WHERE old_id = ${linkedId}), ${linkedId})`;
  const counted = countedCutoffs(candidate);
  const here = sql`${EVERY_YEAR} AND college_id = ${id}`;
  const found = await readJson<Omit<CollegeRecord, 'candidate'>>(
    db,
    sql`SELECT json_object(
          'college', json_object(${COLLEGE_FIELDS}),
          'courses', (
            SELECT json_group_array(
              json_object('code', code, 'name', courses.name, 'degree', degree, 'seats', seats))
            FROM college_courses JOIN courses ON code = course_code WHERE college_id = ${id}),
          'costs', json(${costsAt(id)}),
          'cutoffs', (
            SELECT json_group_array(json_object('courseCode', course_code, 'quota', quota,
              'year', year, 'round', round, 'category', category, 'closingRank', closing_rank))
            FROM cutoffs WHERE ${here}),
          'closings', (
            SELECT json_group_array(${seatClosing(counted)})
            FROM ${closingRanks(counted, here)} AS seat)
        ) AS json FROM colleges WHERE id = ${id}`
  );
  return found && { ...found, candidate };
}

export type RankedCollege = CollegeFacts & { closingRank: number };

/** The colleges with a closing rank for `candidate` in one course, quota and year, hardest first. */
export async function readRankedColleges(
  db: Database,
  { courseCode, quota, year }: Omit<Seat, 'collegeId'> & { year: number },
  candidate: Candidate
): Promise<RankedCollege[]> {
  // Naming the colleges lets SQLite use the key of `cutoffs`, and not read the whole year.
  const thisCourse = sql`year = ${year} AND course_code = ${courseCode} AND quota = ${quota}
    AND college_id IN (SELECT college_id FROM college_courses WHERE course_code = ${courseCode})`;
  const ranked = await readJson<RankedCollege[]>(
    db,
    sql`SELECT json_group_array(
          json_object(${COLLEGE_FIELDS}, 'closingRank', closing_rank) ORDER BY closing_rank, college_id
        ) AS json
        FROM ${closingRanks(countedCutoffs(candidate), thisCourse)}
        JOIN colleges ON colleges.id = college_id`
  );
  return ranked ?? [];
}

export type ListedCollege = CollegeFacts & { aliases: string[]; courseCodes: string[] };

export async function readColleges(db: Database): Promise<ListedCollege[]> {
  const colleges = await readJson<ListedCollege[]>(
    db,
    sql`SELECT json_group_array(json_object(${COLLEGE_FIELDS}, 'aliases', json(aliases), 'courseCodes', (
          SELECT json_group_array(course_code) FROM college_courses WHERE college_id = colleges.id
        ))) AS json FROM colleges`
  );
  return colleges ?? [];
}

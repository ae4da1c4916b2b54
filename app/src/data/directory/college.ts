import type { CollegeFacts, Course, PackedCutoffs } from '@mcg/core';

import type { Database } from '~/data/storage/Database';

import { readJson } from './readJson';
import { CLOSING_FIELDS, type Candidate, type SeatClosing, closingsSql } from './seats';

const COLLEGE_FIELDS = `'id', colleges.id, 'name', name, 'state', state, 'city', city,
  'management', management, 'established', established`;

interface Allotments {
  courseCode: string;
  quota: string;
  year: number;
  cutoffs: PackedCutoffs['seats'][number][3];
}

/** All that the cache holds on one college. */
export interface CollegeRecord {
  college: CollegeFacts;
  courses: (Course & { seats: number | null })[];
  /** Oldest first, each with the rounds that it has for a course at any college. */
  years: { year: number; rounds: Record<string, number[]> }[];
  allotments: Allotments[];
  /** The cutoffs that count for `candidate`. */
  closings: SeatClosing[];
  candidate: Candidate;
}

/** Null for an unknown id. */
export async function readCollege(
  db: Database,
  id: string,
  candidate: Candidate
): Promise<CollegeRecord | null> {
  const found = await readJson<Omit<CollegeRecord, 'candidate'>>(
    db,
    `SELECT json_object(
       'college', json_object(${COLLEGE_FIELDS}),
       'courses', (
         SELECT json_group_array(
           json_object('code', code, 'name', courses.name, 'degree', degree, 'seats', seats))
         FROM college_courses JOIN courses ON code = course_code WHERE college_id = colleges.id),
       'years', (
         SELECT json_group_array(json_object('year', year, 'rounds', json(rounds)) ORDER BY year)
         FROM editions WHERE live),
       'allotments', (
         SELECT json_group_array(json_object(
           'courseCode', course_code, 'quota', quota, 'year', year, 'cutoffs', json(cutoffs)))
         FROM editions CROSS JOIN seats ON edition = editions.id
         WHERE live AND college_id = colleges.id),
       'closings', (
         SELECT json_group_array(json_object(${CLOSING_FIELDS}))
         FROM ${closingsSql(candidate)} WHERE college_id = colleges.id)
     ) AS json FROM colleges WHERE id = ?`,
    [id]
  );
  return found && { ...found, candidate };
}

export type RankedCollege = CollegeFacts & { closingRank: number };

/** The colleges with a closing rank for `candidate` in one course, quota and year, hardest first. */
export async function readRankedColleges(
  db: Database,
  { courseCode, quota, year }: Pick<Allotments, 'courseCode' | 'quota' | 'year'>,
  candidate: Candidate
): Promise<RankedCollege[]> {
  const ranked = await readJson<RankedCollege[]>(
    db,
    `SELECT json_group_array(
       json_object(${COLLEGE_FIELDS}, 'closingRank', closing_rank) ORDER BY closing_rank, college_id
     ) AS json
     FROM ${closingsSql(candidate)} CROSS JOIN colleges ON colleges.id = college_id
     WHERE course_code = ? AND quota = ? AND year = ?`,
    [courseCode, quota, year]
  );
  return ranked ?? [];
}

export type ListedCollege = CollegeFacts & { courseCodes: string[] };

export async function readColleges(db: Database): Promise<ListedCollege[]> {
  const colleges = await readJson<ListedCollege[]>(
    db,
    `SELECT json_group_array(json_object(${COLLEGE_FIELDS}, 'courseCodes', (
       SELECT json_group_array(course_code) FROM college_courses WHERE college_id = colleges.id
     ))) AS json FROM colleges`,
    []
  );
  return colleges ?? [];
}

import { PAID_QUOTAS } from '@mcg/core';

import type { Database } from '~/data/storage/Database';

import { type StepCounts, type WellFrom, countSteps } from './marks';
import { type Scope, seatsOf } from './matches';
import { readJson, sql } from './sql';

/** The counts include the paid seats, which `paid` counts again on their own. */
export interface CourseCounts extends StepCounts {
  paid: StepCounts;
  /** The course's largest closing rank, be it in reach or not. */
  lastClosingRank: number;
}

/** By course code. A course with no seat that passes the search's filters is absent. */
export async function readCourseCounts(db: Database, scope: Scope, wellFrom: WellFrom = null) {
  const courses = await readJson<{ code: string; all: number[]; paid: number[]; last: number }[]>(
    db,
    sql`SELECT json_group_array(json(course)) AS json FROM (
          SELECT json_object('code', course_code, 'last', max(closing_rank),
            'all', json_group_array(closing_rank),
            'paid', json_group_array(closing_rank) FILTER (WHERE quota IN ${PAID_QUOTAS})) AS course
          FROM ${await seatsOf(db, scope)} GROUP BY course_code)`
  );
  const count = (closingRanks: number[]) => countSteps(scope.rank, closingRanks, wellFrom);
  return new Map<string, CourseCounts>(
    courses?.map(({ code, all, paid, last }) => [
      code,
      { ...count(all), paid: count(paid), lastClosingRank: last },
    ])
  );
}

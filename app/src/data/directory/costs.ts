import type { Cost } from '@mcg/core';

import type { Database } from '~/data/storage/Database';

import { type Sql, readJson, sql } from './sql';

/** A college's costs, as a JSON list. */
export const costsAt = (collegeId: string | Sql) => sql`(
  SELECT json_group_array(json_object('collegeId', college_id, 'courseCode', course_code,
    'quota', quota, 'item', item, 'low', low, 'high', high, 'unit', unit, 'declaredOn', declared_on))
  FROM costs WHERE college_id = ${collegeId}
)`;

export const readCosts = async (db: Database, collegeId: string): Promise<Cost[]> =>
  (await readJson<Cost[]>(db, sql`SELECT ${costsAt(collegeId)} AS json`)) ?? [];

/** A course and a quota. Null stands for all of them. */
export type CostScope = Pick<Cost, 'courseCode' | 'quota'>;

const covers = (wide: CostScope, narrow: CostScope) =>
  (wide.courseCode === null || wide.courseCode === narrow.courseCode) &&
  (wide.quota === null || wide.quota === narrow.quota);

/**
 * The figures that hold for a scope: of each item, the one declared for the fewest seats. One for
 * the course and another for the quota are both kept, since nothing says which of them wins.
 */
export function costsFor(costs: readonly Cost[], scope: CostScope): Cost[] {
  const holding = costs.filter((cost) => covers(cost, scope));
  return holding.filter(
    (cost) =>
      !holding.some((other) => other !== cost && other.item === cost.item && covers(cost, other))
  );
}

import { type Course, MANAGEMENT_FILTERS, type ManagementFilter } from '@mcg/core';

import type { Database } from '~/data/storage/Database';

import { readJson, sql } from './sql';

/** What the cache holds, and so what a filter can offer. */
export interface CachedDirectory {
  courses: Course[];
  states: string[];
  managements: ManagementFilter[];
  quotas: string[];
  /** Latest first. Empty until staff have loaded cutoffs. */
  years: number[];
  updatedAt: string;
  sample: boolean;
  /** False while a first download has stored the colleges, and not yet their cutoffs. */
  complete: boolean;
}

/** Null until a first download has stored the colleges. */
export async function readDirectory(db: Database): Promise<CachedDirectory | null> {
  const found = await readJson<CachedDirectory>(
    db,
    sql`SELECT json_object(
       'courses', (SELECT json_group_array(json_object('code', code, 'name', name, 'degree', degree))
                   FROM courses),
       'states', (SELECT json_group_array(DISTINCT state) FROM colleges),
       'managements', (SELECT json_group_array(DISTINCT coalesce(management, 'unknown')) FROM colleges),
       'quotas', json(quotas),
       'years', (SELECT json_group_array(year ORDER BY year DESC) FROM years),
       'updatedAt', updated_at,
       'sample', json(iif(sample, 'true', 'false')),
       'complete', json(iif(complete, 'true', 'false'))
     ) AS json FROM directory`
  );
  return (
    found && {
      ...found,
      states: found.states.sort(),
      managements: MANAGEMENT_FILTERS.filter((name) => found.managements.includes(name)),
    }
  );
}

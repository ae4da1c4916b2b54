import { type Database, migrate } from '~/data/storage/Database';

import { FIRST_RELEASE } from './migrations/1-first-release';
import { PLAIN_ROWS } from './migrations/2-plain-rows';

/**
 * An estimate scans a year's cutoffs, and in a browser each page read from disk is slow. So pages
 * are large, and up to 40 MB of them stay in memory. A phone, in WAL mode, keeps its own page size.
 */
export const CACHE_SETTINGS = 'PRAGMA page_size = 32768; PRAGMA cache_size = -40000';

/** A released step never changes; a change is a new step. */
const MIGRATIONS = [FIRST_RELEASE, PLAIN_ROWS];

export async function prepareCache(db: Database): Promise<void> {
  await db.execAsync(CACHE_SETTINGS);
  await migrate(db, MIGRATIONS);
}

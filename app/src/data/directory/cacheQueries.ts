import { type QueryClient, queryOptions } from '@tanstack/react-query';

import type { Database } from '~/data/storage/Database';

import { readColleges } from './college';
import { indexColleges } from './collegeIndex';
import { readDirectory } from './directory';

export const CACHE_KEY = 'directory';

/** The options of a query that reads the cache: it runs again only when the cache is replaced. */
export const cacheQuery = (...key: unknown[]) => ({
  queryKey: [CACHE_KEY, ...key],
  staleTime: Infinity,
});

export const directoryQuery = (db: Database) =>
  queryOptions({ ...cacheQuery('summary'), queryFn: () => readDirectory(db) });

export const collegesQuery = (db: Database) =>
  queryOptions({
    ...cacheQuery('colleges'),
    queryFn: async () => indexColleges(await readColleges(db)),
    structuralSharing: false,
  });

/** Reads what the first screen shows before it is drawn. After a failure the screen reads again. */
export async function readFirstScreen(client: QueryClient, db: Database): Promise<void> {
  const directory = await client.query(directoryQuery(db)).catch(() => null);
  if (directory) await client.query(collegesQuery(db)).catch(() => null);
}

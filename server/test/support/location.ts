import { rmSync } from 'node:fs';

import { makeScratchDir } from './machine';
import { createPostgresDatabase } from './postgres';

export type DatabaseKind = 'sqlite' | 'postgres';

async function inSharedCluster() {
  const clusterUrl = process.env.TEST_POSTGRES_URL;
  if (!clusterUrl) throw new Error('No shared PostgreSQL here: use startPostgres() instead.');
  return createPostgresDatabase(clusterUrl);
}

/** A place for a new database: give it to `openDatabase`, or its `env` to a child process. */
export async function createLocation(kind: DatabaseKind) {
  const databaseUrl = kind === 'postgres' ? await inSharedCluster() : undefined;
  const dataDir = makeScratchDir('data');
  return {
    dataDir,
    databaseUrl,
    env: { DATA_DIR: dataDir, DATABASE_URL: databaseUrl ?? '' },
    remove: () => rmSync(dataDir, { recursive: true, force: true }),
  };
}

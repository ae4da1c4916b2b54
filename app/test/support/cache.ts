import type { Directory, PackedCutoffs } from '@mcg/core';

import { createDownloader } from '~/cache/download';
import { DIRECTORY_MIGRATIONS } from '~/cache/schema';
import { migrate } from '~/storage/Database';

import { nodeDatabase } from './nodeDevice';

interface Content {
  directory: Directory;
  cutoffs: PackedCutoffs[];
}

export async function emptyCache() {
  const db = nodeDatabase();
  await migrate(db, DIRECTORY_MIGRATIONS);
  return db;
}

/** A directory database that has downloaded `content`. */
export async function filledCache({ directory, cutoffs }: Content) {
  const db = await emptyCache();
  await createDownloader(db)({
    directory: async () => ({ etag: null, directory }),
    cutoffs: async (year) => cutoffs.find((packed) => packed.year === year) as PackedCutoffs,
  });
  return db;
}

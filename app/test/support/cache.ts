import type { Directory, PackedCutoffs } from '@mcg/core';

import { createDownloader } from '~/data/directory/download';
import { prepareCache } from '~/data/directory/schema';

import { nodeDatabase } from './nodeDevice';

interface Content {
  directory: Directory;
  cutoffs: PackedCutoffs[];
}

export async function emptyCache() {
  const db = nodeDatabase();
  await prepareCache(db);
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

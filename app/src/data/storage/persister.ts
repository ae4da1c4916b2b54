import {
  type PersistedQuery,
  experimental_createQueryPersister as createQueryPersister,
} from '@tanstack/query-persist-client-core';
import type { z } from 'zod';

import type { Snapshots } from './snapshots';

/** When a restored reply counts as fetched. Zero would mean never, and the reply would be dropped. */
const LONG_AGO = 1;

/**
 * Keeps a query's last reply across launches, as the snapshot `name`. A query that has
 * `persisterFn` as its `persister` shows the stored reply first, and then asks the server.
 * Only the reply is stored, so what an earlier release stored opens whenever `schema` accepts it.
 */
export function persisterOf(snapshots: Snapshots, name: string, schema: z.ZodType) {
  return createQueryPersister<unknown>({
    storage: {
      getItem: () => snapshots.read(name, schema),
      // A full phone can still show what the server sent.
      setItem: (_key, reply) => snapshots.write(name, reply).catch(() => undefined),
      // The next reply replaces one that could not be read.
      removeItem: () => undefined,
    },
    serialize: ({ state }) => state.data,
    deserialize: (data) => ({
      buster: '',
      queryHash: name,
      queryKey: [name],
      state: { data, dataUpdatedAt: LONG_AGO, errorUpdatedAt: 0 } as PersistedQuery['state'],
    }),
    maxAge: Infinity,
    refetchOnRestore: 'always',
  });
}

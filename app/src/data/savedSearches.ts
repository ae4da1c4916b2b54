import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { type NewSavedSearch, type SavedSearch, savedSearchListSchema } from '@mcg/core';

import { failedWith } from '~/api/ApiError';
import type { Student } from '~/data/account/sessions';
import { useStudent } from '~/data/account/useStudent';

const KEY = 'savedSearches';
const STORED_KEY = [KEY, 'stored'];

const readStored = async ({ snapshots }: Student) =>
  (await snapshots.read(KEY, savedSearchListSchema))?.items ?? null;

/** The screen shows the phone's copy alone, so the list is the same online and off. */
function useStore() {
  const student = useStudent();
  const client = useQueryClient();

  async function store(items: SavedSearch[]): Promise<void> {
    await student.snapshots.write(KEY, { items });
    await client.cancelQueries({ queryKey: STORED_KEY });
    client.setQueryData(STORED_KEY, items);
  }

  const fetching = queryOptions({
    queryKey: [KEY, 'fetched'],
    async queryFn({ signal }) {
      const items = await student.api.savedSearches();
      // A list asked for before a change would undo it.
      if (!signal.aborted) await store(items);
      return null;
    },
  });
  return { student, client, store, fetching };
}

export function useSavedSearches() {
  const { student, fetching } = useStore();
  const stored = useQuery({ queryKey: STORED_KEY, queryFn: () => readStored(student) });
  const fetched = useQuery(fetching);
  return {
    /** Null while neither the phone nor the server has a list. */
    searches: stored.data ?? null,
    error: stored.isPending ? null : fetched.error,
    refetch: fetched.refetch,
  };
}

/** Each change is made on the server first, and rejects with a message that is fit to show. */
export function useSavedSearchChanges() {
  const { student, client, store, fetching } = useStore();
  const { api } = student;
  const catchUp = () => void client.query(fetching).catch(() => undefined);

  async function change<Reply>(
    request: Promise<Reply>,
    apply: (items: SavedSearch[], reply: Reply) => SavedSearch[]
  ): Promise<void> {
    const reply = await request.catch((error: unknown) => {
      if (failedWith(error, 'offline')) {
        throw new Error('No connection. Saved searches can be changed only while you are online.');
      }
      // The change may have been made after all, or the list changed on another phone.
      catchUp();
      throw failedWith(error, 'not_found') ? new Error('This search has been deleted.') : error;
    });
    await client.cancelQueries(fetching);
    await store(apply((await readStored(student)) ?? [], reply));
    catchUp();
  }

  const without = (items: SavedSearch[], id: string) => items.filter((item) => item.id !== id);
  const unlessGone = (error: unknown) => {
    if (!failedWith(error, 'not_found')) throw error;
  };

  return {
    save: (search: NewSavedSearch) =>
      change(api.saveSearch(search), (items, saved) => [saved, ...without(items, saved.id)]),
    rename: (id: string, name: string) =>
      change(api.renameSearch(id, name), (items, renamed) =>
        items.map((item) => (item.id === id ? renamed : item))
      ),
    remove: (id: string) =>
      change(api.deleteSearch(id).catch(unlessGone), (items) => without(items, id)),
  };
}

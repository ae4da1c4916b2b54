import pLimit from 'p-limit';

import type { Directory, PackedCutoffs } from '@mcg/core';

import { ApiError, nullIfNotFound } from '~/api/ApiError';
import type { StudentApi } from '~/api/httpApi';
import type { Database } from '~/data/storage/Database';

import { type Sql, readJson, sql, transact } from './sql';
import { directoryWrites, yearWrites } from './writes';

/** How often a download starts over because staff changed the data under it. */
const MAX_TRIES = 3;

export interface DownloadProgress {
  /** The year whose cutoffs are on their way. */
  year: number;
  /** In files: the directory, and one for each year. */
  done: number;
  total: number;
}

type Source = Pick<StudentApi, 'directory' | 'cutoffs'>;

interface Listeners {
  onProgress?: (progress: DownloadProgress) => void;
  /** A first download has stored the colleges, and goes on to their cutoffs. */
  onColleges?: () => void;
}

/** What the cache holds: null before any download. */
const readHeld = (db: Database) =>
  readJson<{ etag: string | null; complete: 0 | 1; versions: Record<number, string> }>(
    db,
    sql`SELECT json_object('etag', etag, 'complete', complete,
          'versions', (SELECT json_group_object(year, version) FROM years)) AS json FROM directory`
  );

const save = (db: Database, writes: Sql[]) =>
  transact(db, writes).catch((cause: unknown) => {
    throw new Error('The college data could not be saved. Free some space, then try again.', {
      cause,
    });
  });

/** A seat of an unlisted college or course would be counted, and yet have no row to show. */
function checkAgainst({ colleges, courses }: Directory, { seats }: PackedCutoffs): void {
  const ids = new Set(colleges.map(({ id }) => id));
  const codes = new Set(courses.map(({ code }) => code));
  if (!seats.every(([id, code]) => ids.has(id) && codes.has(code))) throw new ApiError('bad_reply');
}

/** Brings the cache up to date, whole or not at all. Calls wait their turn, across sign-ins too. */
export function createDownloader(db: Database) {
  /** Kept until they are saved, so that a try after a lost connection fetches only the rest. */
  const fetched = new Map<number, PackedCutoffs>();
  const inTurn = pLimit(1);

  /** Null when staff have changed a year since `directory` was sent. */
  async function fetchYears(
    api: Source,
    directory: Directory,
    heldVersions: Record<number, string>,
    { onProgress }: Listeners
  ): Promise<PackedCutoffs[] | null> {
    const changed: PackedCutoffs[] = [];
    for (const [index, { year, version }] of directory.years.entries()) {
      if (heldVersions[year] === version) continue;
      let cutoffs = fetched.get(year) ?? null;
      if (cutoffs?.version !== version) {
        onProgress?.({ year, done: index + 1, total: directory.years.length + 1 });
        cutoffs = await api.cutoffs(year).catch(nullIfNotFound);
      }
      if (cutoffs?.year !== year || cutoffs.version !== version) return null;
      checkAgainst(directory, cutoffs);
      fetched.set(year, cutoffs);
      changed.push(cutoffs);
    }
    return changed;
  }

  async function download(api: Source, listeners: Listeners) {
    const held = await readHeld(db);
    for (let tries = 0; tries < MAX_TRIES; tries++) {
      const reply = await api.directory(held?.etag ?? null);
      if (!reply) return 'unchanged';
      const { directory, etag } = reply;
      if (!held?.complete) {
        await save(db, directoryWrites(directory, null, false));
        listeners.onColleges?.();
      }
      const years = await fetchYears(api, directory, held?.versions ?? {}, listeners);
      if (!years) continue;
      fetched.clear();
      await save(db, [...directoryWrites(directory, etag, true), ...years.flatMap(yearWrites)]);
      return 'replaced';
    }
    throw new Error('The college data is being updated. Try again in a minute.');
  }

  return (api: Source, listeners: Listeners = {}) => inTurn(download, api, listeners);
}

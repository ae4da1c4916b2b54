import type { Directory, PackedCutoffs } from '@mcg/core';

import type { StudentApi } from '~/api/Api';
import { ApiError, failedWith } from '~/api/ApiError';
import type { Database, SqlValue } from '~/data/storage/Database';

import { toSeatRow } from './seats';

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
type ProgressListener = (progress: DownloadProgress) => void;

async function write(db: Database, view: string, values: SqlValue[]): Promise<void> {
  try {
    await db.runAsync(`INSERT INTO ${view} VALUES (${values.map(() => '?').join()})`, values);
  } catch (cause) {
    throw new Error('The college data could not be saved. Free some space, then try again.', {
      cause,
    });
  }
}

/** A seat of an unlisted college or course would be counted, and yet have no row to show. */
function checkAgainst({ colleges, courses }: Directory, { seats }: PackedCutoffs): void {
  const ids = new Set(colleges.map(({ id }) => id));
  const codes = new Set(courses.map(({ code }) => code));
  if (!seats.every(([id, code]) => ids.has(id) && codes.has(code))) throw new ApiError('bad_reply');
}

/** Tells a round that the data lacks from one in which a college allotted nothing. */
function roundsByCourse({ seats }: PackedCutoffs): Record<string, number[]> {
  const found = new Map<string, Set<number>>();
  for (const [, code, , cutoffs] of seats) {
    const rounds = found.get(code) ?? new Set();
    for (const cutoff of cutoffs) rounds.add(cutoff[0]);
    found.set(code, rounds);
  }
  return Object.fromEntries([...found].map(([code, rounds]) => [code, [...rounds]]));
}

/** A staged year is hidden from reads, and outlasts a failure, so the next try does not fetch it. */
async function stageYears(
  db: Database,
  api: Source,
  directory: Directory,
  onProgress: ProgressListener
): Promise<'staged' | 'outdated'> {
  const held = await db.getAllAsync<Directory['years'][number]>(
    'SELECT year, version FROM editions',
    []
  );
  for (const [index, { year, version }] of directory.years.entries()) {
    if (held.some((edition) => edition.year === year && edition.version === version)) continue;
    onProgress({ year, done: index + 1, total: directory.years.length + 1 });
    const packed = await api.cutoffs(year).catch((error: unknown) => {
      if (failedWith(error, 'not_found')) return null;
      throw error;
    });
    if (packed?.year !== year || packed.version !== version) return 'outdated';
    checkAgainst(directory, packed);
    await write(db, 'incoming_edition', [
      year,
      version,
      JSON.stringify(roundsByCourse(packed)),
      JSON.stringify(packed.seats.map(toSeatRow)),
    ]);
  }
  return 'staged';
}

async function download(db: Database, api: Source, onProgress: ProgressListener) {
  const [held] = await db.getAllAsync<{ etag: string | null }>('SELECT etag FROM directory', []);
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const reply = await api.directory(held?.etag ?? null);
    if (!reply) return 'unchanged';
    if ((await stageYears(db, api, reply.directory, onProgress)) === 'outdated') continue;
    const { updatedAt, sample, quotas, years, colleges, courses, seats } = reply.directory;
    const lists = [quotas, years, colleges, courses, seats].map((list) => JSON.stringify(list));
    await write(db, 'incoming_directory', [reply.etag, updatedAt, Number(sample), ...lists]);
    return 'replaced';
  }
  throw new Error('The college data is being updated. Try again in a minute.');
}

/** Brings the cache up to date, whole or not at all. Calls wait their turn, across sign-ins too. */
export function createDownloader(db: Database) {
  let last: Promise<unknown> = Promise.resolve();
  return (api: Source, onProgress: ProgressListener = () => undefined) => {
    const outcome = last.then(() => download(db, api, onProgress));
    last = outcome.catch(() => undefined);
    return outcome;
  };
}

import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '~/data/storage/Database';

import { LOADING_FAILED } from './loadingFailed';

/** Long enough for the page before a reload to let go. */
const LOCK_WAIT_MS = 3000;
const REOPEN_AFTER_MS = 500;
/** expo-sqlite waits for ever for a worker whose script never came. */
const LOAD_LIMIT_MS = 60_000;

let lock: Promise<void> | null = null;

/** Only one tab can open the browser's SQLite files. This tab holds the lock until it closes. */
function claimForThisTab(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => {
        lock = null;
        reject(new Error('The app is open in another tab. Close that tab, then try again.'));
      });
  });
}

export async function openDatabase(name: string): Promise<Database> {
  await (lock ??= claimForThisTab());
  const opening = new Promise<Database>((resolve, reject) => {
    setTimeout(() => reject(new Error(LOADING_FAILED)), LOAD_LIMIT_MS);
    openDatabaseAsync(name).then(resolve, reject);
  });
  return opening.catch((error: unknown) => {
    if (!String(error).includes('NoModificationAllowedError')) throw error;
    // The worker of the page before this one can outlive it by a moment, and still holds the files.
    // expo-sqlite tries to open them once in a page's life, so the next try takes a new page.
    return new Promise(() => setTimeout(() => window.location.reload(), REOPEN_AFTER_MS));
  });
}

import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '~/data/storage/Database';

/** Long enough for the page before a reload to let go. */
const LOCK_WAIT_MS = 3000;
const REOPEN_AFTER_MS = 500;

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
  return openDatabaseAsync(name).catch((error: unknown) => {
    if (!String(error).includes('NoModificationAllowedError')) throw error;
    // The worker of the page before this one can outlive it by a moment, and still holds the files.
    // expo-sqlite tries to open them once in a page's life, so the next try takes a new page.
    return new Promise(() => setTimeout(() => window.location.reload(), REOPEN_AFTER_MS));
  });
}

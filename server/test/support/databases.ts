import { describe, onTestFinished } from 'vitest';

import { openDatabase } from '../../src/database/open';
import { type DatabaseKind, createLocation } from './location';
import { needs } from './needs';
import { postgresBin } from './postgres';

/** Runs a suite once on SQLite and once on PostgreSQL. */
export function describeOnBothDatabases(name: string, suite: (kind: DatabaseKind) => void) {
  describe(`${name} on SQLite`, () => suite('sqlite'));
  describe.runIf(needs('PostgreSQL', postgresBin))(`${name} on PostgreSQL`, () =>
    suite('postgres')
  );
}

/** A new, migrated database that is closed and removed when the current test ends. */
export async function openTestDatabase(kind: DatabaseKind) {
  const location = await createLocation(kind);
  const db = await openDatabase(location);
  onTestFinished(async () => {
    await db.destroy();
    location.remove();
  });
  return { db, ...location };
}

import { statSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { batched } from '../../src/database/batch';
import { openDatabase } from '../../src/database/open';
import { sqliteFile } from '../../src/database/sqlite';
import { contentsOf } from '../support/contents';
import { describeOnBothDatabases, openTestDatabase } from '../support/databases';
import { createLocation } from '../support/location';
import { freePort } from '../support/machine';
import { needs } from '../support/needs';
import { postgresBin } from '../support/postgres';
import { partOne } from './assessment';
import { signedIn, startServer, times } from './client';
import { startProcess } from './processes';

describeOnBothDatabases('the database', (kind) => {
  test('is set up once when three servers start at the same moment', async () => {
    const { env, remove } = await createLocation(kind);
    onTestFinished(remove);
    const servers = await times(3, () => startProcess({ env }));
    for (const server of servers) expect(server.output()).not.toMatch(/"level":[456]0/);
  });

  test('is refused, and left as it is, when a newer release wrote it', async () => {
    const { db, ...location } = await openTestDatabase(kind);
    await sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`.execute(
      db
    );
    const before = await contentsOf(db);
    await expect(openDatabase(location)).rejects.toThrow(
      /^This database was written by a newer release/
    );
    expect(await contentsOf(db)).toEqual(before);
  });
});

test('the embedded database syncs every commit, and only its owner can read it', async () => {
  const location = await createLocation('sqlite');
  onTestFinished(location.remove);
  const dataDir = join(location.dataDir, 'new');
  const db = await openDatabase({ dataDir });
  onTestFinished(() => db.destroy());

  expect((await sql`pragma synchronous`.execute(db)).rows).toEqual([{ synchronous: 2 }]);
  for (const path of [dataDir, sqliteFile(dataDir), `${sqliteFile(dataDir)}-wal`]) {
    expect(statSync(path).mode & 0o077).toBe(0);
  }
});

test('a new embedded database opens although another process is just creating it', async () => {
  const { dataDir, remove } = await createLocation('sqlite');
  onTestFinished(remove);
  const other = new Sqlite(sqliteFile(dataDir)).exec('begin immediate');
  setTimeout(() => other.close(), 50);

  const db = await openDatabase({ dataDir });
  onTestFinished(() => db.destroy());
  expect((await sql`pragma journal_mode`.execute(db)).rows).toEqual([{ journal_mode: 'wal' }]);
});

test('while staff write to the embedded database, reads go on and an answer waits', async () => {
  const server = await startServer();
  const student = await signedIn(server);
  const attempt = await student.start('P1');
  const [{ id, options }] = partOne.questions;
  const staff = await openDatabase(server);
  onTestFinished(() => staff.destroy());

  const longImport = await staff.startTransaction().execute();
  const answer = student.answer(attempt, id, options[0].key);
  for (let count = 0; count < 20; count++) {
    expect(await student.attempts()).toMatchObject([{ answeredCount: 0 }]);
  }
  await longImport.commit().execute();
  expect((await answer).status).toBe(200);
  expect(await student.attempts()).toMatchObject([{ answeredCount: 1 }]);
});

test.runIf(needs('PostgreSQL', postgresBin))(
  'PostgreSQL does not compile our queries',
  async () => {
    const { db } = await openTestDatabase('postgres');
    expect((await sql`show jit`.execute(db)).rows).toEqual([{ jit: 'off' }]);
  }
);

test('a PostgreSQL that does not answer is reported without its password', async () => {
  const databaseUrl = `postgres://guide:hunter2@127.0.0.1:${await freePort()}/guide`;
  const { message } = await openDatabase({ databaseUrl }).catch((error) => error);
  expect(message).toMatch(/^The database could not be opened: connect ECONNREFUSED/);
  expect(message).not.toContain('hunter2');
});

test('simultaneous calls share a batch, and a failed batch does not stop the next', async () => {
  const batches = [];
  const double = batched(async (numbers) => {
    batches.push(numbers);
    if (numbers.includes(0)) throw new Error('disk full');
    return numbers.map((number) => (number < 0 ? new Error('negative') : number * 2));
  });
  const outcomes = (numbers) =>
    Promise.all(numbers.map((number) => double(number).catch(({ message }) => message)));

  expect(await outcomes([0, 1])).toEqual(['disk full', 'disk full']);
  expect(await outcomes([1, -1, 3])).toEqual([2, 'negative', 6]);
  expect(batches).toEqual([
    [0, 1],
    [1, -1, 3],
  ]);
});

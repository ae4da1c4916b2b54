import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { directorySchema, packedCutoffsSchema } from '@mcg/core';

import { MIGRATIONS } from '../../src/database/migrate';
import { postgresDialect } from '../../src/database/postgres';
import { tablesInOrder } from '../../src/database/schema';
import { sqliteFile } from '../../src/database/sqlite';
import { describeOnBothDatabases, openTestDatabase } from '../support/databases';
import { createLocation } from '../support/location';
import { clientOf, startServer } from './client';

const FIXTURES = new URL('../fixtures/', import.meta.url);
const releases = readdirSync(FIXTURES).filter((name) => name.endsWith('.db.br'));

/** Builds the release's tables on PostgreSQL with its own migrations, and fills them from its file. */
async function restoreInPostgres(file, databaseUrl) {
  const source = new Sqlite(file, { readonly: true });
  const db = new Kysely({ dialect: postgresDialect(databaseUrl) });
  const provider = { getMigrations: async () => MIGRATIONS };
  const last = source.prepare('select max(name) from kysely_migration').pluck().get();
  expect((await new Migrator({ db, provider }).migrateTo(last)).error).toBeUndefined();
  for (const { name } of await tablesInOrder(db)) {
    const rows = source.prepare(`select * from "${name}"`).all();
    await db.deleteFrom(name).execute();
    if (rows.length > 0) await db.insertInto(name).values(rows).execute();
  }
  source.close();
  await db.destroy();
}

async function serveFixture(name, database = 'sqlite') {
  const { dataDir, databaseUrl, remove } = await createLocation(database);
  onTestFinished(remove);
  writeFileSync(sqliteFile(dataDir), brotliDecompressSync(readFileSync(new URL(name, FIXTURES))));
  if (databaseUrl) await restoreInPostgres(sqliteFile(dataDir), databaseUrl);
  const server = await startServer({ dataDir, databaseUrl });
  async function as(email) {
    const student = server.db.selectFrom('students').select('id').where('email', '=', email);
    return clientOf(server, await server.issueToken((await student.executeTakeFirstOrThrow()).id));
  }
  return { server, as };
}

const schemaOf = async (db) =>
  (await sql`select name, sql from sqlite_schema order by name`.execute(db)).rows;

describe.each(releases)('the database that a release wrote (%s)', (name) => {
  test('migrates to the tables of a new one, so no released migration has been edited', async () => {
    const { server } = await serveFixture(name);
    expect(await schemaOf(server.db)).toEqual(
      await schemaOf((await openTestDatabase('sqlite')).db)
    );
  });

  describeOnBothDatabases('once migrated', (database) => {
    test('still serves its directory, saved search and result', async () => {
      const { as } = await serveFixture(name, database);
      const student = await as('student@example.com');

      const { colleges } = directorySchema.parse((await student.get('/directory')).body);
      expect(colleges.map((college) => college.name)).toContain('Riverside Medical College');
      const { seats } = packedCutoffsSchema.parse(
        (await student.get('/cutoffs?format=packed')).body
      );
      expect(seats.length).toBeGreaterThan(0);
      expect((await student.get('/saved-searches')).body.items).toMatchObject([
        { name: 'Sample search', rank: 12_000, category: 'OBC', pwd: true },
      ]);
      // Release 1.0.0 had no choices.
      const choices = name.startsWith('1.0.0') ? [] : [{ collegeName: 'Sample College' }];
      expect((await student.get('/choices')).body.items).toMatchObject(choices);
      expect((await (await as('result@example.com')).get('/result')).body).toMatchObject({
        state: 'ready',
        aim: expect.stringMatching(/^Your aim/),
      });
    });

    test('lets an assessment that had begun be finished and scored with its own questions', async () => {
      const { server, as } = await serveFixture(name, database);
      const student = await as('student@example.com');
      const [first] = await student.attempts();
      expect(first.answeredCount).toBe(3);
      server.clock.advance(Math.max(0, Date.parse(first.endsAt) - server.clock.now()));

      const second = await student.start('P2');
      const { parts } = (await student.get('/assessment/parts')).body;
      for (const [index, attempt] of [first, second].entries()) {
        await Promise.all(
          parts[index].questions.map(({ id, order, options }) =>
            student.answer(
              attempt,
              id,
              options[order % options.length].key,
              Date.parse(first.endsAt)
            )
          )
        );
      }
      await student.submit(second);
      expect((await student.scoredResult()).state).toBe('ready');
    });
  });
});

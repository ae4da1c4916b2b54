import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { openDatabase } from '../../src/database/open';
import { seedSample } from '../../src/sample/seed';
import { clientOf, startServer } from '../api/client';
import { newToken } from '../api/processes';
import { contentsOf } from '../support/contents';
import { openTestDatabase } from '../support/databases';
import { createLocation } from '../support/location';
import { needs } from '../support/needs';
import { postgresBin } from '../support/postgres';
import { addStudent } from '../support/students';
import { runStaff } from './desk';

async function fillEmbedded(dataDir, fill) {
  const db = await openDatabase({ dataDir });
  return fill(db).finally(() => db.destroy());
}

describe.runIf(needs('PostgreSQL', postgresBin))('copy-to-postgres', () => {
  it('copies every row, and students stay signed in with their results', async () => {
    const { dataDir, databaseUrl, env, remove } = await createLocation('postgres');
    onTestFinished(remove);
    const { withResult, token, contents } = await fillEmbedded(dataDir, async (db) => {
      const { withResult } = await seedSample(db);
      await db.updateTable('institute').set({ name: "St. Mary's अकादमी \\" }).execute();
      return { withResult, token: await newToken(db), contents: await contentsOf(db) };
    });

    const { status, out } = await runStaff(env, 'copy-to-postgres');
    expect(status).toBe(0);
    expect(out).toMatch(/^students +5$/m);
    const server = await startServer({ databaseUrl });
    expect(await contentsOf(server.db)).toEqual(contents);
    expect((await clientOf(server, token).start('P1')).state).toBe('in_progress');
    const { body } = await clientOf(server).post('/auth/login', withResult);
    expect((await clientOf(server, body.token).get('/result')).body.state).toBe('ready');

    expect((await runStaff(env, 'copy-to-postgres')).err).toMatch(
      /is not empty.*Nothing was copied/
    );
    expect(await clientOf(server, token).attempts()).toHaveLength(1);
  });

  it('copies nothing while a server runs, or when the copy differs, and can then be run again', async () => {
    const { db, dataDir, env } = await openTestDatabase('postgres');
    const before = await contentsOf(db);
    const refusal = async (environment = env) => {
      const { status, err } = await runStaff(environment, 'copy-to-postgres');
      expect({ status, contents: await contentsOf(db) }).toEqual({ status: 1, contents: before });
      return err;
    };
    expect(await refusal()).toMatch(/^There is no Medical College Guide database/);
    await fillEmbedded(dataDir, async (inUse) => {
      await addStudent(inUse);
      expect(await refusal()).toMatch(/Stop the server first/);
    });
    expect(await refusal({ DATA_DIR: dataDir })).toMatch(/^Set DATABASE_URL/);

    await sql`create function garble() returns trigger language plpgsql
      as $$ begin new.name = upper(new.name); return new; end $$;
      create trigger garble before insert on students for each row execute function garble()`.execute(
      db
    );
    expect(await refusal()).toMatch(/The copy of "students" differs/);
    await sql`drop trigger garble on students`.execute(db);
    expect((await runStaff(env, 'copy-to-postgres')).status).toBe(0);
  });
});

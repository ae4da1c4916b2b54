import { execFile } from 'node:child_process';
import { chmodSync, copyFileSync, readFileSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { describe, expect, it, onTestFinished } from 'vitest';

import { openDatabase } from '../../src/database/open';
import { sqliteFile } from '../../src/database/sqlite';
import { seedSample } from '../../src/sample/seed';
import { clientOf, startServer } from '../api/client';
import { COURSES, cutoffsFile, openFolder, studentsFile } from '../import/office';
import { contentsOf } from '../support/contents';
import { describeOnBothDatabases, openTestDatabase } from '../support/databases';
import { createLocation } from '../support/location';
import { needs } from '../support/needs';
import { postgresBin } from '../support/postgres';
import { EXECUTABLE } from '../support/serverProcess';
import { addStudent } from '../support/students';
import { openDesk, runStaff } from './desk';
import { runApart, startSitting } from './sitting';

/** The steps that the staff guide gives. */
async function restore(database, file: string) {
  const location = await createLocation(database);
  onTestFinished(location.remove);
  if (!location.databaseUrl) copyFileSync(file, sqliteFile(location.dataDir));
  else {
    const steps = ['--no-owner', '--single-transaction', `--dbname=${location.databaseUrl}`, file];
    await promisify(execFile)(join(postgresBin, 'pg_restore'), steps);
  }
  return startServer(location);
}

describeOnBothDatabases('during a sitting', (database) => {
  it('a backup restores whole', async () => {
    const { server, environment, folder } = await openDesk(database);
    const { withResult } = await seedSample(server.db);
    const sitting = await startSitting(server);
    const before = sitting.saved();
    const PATH = [postgresBin, process.env.PATH].filter(Boolean).join(':');
    await runApart({ ...environment, PATH }, 'backup', folder);
    expect(await sitting.stop()).toEqual([200]);

    const [name, ...leftovers] = readdirSync(folder);
    expect(leftovers).toEqual([]);
    expect(statSync(join(folder, name)).mode & 0o777).toBe(0o600);
    const restored = await restore(database, join(folder, name));
    (await sitting.savedIn(restored.db)).forEach((count, at) =>
      expect(count).toBeGreaterThanOrEqual(before[at])
    );
    expect({ ...(await contentsOf(restored.db)), answers: [] }).toEqual({
      ...(await contentsOf(server.db)),
      answers: [],
    });

    const { email, password } = withResult;
    const { body } = await clientOf(restored).post('/auth/login', { email, password });
    expect((await clientOf(restored, body.token).get('/result')).body.state).toBe('ready');
  });

  it('an import fails no answer, and reaches the running server', async () => {
    const { server, environment, folder, write } = await openDesk(database);
    const ids = Array.from({ length: 2000 }, (_, at) => `C${at}`);
    write('colleges.csv', ['id,name,state', ...ids.map((id) => `${id},College,Goa`)].join('\n'));
    write('courses.csv', COURSES);
    write(
      'cutoffs.csv',
      cutoffsFile(
        ...ids.flatMap((id) => [1, 2, 3, 4, 5].map((round) => `${id},MED,2024,${round},AIQ,GN,9`))
      )
    );
    write('students.csv', studentsFile('one@example.com,One,1,all,,a given password'));

    const sitting = await startSitting(server);
    await runApart(environment, 'import', folder);
    expect(await sitting.stop()).toEqual([200]);
    expect(await sitting.savedIn(server.db)).toEqual(sitting.saved());

    const { body } = await clientOf(server).post('/auth/login', {
      email: 'one@example.com',
      password: 'a given password',
    });
    expect((await clientOf(server, body.token).get('/cutoffs?year=2024')).body.items).toHaveLength(
      10_000
    );
  });
});

it("the manual's cron line backs up the server's database", async () => {
  const { db, dataDir } = await openTestDatabase('sqlite');
  await addStudent(db);
  const { folder, write } = openFolder();
  const script = `#!/bin/sh\nexec ${EXECUTABLE.map((word) => `'${word}'`).join(' ')} "$@"`;
  chmodSync(write('medical-college-guide', script), 0o700);
  const manual = readFileSync(new URL('../../../docs/deployment.md', import.meta.url), 'utf8');
  const [, line] = /```cron\n(?:\S+ ){5}guide (.*)/.exec(manual);
  const command = line.replaceAll('/var/lib/guide', dataDir).replace('/usr/local/bin', folder);

  const { stdout } = await promisify(execFile)('/bin/sh', ['-c', command], {
    env: { HOME: folder },
  });
  expect(stdout).toContain('with 1 student');
  expect(readdirSync(join(dataDir, 'backups'))).toHaveLength(1);
});

describeOnBothDatabases('Ctrl-C during a backup', (database) => {
  it('leaves no file', async () => {
    const { env } = await openTestDatabase(database);
    const { folder } = openFolder();
    // The command signals itself as its first file appears. A signal from here could come too late.
    const interrupt = openFolder().write(
      'interrupt.cjs',
      `require('node:fs').watch(${JSON.stringify(folder)}, { persistent: false })
        .once('change', () => process.kill(process.pid, 'SIGINT'));`
    );
    const NODE_OPTIONS = `--require ${JSON.stringify(interrupt)}`;
    const PATH = [postgresBin, process.env.PATH].filter(Boolean).join(':');
    const backingUp = runApart({ ...env, PATH, NODE_OPTIONS }, 'backup', folder);

    await expect(backingUp).rejects.toMatchObject({
      code: 1,
      stderr: 'Stopped. No backup was made.\n',
    });
    expect(readdirSync(folder)).toEqual([]);
  });
});

describe('a backup that cannot be made', () => {
  it('replaces no file', async () => {
    const { staff, write } = await openDesk('sqlite');
    const earlier = write('earlier.db', 'earlier');
    await expect(staff('backup', earlier)).rejects.toThrow(/exists already/);
    expect(statSync(earlier).size).toBe(7);
  });

  it('is not made of an empty database in the default folder', async () => {
    const { folder } = openFolder();
    const home = { HOME: folder, XDG_DATA_HOME: '', DATA_DIR: '', DATABASE_URL: '' };
    const backUp = () => runApart(home, 'backup', join(folder, 'backups/')).catch((error) => error);
    const { code, stderr } = await backUp();
    expect({ code, files: readdirSync(folder) }).toEqual({ code: 1, files: [] });

    const [, dataDir] = /^There is no .* database in (.*?)\. Set DATA_DIR/.exec(stderr);
    expect(dataDir).toContain(folder);
    await (await openDatabase({ dataDir })).destroy();
    expect(await backUp()).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/no students and no colleges/),
    });
    expect(readdirSync(folder)).not.toContain('backups');
  });

  it.runIf(needs('PostgreSQL', postgresBin))(
    'says that pg_dump is missing, and leaves no file',
    async () => {
      const { environment, folder } = await openDesk('postgres');
      const { status, err } = await runStaff({ ...environment, PATH: folder }, 'backup', folder);
      expect({ status, files: readdirSync(folder) }).toEqual({ status: 1, files: [] });
      expect(err).toMatch(/pg_dump is not on PATH/);
    }
  );
});

import { existsSync, watch } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { clientOf } from '../api/client';
import { startProcess } from '../api/processes';
import { COLLEGES, openFolder, studentsFile } from '../import/office';
import { openTestDatabase } from '../support/databases';
import { needs } from '../support/needs';
import { postgresBin } from '../support/postgres';
import { EXECUTABLE } from '../support/serverProcess';
import { runApart } from './sitting';

/** Gives the server and the sign-ins that it printed. */
async function start(env: Record<string, string>, ...args: string[]) {
  const server = await startProcess({ env, command: [...EXECUTABLE, ...args] });
  await expect.poll(server.output).toContain(`running at ${server.url}`);
  const printed = [...server.output().matchAll(/(\S+@example\.com) +(\S+)/g)];
  return { ...server, signIns: printed.map(([, email, password]) => ({ email, password })) };
}

const statusOf = async (server, credentials) =>
  (await clientOf(server).post('/auth/login', credentials)).status;

describe('the executable', () => {
  it('shows usable sample sign-ins at every start, until it has served in production', async () => {
    const { db, env } = await openTestDatabase('sqlite');
    const first = await start(env);
    expect(await Promise.all(first.signIns.map((signIn) => statusOf(first, signIn)))).toEqual([
      200, 200, 200, 403,
    ]);

    const onSamePort = runApart({ ...env, HOST: '127.0.0.1', PORT: String(first.port) });
    await expect(onSamePort).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Port \d+ is in use/),
    });
    expect(await statusOf(first, first.signIns[0])).toBe(200);
    expect(await first.stop('SIGTERM')).toBe(0);

    const second = await start(env);
    const [signIn] = second.signIns;
    const { token } = (await clientOf(second).post('/auth/login', signIn)).body;
    expect((await clientOf(second, token).get('/colleges')).body.items).toHaveLength(60);
    await second.stop();

    const production = await start(env, 'serve');
    expect(production.output()).toContain('Removed the sample');
    expect(await statusOf(production, signIn)).toBe(401);
    expect((await clientOf(production, token).get('/colleges')).status).toBe(401);
    expect((await start(env)).signIns).toEqual([]);
    expect(await db.selectFrom('colleges').select('id').execute()).toEqual([]);
  }, 120_000);

  it('reads a path from the folder in which npm was called', async () => {
    const { env } = await openTestDatabase('sqlite');
    const { folder, write } = openFolder();
    write('colleges.csv', COLLEGES);
    const npm = {
      INIT_CWD: folder,
      npm_package_name: 'medical-college-guide',
      npm_lifecycle_event: 'staff',
    };
    const { stdout } = await runApart({ ...env, ...npm }, 'import', 'colleges.csv');
    expect(stdout).toMatch(/colleges +3 added/);
  });

  it('finishes an import that is interrupted once its passwords are written', async () => {
    const { db, env } = await openTestDatabase('sqlite');
    const { folder, write } = openFolder();
    const roster = write('class.csv', studentsFile('one@example.com,One,1,all'));
    const passwords = join(folder, 'passwords.csv');
    const importing = runApart(env, 'import', roster, '--passwords', passwords);
    const watcher = watch(folder).once('change', () => importing.child.kill('SIGINT'));
    onTestFinished(() => watcher.close());
    // The signal may also come after the summary, and then ends the process.
    const { stdout } = await importing.catch((error) => error);
    expect(stdout).toContain(`passwords are in ${passwords}`);
    expect(existsSync(passwords)).toBe(true);
    expect(await db.selectFrom('students').select('id').execute()).toHaveLength(1);
  });

  it.runIf(process.platform === 'linux')('refuses a folder that cannot be made', async () => {
    const { env } = await openTestDatabase('sqlite');
    await expect(runApart(env, 'backup', '/proc/no-such-folder/')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('cannot be written'),
    });
  });

  it.runIf(needs('PostgreSQL', postgresBin))('puts no sample into PostgreSQL', async () => {
    const { db, env } = await openTestDatabase('postgres');
    expect((await start(env)).signIns).toEqual([]);
    expect(await db.selectFrom('students').select('id').execute()).toEqual([]);
  });
});

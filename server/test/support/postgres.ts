import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chownSync, existsSync, readdirSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';

import { findProgram, freePort, makeScratchDir } from './machine';

const run = promisify(execFile);

const DEBIAN_HOME = '/usr/lib/postgresql';
const debianFolders = (existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [])
  .sort((a, b) => Number(b) - Number(a))
  .map((version) => join(DEBIAN_HOME, version, 'bin'));
const initdb = findProgram('initdb', debianFolders);

/** The folder of this machine's PostgreSQL programs. */
export const postgresBin = initdb && dirname(realpathSync(initdb));

/** PostgreSQL refuses to run as root. */
async function clusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = async (flag: string) => Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/** Makes an empty database in the cluster at `clusterUrl`, and returns its address. */
export async function createPostgresDatabase(clusterUrl: string): Promise<string> {
  const name = `test_${randomBytes(8).toString('hex')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(`/${name}`, clusterUrl).href;
}

/** A throwaway cluster on loopback. Unless `durable` is false, it syncs every commit to disk. */
export async function startPostgres({ durable = true } = {}) {
  if (!postgresBin) throw new Error('PostgreSQL is not on this machine.');
  const home = makeScratchDir('postgres');
  const data = join(home, 'data');
  const owner = await clusterOwner();
  if (owner) chownSync(home, owner.uid, owner.gid);
  const program = (name: string, ...args: string[]) =>
    run(join(postgresBin, name), ['-D', data, ...args], { cwd: home, ...owner });

  const password = randomBytes(16).toString('hex');
  writeFileSync(join(home, 'password'), password);
  const superuser = ['-U', 'postgres', '-A', 'scram-sha-256', '--pwfile', join(home, 'password')];
  await program('initdb', ...superuser, '--no-sync', '--encoding=UTF8', '--locale=C');

  const port = await freePort();
  const settings = `-p ${port} -h 127.0.0.1 -k "" -N 200 ${durable ? '' : '-F'}`;
  const start = () => program('pg_ctl', 'start', '-w', '-l', join(home, 'log'), '-o', settings);
  const crash = () => program('pg_ctl', 'stop', '-w', '-m', 'immediate');
  await start();

  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  return {
    url,
    createDatabase: () => createPostgresDatabase(url),
    /** Ends it at once, with no checkpoint. `start` then recovers it on the same port. */
    crash,
    start,
    async close() {
      if (existsSync(join(data, 'postmaster.pid'))) await crash();
      rmSync(home, { recursive: true, force: true });
    },
  };
}

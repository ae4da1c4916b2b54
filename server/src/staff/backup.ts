import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { basename, dirname, resolve } from 'node:path';
import { promisify } from 'node:util';

import { sql } from 'kysely';

import { readConfig } from '../config';
import type { Database } from '../database/tables';
import { alreadyExists, datedPath, writePrivateFile } from '../import/privateFiles';
import type { Context } from './context';

async function dumpPostgres(url: URL, path: string, { environment }: Context, signal: AbortSignal) {
  // Anyone on the machine can read a program's arguments, but not its environment.
  const password = url.searchParams.get('password') ?? decodeURIComponent(url.password);
  url.password = '';
  if (url.searchParams.has('password')) url.searchParams.delete('password');
  const env = password ? { ...environment, PGPASSWORD: password } : environment;
  const args = ['--format=custom', '--no-password', `--file=${path}`, `--dbname=${url.href}`];
  const dumping = promisify(execFile)('pg_dump', args, { env, signal });
  const ended = new Promise((resolve) => dumping.child.once('close', resolve));
  try {
    await dumping;
  } catch (cause) {
    // Until it has ended, it could write its file again after that has been removed.
    await ended;
    signal.throwIfAborted();
    const { code, stderr } = cause as { code?: unknown; stderr?: string };
    const reason =
      code === 'ENOENT'
        ? "pg_dump is not on PATH. Install PostgreSQL's client programs."
        : stderr?.trim();
    throw new Error(`No backup was made: ${reason ?? 'pg_dump failed'}`, { cause });
  }
}

/**
 * Copies the database as it is at one instant, while writers carry on. The copy gets its name only
 * when it is whole and on the disk.
 */
export async function backUp(db: Database, path: string, context: Context, signal: AbortSignal) {
  const { databaseUrl } = readConfig(context.environment);
  if (existsSync(path)) throw alreadyExists(path);
  const partial = resolve(datedPath(dirname(path), basename(path), 'partial'));
  await writePrivateFile(partial, '');
  try {
    if (databaseUrl) await dumpPostgres(new URL(databaseUrl), partial, context, signal);
    else await sql`vacuum into ${partial}`.execute(db);
    const file = await open(partial, 'r+');
    await file.sync().finally(() => file.close());
    signal.throwIfAborted();
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}

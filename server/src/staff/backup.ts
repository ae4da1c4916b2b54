import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { basename, dirname, resolve } from 'node:path';
import { promisify } from 'node:util';

import { sql } from 'kysely';

import type { Database } from '../database/tables';
import { alreadyExists, datedPath, writePrivateFile } from '../import/privateFiles';

async function dumpPostgres(databaseUrl: string, path: string, environment: NodeJS.ProcessEnv) {
  // Anyone on the machine can read a program's arguments, but not its environment.
  const url = new URL(databaseUrl);
  const password = url.searchParams.get('password') ?? decodeURIComponent(url.password);
  url.password = '';
  if (url.searchParams.has('password')) url.searchParams.delete('password');
  const env = password ? { ...environment, PGPASSWORD: password } : environment;
  try {
    await promisify(execFile)(
      'pg_dump',
      ['--format=custom', '--no-password', `--file=${path}`, `--dbname=${url.href}`],
      { env }
    );
  } catch (cause) {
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
export async function backUp(
  db: Database,
  path: string,
  { databaseUrl, environment }: { databaseUrl: string | undefined; environment: NodeJS.ProcessEnv }
): Promise<void> {
  if (existsSync(path)) throw alreadyExists(path);
  const partial = resolve(datedPath(dirname(path), basename(path), 'partial'));
  await writePrivateFile(partial, '');
  try {
    if (databaseUrl) await dumpPostgres(databaseUrl, partial, environment);
    else await sql`vacuum into ${partial}`.execute(db);
    const file = await open(partial, 'r+');
    await file.sync().finally(() => file.close());
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}

import { randomBytes } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import { stringify } from 'csv-stringify/sync';

import { makeFolder } from '../database/makeFolder';
import { messageOf } from './problems';

/** With a byte-order mark for Excel, and with no cell that a spreadsheet would run as a formula. */
export const toCsv = (rows: unknown[][]): string =>
  stringify(rows, { bom: true, escape_formulas: true });

/** Such as `passwords-2027-01-06-0930-5f2c.csv`. The time is UTC. */
export function datedPath(folder: string, name: string, extension: string): string {
  const time = new Date().toISOString().slice(0, 16).replace('T', '-').replace(':', '');
  return join(folder, `${name}-${time}-${randomBytes(2).toString('hex')}.${extension}`);
}

export const alreadyExists = (path: string): Error =>
  new Error(`${path} exists already and is left as it is. Give another name.`);

/** Only its owner can read the file. It is on the disk when this returns, and replaces no other. */
export async function writePrivateFile(path: string, content: string): Promise<void> {
  try {
    makeFolder(dirname(resolve(path)));
    await writeFile(path, content, { flag: 'wx', mode: 0o600, flush: true });
  } catch (cause) {
    const { code, syscall } = cause as NodeJS.ErrnoException;
    if (code === 'EEXIST' && syscall === 'open') throw alreadyExists(path);
    if (syscall === 'write' || syscall === 'fsync') await rm(path);
    throw new Error(`${path} cannot be written (${messageOf(cause)}).`, { cause });
  }
}

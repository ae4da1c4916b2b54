import { onTestFinished } from 'vitest';

import { issueToken } from '../../src/auth/sessions';
import type { Database } from '../../src/database/tables';
import { startServerProcess } from '../support/serverProcess';
import { addStudent } from '../support/students';

export async function startProcess(options: Parameters<typeof startServerProcess>[0]) {
  const server = await startServerProcess(options);
  onTestFinished(async () => void (await server.stop()));
  return server;
}

export const newToken = async (db: Database) =>
  issueToken(db, (await addStudent(db)).id, Date.now());

import { runCommandLine } from '../../src/staff/program';
import { startServer } from '../api/client';
import { openFolder } from '../import/office';
import type { DatabaseKind } from '../support/location';

/** Runs a command in this process. */
export async function runStaff(environment: NodeJS.ProcessEnv, ...args: string[]) {
  const out: string[] = [];
  const err: string[] = [];
  const status = await runCommandLine(args, {
    environment,
    webRoot: '',
    print: (text) => out.push(text),
    report: (text) => err.push(text),
  });
  return { status, out: out.join('\n'), err: err.join('\n') };
}

/** A running server, a folder of files, and the command line on the server's database. */
export async function openDesk(database: DatabaseKind) {
  const server = await startServer({ database });
  const environment = { DATA_DIR: server.dataDir, DATABASE_URL: server.databaseUrl };
  const run = (...args: string[]) => runStaff(environment, ...args);
  return {
    server,
    environment,
    ...openFolder(),
    /** Gives what a command printed, and throws if it failed. */
    async staff(...args: string[]) {
      const { status, out, err } = await run(...args);
      if (status !== 0) throw new Error(err);
      return out;
    },
  };
}

import { type AppOptions, buildApp } from '../../src/app';
import { issueToken } from '../../src/auth/sessions';
import { openServerDatabase } from '../../src/database/open';
import { type DatabaseKind, createLocation } from './location';
import { type StudentDetails, addStudent } from './students';

interface TestServerOptions extends Pick<
  AppOptions,
  'webRoot' | 'trustProxy' | 'logLevel' | 'logStream'
> {
  /** The kind of new database to make. `postgres` needs the server suites' shared cluster. */
  database?: DatabaseKind;
  /** An existing database, which `close` then leaves in place. */
  dataDir?: string;
  databaseUrl?: string;
}

/** Real time plus an offset. While frozen, only `advance` moves it. */
function createClock() {
  let offset = 0;
  let frozenAt: number | undefined;
  return {
    now: () => (frozenAt ?? Date.now()) + offset,
    advance(ms: number) {
      offset += ms;
    },
    freeze() {
      frozenAt ??= Date.now();
    },
    unfreeze() {
      if (frozenAt !== undefined) offset -= Date.now() - frozenAt;
      frozenAt = undefined;
    },
  };
}

/** The real server on a free loopback port, with a clock and a scorer that a test controls. */
export async function startTestServer(options: TestServerOptions = {}) {
  const scratch = await createLocation(
    options.databaseUrl ? 'sqlite' : (options.database ?? 'sqlite')
  );
  const { dataDir = scratch.dataDir, databaseUrl = scratch.databaseUrl } = options;
  const db = await openServerDatabase({ dataDir, databaseUrl });
  const clock = createClock();
  let scoringHeld = false;
  const app = await buildApp({
    logLevel: 'error',
    ...options,
    db,
    now: clock.now,
    isScoringHeld: () => scoringHeld,
  });

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    app,
    db,
    dataDir,
    databaseUrl,
    clock,
    holdScoring() {
      scoringHeld = true;
    },
    releaseScoring() {
      scoringHeld = false;
    },
    addStudent: (details?: StudentDetails) => addStudent(db, details),
    /** A signed-in student's token, without the cost of checking a password. */
    issueToken: (studentId: string) => issueToken(db, studentId, clock.now()),
    async close() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await db.destroy();
      scratch.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

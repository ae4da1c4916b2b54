import { createHttpApi } from '~/api/httpApi';

import { createFakeServer } from '../../app/test/fake/fakeServer';
import { smallContent } from '../../app/test/support/content';
import { reopenPart } from '../../server/src/assessment/reopen';
import { issueResetCode } from '../../server/src/auth/resetCodes';
import { importPaths } from '../../server/src/import/importPaths';
import { startTestServer } from '../../server/test/support/testServer';
import { writeContent } from './contentFiles';

/** The real client and server, holding the same directory as the fake, with scoring held back. */
export async function realBackend() {
  const server = await startTestServer();
  const content = smallContent();
  await importPaths(server.db, [writeContent(server.dataDir, content)], {
    dataDir: server.dataDir,
  });
  server.holdScoring();
  const heardTimes: number[] = [];
  return {
    api: createHttpApi(server.url, (time) => heardTimes.push(time)),
    heardTimes,
    content,
    clock: server.clock,
    addStudent: server.addStudent,
    issueCode: async (student) =>
      (await issueResetCode(server.db, student, server.clock.now())).code,
    reopen: ({ id }, partId, ms) =>
      reopenPart({ db: server.db, now: server.clock.now }, id, partId, ms),
    close: server.close,
  };
}

export type Backend = Awaited<ReturnType<typeof realBackend>>;

export async function fakeBackend() {
  const server = createFakeServer(smallContent());
  const heardTimes: number[] = [];
  return {
    api: server.connect((time) => heardTimes.push(time)),
    heardTimes,
    content: server.content,
    clock: server.clock,
    async addStudent(details) {
      const account = server.addStudent(details);
      return { ...account.user, password: account.password, account };
    },
    issueCode: async ({ account }) => (account.resetCode = 'ABCD-EFGH'),
    reopen: ({ account }, partId, ms) => account.attempts.reopen(partId, ms),
    close: async () => undefined,
  };
}

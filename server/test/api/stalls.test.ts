import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { text } from 'node:stream/consumers';

import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { openDatabase } from '../../src/database/open';
import { FULL_DISK_COUNTS_FOR_MS, TRIAL_WRITE_EVERY_MS } from '../../src/http/health';
import { openTestDatabase } from '../support/databases';
import { needs } from '../support/needs';
import { postgresBin } from '../support/postgres';
import { partOne, partTwo } from './assessment';
import { clientOf, countStatuses, signedIn, startServer, times } from './client';

const [question] = partOne.questions;

async function inPartOne(server) {
  const student = await signedIn(server);
  const attempt = await student.start('P1');
  const save = () => student.answer(attempt, question.id, question.options[0].key);
  return { ...student, attempt, save };
}

async function beginStaffWrite(server) {
  const staff = await openDatabase(server);
  const trx = await staff.startTransaction().execute();
  onTestFinished(async () => {
    if (!trx.isCommitted) await trx.rollback().execute();
    await staff.destroy();
  });
  return trx;
}

async function startLoggingServer(options) {
  let log = '';
  const server = await startServer({ ...options, logStream: { write: (line) => (log += line) } });
  return { ...server, log: () => log };
}

/** A relay to the database. After `silence`, its open connections pass nothing and never close. */
async function startRelay(databaseUrl) {
  const url = new URL(databaseUrl);
  const { hostname, port } = url;
  const sockets = [];
  const relay = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(Number(port), hostname);
    for (const socket of [near, far]) sockets.push(socket.on('error', () => undefined));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });
  url.port = relay.address().port;
  return { databaseUrl: url.href, silence: () => sockets.forEach((socket) => socket.unpipe()) };
}

describe.runIf(needs('PostgreSQL', postgresBin))('on PostgreSQL', () => {
  test('a held attempt makes only its own student wait, and is logged', async () => {
    const server = await startLoggingServer({ database: 'postgres' });
    const [held, finishing, ...others] = await times(8, () => inPartOne(server));
    await finishing.submit(finishing.attempt);
    await finishing.start('P2');
    const staff = await beginStaffWrite(server);
    await staff
      .selectFrom('attempts')
      .select('id')
      .where('id', '=', held.attempt.id)
      .forUpdate()
      .execute();

    // Injected, so that they arrive in one turn and share a batch.
    const inject = ({ token, attempt }) =>
      server.app.inject({
        method: 'PUT',
        url: `/attempts/${attempt.id}/answers/${question.id}`,
        headers: { authorization: `Bearer ${token}` },
        body: { optionKey: question.options[0].key },
      });
    const order = [];
    await Promise.all(
      [held, ...others].map(async (student) => order.push((await inject(student)).statusCode))
    );
    expect(order).toEqual([...others.map(() => 200), 500]);
    expect(server.log()).toContain('lock timeout');

    server.clock.advance((partOne.durationSec + partTwo.durationSec) * 1000);
    await finishing.scoredResult();
    await staff.commit().execute();
    expect((await held.answer(held.attempt, question.id, '1', Date.now())).status).toBe(200);
  });

  test('silent connections fail the health check, are logged and are replaced', async () => {
    const relay = await startRelay((await openTestDatabase('postgres')).databaseUrl);
    const server = await startLoggingServer({ databaseUrl: relay.databaseUrl });
    const students = await times(10, () => inPartOne(server));
    await times(10, () => sql`select pg_sleep(0.05)`.execute(server.db));

    relay.silence();
    const [health, save] = await Promise.all([clientOf(server).get('/health'), students[0].save()]);
    expect([health.status, save.status]).toEqual([503, 500]);
    expect(server.log()).toContain('PostgreSQL did not answer in time');
    expect(countStatuses(await times(10, (n) => students[n].save()))).toEqual({ 200: 10 });
    expect((await clientOf(server).get('/health')).status).toBe(200);
  });

  test.for([
    ['healthCheck', 'read_only_sql_transaction', 200, TRIAL_WRITE_EVERY_MS],
    ['answers', 'disk_full', 500, FULL_DISK_COUNTS_FOR_MS],
  ])(
    'the health check fails while writes to %s give %s',
    async ([table, error, saveStatus, ms]) => {
      const server = await startServer({ database: 'postgres', logLevel: 'silent' });
      server.clock.freeze();
      const student = await inPartOne(server);
      // The check waits only a second for its trial write, and tells a slower one's outcome next time.
      const health = async () => (await student.get('/health')).status;
      await sql
        .raw(
          `create function fail() returns trigger language plpgsql as $$ begin raise ${error}; end $$;
        create trigger fail before insert or update on "${table}" execute function fail()`
        )
        .execute(server.db);
      expect((await student.save()).status).toBe(saveStatus);
      await expect.poll(health).toBe(503);

      await sql`drop function fail cascade`.execute(server.db);
      server.clock.advance(ms);
      await expect.poll(health).toBe(200);
    }
  );
});

test('on SQLite, many writes that wait for an import cost a read no more than one does', async () => {
  const server = await startServer();
  const student = await inPartOne(server);
  const longImport = await beginStaffWrite(server);
  let written = 0;
  const writes = times(300, async () => {
    await server.db.updateTable('institute').set({ name: 'Changed' }).execute();
    written++;
  });
  expect((await student.get('/health')).status).toBe(200);

  // The server prepares a statement once, so its runs are counted.
  const scratch = new Sqlite(':memory:');
  const runs = vi.spyOn(Object.getPrototypeOf(scratch.prepare('select 1')), 'run');
  scratch.close();
  onTestFinished(() => runs.mockRestore());
  expect(await student.attempts()).toHaveLength(1);
  expect(
    runs.mock.contexts.filter(({ source }) => source.startsWith('update')).length
  ).toBeLessThan(100);

  await longImport.commit().execute();
  await expect.poll(() => written, { interval: 1 }).toBeGreaterThan(0);
  await student.attempts();
  expect(written).toBeLessThan(300);
  await writes;
});

test.for([
  ['headers', 'POST /auth/login HTTP/1.1\r\nHost: guide'],
  ['body', 'POST /auth/login HTTP/1.1\r\nHost: guide\r\nContent-Length: 50\r\n\r\n{'],
])('a request whose %s come slowly is cut off at 30 s', async ([, start]) => {
  const { app, url } = await startServer();
  const { server } = app;
  expect([server.headersTimeout, server.requestTimeout]).toEqual([30_000, 30_000]);
  server.headersTimeout = server.requestTimeout = 100;

  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  socket.setTimeout(20_000, () => socket.destroy(new Error('The server is still waiting')));
  socket.write(start);
  expect(await text(socket)).toMatch(/^HTTP\/1.1 408/);
});

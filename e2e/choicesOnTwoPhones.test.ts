// The app's real store of choices on two phones, against the real server, with no socket between.
import fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';

import { seatKey } from '@mcg/core';

import { openChoices } from '~/data/choices/choiceStore';
import { editQueue } from '~/data/choices/editQueue';
import { adding, moving, removing } from '~/data/choices/edits';
import { migrate } from '~/data/storage/Database';
import { createSnapshots } from '~/data/storage/snapshots';
import { STUDENT_MIGRATIONS } from '~/data/storage/studentSchema';

import { nodeDatabase } from '../app/test/support/nodeDevice';
import { startTestServer } from '../server/test/support/testServer';

const server = await startTestServer();
const student = await server.addStudent();
const headers = { authorization: `Bearer ${await server.issueToken(student.id)}` };
afterAll(() => server.close());

const never = () => new Promise<never>(() => undefined);
const turn = () => new Promise(setImmediate);
const seat = (number) => ({
  collegeId: `C${number}`,
  courseCode: 'MD',
  quota: 'All India',
  collegeName: 'Invented College',
  courseName: 'MD',
});

/** `network` is what happens to each call. A killed launch never hears from SQLite or the server. */
async function createPhone(inFlight: Set<unknown>) {
  const disk = nodeDatabase();
  await migrate(disk, STUDENT_MIGRATIONS);
  const phone = { network: 'up', writesToLive: Infinity, launch } as any;

  async function launch() {
    phone.stop?.();
    phone.writesToLive = Infinity;
    const self = (phone.self = {});
    const isAlive = () => phone.self === self && phone.writesToLive > 0;
    const db = {
      ...disk,
      async runAsync(sql, params) {
        if (!isAlive()) return never();
        const outcome = await disk.runAsync(sql, params);
        if (sql.startsWith('INSERT INTO queued')) phone.onStored(JSON.parse(params[1]));
        phone.writesToLive -= 1;
        return isAlive() ? outcome : never();
      },
    };
    async function editChoices(payload) {
      const { network } = phone;
      if (network === 'offline' || !isAlive()) throw new Error('No connection');
      const sent = server.app.inject({ method: 'POST', url: '/choices/edits', headers, payload });
      inFlight.add(sent);
      const reply = await sent.finally(() => inFlight.delete(sent));
      if (network === 'repliesLost' || !isAlive()) throw new Error('No connection');
      return reply.json();
    }
    phone.store = await openChoices({ editChoices } as any, {
      queue: editQueue(db, student.id),
      snapshots: createSnapshots(db, student.id),
      isSignedIn: () => true,
    });
    phone.stop = phone.store.run();
  }
  await launch();
  return phone;
}

const place = fc.nat(11);
const action = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ add: fc.uniqueArray(place, { minLength: 1, maxLength: 4 }) }),
  },
  { weight: 2, arbitrary: fc.record({ remove: place }) },
  { weight: 2, arbitrary: fc.record({ move: place, to: place }) },
  { weight: 2, arbitrary: fc.record({ network: fc.constantFrom('up', 'offline', 'repliesLost') }) },
  fc.record({ killAfterWrites: fc.nat(3) }),
  fc.constantFrom({ undo: true }, { restart: true }, { refresh: true })
);
const steps = fc.array(fc.tuple(fc.nat(1), action, fc.nat(6)), { minLength: 15, maxLength: 50 });

function act(phone, step) {
  const { store } = phone;
  const at = (index, plan) =>
    store.edit((list) => list.length > 0 && plan(list[index % list.length], index % list.length));
  if (step.add) {
    const isNew = (list) => (one) => !list.some((choice) => seatKey(choice) === seatKey(one));
    void store.edit((list) => adding(list, step.add.map(seat).filter(isNew(list))));
  }
  if ('remove' in step) void at(step.remove, removing);
  if ('move' in step) void at(step.move, (choice) => moving(choice, step.to));
  if (step.undo) void store.undo();
  if (step.network) phone.network = step.network;
  if (step.network || step.refresh) store.refresh();
  if ('killAfterWrites' in step) phone.writesToLive = step.killAfterWrites;
}

test('two phones and the server end up agreeing, with no added choice missing', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (drawn) => {
      await server.db.deleteFrom('choiceLists').execute();
      const inFlight = new Set();
      const phones = [await createPhone(inFlight), await createPhone(inFlight)];
      // Each addition that reached a disk is kept, until a phone that has seen it removes it.
      const kept = new Map<string, string>();
      for (const phone of phones) {
        phone.onStored = (edits) => {
          for (const { type, id, seats = [], addedBy } of edits) {
            for (const { collegeId } of seats) {
              if (type === 'add') kept.set(`${id} ${collegeId}`, collegeId);
              else for (const addition of addedBy) kept.delete(`${addition} ${collegeId}`);
            }
          }
        };
      }

      for (const [which, step, turns] of drawn) {
        const phone = phones[which];
        if ('restart' in step || phone.writesToLive <= 0) await phone.launch();
        act(phone, step);
        for (let left = turns; left > 0; left--) await turn();
      }
      await turn();
      for (const phone of [...phones, ...phones]) {
        phone.network = 'up';
        if (phone.writesToLive !== Infinity) await phone.launch();
        phone.store.refresh();
        const isSettled = () => inFlight.size === 0 && !phone.store.read().hasUnsent;
        for (let calm = 0; calm < 2; calm++) {
          await vi.waitUntil(isSettled, { interval: 1, timeout: 10_000 });
          await turn();
        }
      }

      const { items } = (await server.app.inject({ url: '/choices', headers })).json();
      expect(items.map(({ collegeId }) => collegeId).sort()).toEqual(
        [...new Set(kept.values())].sort()
      );
      for (const phone of phones) {
        expect(phone.store.read().choices).toEqual(items);
        phone.network = 'offline';
        await phone.launch();
        phone.stop();
        expect(phone.store.read().choices).toEqual(items);
      }
    }),
    {
      seed: Number(process.env.SEED ?? 16),
      numRuns: Number(process.env.CHOICE_RUNS ?? 40),
      endOnFailure: true,
    }
  );
}, 600_000);

import type { PartId } from '@mcg/core';

import { createHttpApi } from '~/api/httpApi';
import type { Student } from '~/data/account/sessions';
import type { Records } from '~/data/assessment/records';
import { type Device, type Services, openServices } from '~/data/services';
import type { Database } from '~/data/storage/Database';

import { nodeDevice } from '../../app/test/support/nodeDevice';
import type { Chance } from './chance';
import type { Network } from './network';
import { sleep } from './world';

/** Changes what the app runs on, to stand for a fault in the app itself. */
export type Sabotage = (device: Device) => Device;

const never = () => new Promise<never>(() => undefined);

/** A phone with its own clocks, signal and storage, on which the real app is launched and killed. */
export function createHandset(
  network: Network,
  chance: Chance,
  sabotage: Sabotage,
  onRecords: (records: Records) => void
) {
  const storage = nodeDevice(() => undefined as never);
  const skews = [{ since: 0, ms: chance.oneOf([0, 0, 800, -90_000, 3_600_000]) }];
  const skewAt = (time: number) => skews.findLast(({ since }) => since <= time)?.ms ?? 0;
  let slept = 0;
  let asleepSince: number | null = null;
  let noSignalUntil = 0;
  let starting: Student | null = null;
  let kill = () => {};
  let services: Services | null = null;

  const loseSignal = (ms: number) => (noSignalUntil = Date.now() + ms);

  /** Writes take time and sometimes fail, and a kill can fall before or after one takes effect. */
  function fragile(db: Database, isAlive: () => boolean): Database {
    const pause = () => sleep(chance.between(0, 20)).then(() => (isAlive() ? undefined : never()));
    return {
      ...db,
      async runAsync(sql, params) {
        await pause();
        if (chance.happens(network.roughness / 4)) throw new Error('database or disk is full');
        const outcome = await db.runAsync(sql, params);
        await pause();
        return outcome;
      },
    };
  }

  function run({ sitting }: Student) {
    const report = () => onRecords(sitting.read());
    report();
    const stops = [sitting.subscribe(report), sitting.run()];
    sitting.findAttempts();
    return () => stops.forEach((stop) => stop());
  }

  async function launch() {
    let alive = true;
    const isAlive = () => alive;
    const isUp = () => asleepSince === null && Date.now() >= noSignalUntil;
    const address = network.attach({ isAlive, isUp, loseSignal });
    const launchedAt = Date.now() - slept;
    const opened = await openServices(
      sabotage({
        ...storage,
        openDatabase: async (name) => fragile(await storage.openDatabase(name), isAlive),
        // The client reads the process's clock, which here is the true one.
        connect: (hear) => createHttpApi(address, (time, sent) => hear(time, sent + skewAt(sent))),
        clocks: {
          wall: () => Date.now() + skewAt(Date.now()),
          elapsed: () => (asleepSince ?? Date.now()) - slept - launchedAt,
        },
      })
    );

    // What the signed-in screens do as they come and go.
    let running: { student: Student | null; stop?: () => void } = { student: null };
    function follow() {
      const student = alive ? opened.sessions.current() : null;
      if (student === running.student) return;
      running.stop?.();
      running = { student, stop: student ? run(student) : undefined };
    }
    opened.store.subscribe(follow);
    follow();
    services = opened;
    kill = () => {
      alive = false;
      follow();
    };
  }

  return {
    launch,
    kill: () => kill(),
    app: () => services as Services,
    student: () => services?.sessions.current() ?? null,
    moveClock: (ms: number) => skews.push({ since: Date.now(), ms: skewAt(Date.now()) + ms }),
    loseSignal,
    /** As on the screen, the button is busy until its call ends. */
    tapStart(partId: PartId) {
      const student = services?.sessions.current();
      if (!student || starting === student) return;
      starting = student;
      const done = () => (starting = starting === student ? null : starting);
      student.sitting.start(partId).then(done, done);
    },
    async doze(ms: number) {
      asleepSince = Date.now();
      await sleep(ms);
      slept += ms;
      asleepSince = null;
    },
  };
}

export type Handset = ReturnType<typeof createHandset>;

import { z } from 'zod';

import { type KeyValueStore, parseStored } from '~/data/storage/KeyValueStore';

const KEY = 'serverClock';
/** The two clocks of a device never drift this far apart between readings by themselves. */
const JUMP_MS = 2000;
/** A clock that is put right by hand can still be this far out. */
const SET_BY_HAND_MS = 120_000;
const STORE_EVERY_MS = 2000;

const readingSchema = z.object({
  /** The server's time less the device's, at the last contact. */
  offset: z.number(),
  /** The device's time at this reading. */
  wall: z.number(),
  /** The server's time is at least this, whatever the device's says. */
  floor: z.number(),
});

/** A device's time of day, which can be set, and its elapsed time, which can stop in sleep. */
export interface DeviceClocks {
  wall: () => number;
  elapsed: () => number;
}

const SYSTEM_CLOCKS: DeviceClocks = { wall: () => Date.now(), elapsed: () => performance.now() };

/** Listeners run in a microtask, since they may read the clock that is calling them. */
function createSignal() {
  const listeners = new Set<() => void>();
  return {
    send: () => listeners.forEach((listener) => void Promise.resolve().then(listener)),
    listen: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/**
 * The later of two estimates: the time of day plus an offset, which is right after sleep, and a
 * floor that elapsed time pushes forward, which is right after the clock was set back. A clock set
 * forward looks just like sleep, so it is believed until the server says otherwise.
 */
export async function loadServerClock(settings: KeyValueStore, clocks = SYSTEM_CLOCKS) {
  const jumps = createSignal();
  const corrections = createSignal();
  const stored = parseStored(readingSchema, await settings.getItem(KEY));
  let { offset, wall, floor } = stored ?? { offset: 0, wall: clocks.wall(), floor: clocks.wall() };
  let elapsed = clocks.elapsed();
  let storedAt = -Infinity;

  function store() {
    storedAt = elapsed;
    // The next contact with the server makes up for a reading that was not stored.
    settings.setItem(KEY, JSON.stringify({ offset, wall, floor })).catch(() => undefined);
  }

  function now(): number {
    const before = { wall, elapsed };
    wall = clocks.wall();
    elapsed = clocks.elapsed();
    const passed = elapsed - before.elapsed;
    const jump = wall - before.wall - passed;
    const jumped = Math.abs(jump) > JUMP_MS;
    floor += passed;
    // A clock that is still far behind the floor is wrong, so the floor must count sleep too: the
    // sleep from before this jump, and the jump itself if it goes forward.
    if (jumped && wall + offset < floor - SET_BY_HAND_MS) {
      floor = Math.max(floor + Math.max(jump, 0), before.wall + offset + passed);
    }

    if (jumped || elapsed - storedAt >= STORE_EVERY_MS) store();
    if (jumped) jumps.send();
    return Math.round(Math.max(wall + offset, floor));
  }

  return {
    /** The server's time, in epoch ms, as well as this device knows it. */
    now,
    // The server's time now lies between `serverTime` and one round trip later. The estimate moves
    // only if it is outside that range, so a slow reply never spoils a good estimate.
    correct: (serverTime: number, sentAt: number) => {
      const estimate = now();
      const latest = serverTime + Math.max(0, wall - sentAt);
      floor = Math.min(Math.max(estimate, serverTime), latest);
      offset = floor - wall;
      store();
      if (Math.abs(floor - estimate) > JUMP_MS) corrections.send();
    },
    /** Calls a listener after the device slept or its clock was changed. */
    onJump: jumps.listen,
    /** Calls a listener after a reply's time was far from the estimate. Either clock may be wrong. */
    onCorrection: corrections.listen,
  };
}

export type ServerClock = Awaited<ReturnType<typeof loadServerClock>>;

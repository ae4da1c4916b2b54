import fc from 'fast-check';

import { loadServerClock } from '~/data/assessment/serverClock';

import { memoryStore } from '../support/nodeDevice';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

/** A device whose clocks a test moves, beside the true time. */
async function device(skew = 0) {
  const time = { truth: Date.UTC(2027, 0, 6), skew, elapsed: 0 };
  const settings = memoryStore();
  const clocks = { wall: () => time.truth + time.skew, elapsed: () => time.elapsed };
  let clock = await loadServerClock(settings, clocks);
  const pass = (ms) => {
    time.truth += ms;
    time.elapsed += ms;
  };
  return {
    pass,
    onJump: (listener) => clock.onJump(listener),
    sleep: (ms) => (time.truth += ms),
    moveClock: (ms) => (time.skew += ms),
    /** How far the app's time is ahead of the server's. */
    error: () => clock.now() - time.truth,
    contact(up = 0, down = 0, meanwhile = () => {}) {
      const sentAt = clocks.wall();
      pass(up);
      const serverTime = time.truth;
      meanwhile();
      pass(down);
      clock.correct(serverTime, sentAt);
    },
    async restart(closedFor = 0) {
      time.truth += closedFor;
      time.elapsed = 0;
      clock = await loadServerClock(settings, clocks);
    },
  };
}

it('corrects a wrong device clock, and remembers the correction', async () => {
  const phone = await device(-3 * HOUR);
  phone.contact();
  expect(phone.error()).toBe(0);
  await phone.restart(5 * MINUTE);
  expect(phone.error()).toBe(0);
});

it('is not moved by a slow reply, whichever way was slow', async () => {
  const phone = await device(HOUR);
  phone.contact();
  phone.contact(9000, 10);
  expect(phone.error()).toBe(0);
  phone.contact(10, 9000);
  expect(phone.error()).toBe(0);
});

it('is never further out than its quickest round trip', () => {
  const trip = fc.tuple(fc.nat(10_000), fc.nat(10_000));
  const skews = fc.integer({ min: -24 * HOUR, max: 24 * HOUR });
  return fc.assert(
    fc.asyncProperty(skews, fc.array(trip, { minLength: 1 }), async (skew, trips) => {
      const phone = await device(skew);
      for (const [up, down] of trips) phone.contact(up, down);
      const quickest = Math.min(...trips.map(([up, down]) => up + down));
      expect(Math.abs(phone.error())).toBeLessThanOrEqual(quickest);
    }),
    { seed: 1 }
  );
});

it('counts the time that the phone slept, even in mid-request', async () => {
  const phone = await device();
  phone.contact();
  phone.sleep(8 * MINUTE);
  expect(phone.error()).toBe(0);
  phone.contact(10, 10, () => void phone.sleep(5 * MINUTE));
  expect(phone.error()).toBe(0);
});

it('earns no time from a clock set back offline, through sleep and restarts', async () => {
  const phone = await device();
  phone.contact();
  phone.sleep(8 * MINUTE);
  expect(phone.error()).toBe(0);
  phone.moveClock(-HOUR);
  expect(phone.error()).toBe(0);
  phone.pass(MINUTE);
  phone.sleep(MINUTE);
  expect(phone.error()).toBe(0);
  await phone.restart(3 * MINUTE);
  expect(phone.error()).toBe(0);
  phone.moveClock(HOUR);
  expect(phone.error()).toBe(0);
});

it('earns only the time that the app was closed, if the clock is set back meanwhile', async () => {
  const phone = await device();
  phone.pass(5 * MINUTE);
  expect(phone.error()).toBe(0);
  phone.moveClock(-HOUR);
  await phone.restart(20_000);
  expect(phone.error()).toBe(-20_000);
  phone.contact();
  expect(phone.error()).toBe(0);
});

it('believes a clock set forward only until it is put right or the server is heard', async () => {
  const phone = await device();
  phone.contact();
  phone.moveClock(2 * HOUR);
  expect(phone.error()).toBe(2 * HOUR);
  phone.moveClock(-2 * HOUR - 30_000);
  expect(phone.error()).toBe(0);
  phone.moveClock(2 * HOUR);
  await phone.restart();
  phone.contact();
  expect(phone.error()).toBe(0);
});

it('tells of a jump either way, and of nothing else', async () => {
  const phone = await device();
  const listener = jest.fn();
  phone.onJump(listener);
  const steps = [() => phone.pass(HOUR), () => phone.moveClock(-HOUR), () => phone.sleep(MINUTE)];
  for (const [jumps, step] of steps.entries()) {
    step();
    phone.error();
    await Promise.resolve();
    expect(listener).toHaveBeenCalledTimes(jumps);
  }
});

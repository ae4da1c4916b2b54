import type { FailureCode } from '~/api/ApiError';
import { progressOf } from '~/data/assessment/progress';
import { openServices } from '~/data/services';

import { createFakeServer } from '../fake/fakeServer';
import { smallContent } from './content';
import { nodeDevice } from './nodeDevice';

export const MINUTE = 60_000;
export const PART = 10 * MINUTE;
export const SLOWEST_RETRY = 15_000;

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** The app without its screens, signed in as `account` and sending. Needs Jest's fake timers. */
export async function runApp(server, account, device = nodeDevice(server.connect)) {
  const services = await openServices(device);
  const { sessions } = services;
  if (sessions.current()?.id !== account.user.id) {
    await sessions.signIn({ email: account.user.email, password: account.password });
  }
  const { sitting } = sessions.current()!;
  const stop = sitting.run();
  const part = (index = 0) => progressOf(sitting.read())![index]!;
  return {
    ...services,
    device,
    sitting,
    stop,
    part,
    shown: () => Object.fromEntries(part().picks),
    pick: (order: number, key: string) => sitting.pick('P1', `P1-${order}`, key),
    restart() {
      stop();
      return runApp(server, account, device);
    },
  };
}

/** The options that the fake server holds for Part 1, by question id. */
export const storedPicks = (account) =>
  Object.fromEntries(
    account.attempts.all()[0].answers.map(({ questionId, optionKey }) => [questionId, optionKey])
  );

/** Part 1, just begun. `change` may replace some of the student's calls. */
export async function begun(change = (_api) => ({})) {
  const server = createFakeServer(smallContent());
  const account = server.addStudent();
  const device = nodeDevice((hear) => {
    const api = server.connect(hear);
    const withToken = (token) => ({ ...api.withToken(token), ...change(api.withToken(token)) });
    return { ...api, withToken };
  });
  const app = await runApp(server, account, device);
  await app.sitting.start('P1');
  const fail = (code: FailureCode | null) => (server.failure = () => code);
  /** Moves the device's clock alone: the fake's clock follows it unless held back. */
  const moveClock = (ms) => {
    jest.setSystemTime(Date.now() + ms);
    server.clock.advance(-ms);
  };
  return { server, account, app, fail, moveClock, attempt: account.attempts.all()[0]! };
}

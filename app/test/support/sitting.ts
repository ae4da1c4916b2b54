import { progressOf } from '~/answers/progress';
import { openServices } from '~/services';

import { nodeDevice } from './nodeDevice';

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

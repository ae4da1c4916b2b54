import { expect, it } from 'vitest';

import { partOne } from '../api/assessment';
import { signedIn } from '../api/client';
import { openDesk } from './desk';

it('reopens a part for some minutes, and refuses what it cannot do', async () => {
  const { server, staff } = await openDesk('sqlite');
  const student = await signedIn(server);
  const reopen = (part, minutes) =>
    staff('students', 'reopen-part', student.email, part, '--minutes', minutes);
  const minutesLeft = async () =>
    (Date.parse((await student.attempts())[0].endsAt) - Date.now()) / 60_000;
  const attempt = await student.start('P1');
  await student.answer(attempt, partOne.questions[0].id, '1');
  await student.submit(attempt);

  await expect(reopen('2', '5')).rejects.toThrow(/has not started Part 2/);
  await expect(reopen('3', '5')).rejects.toThrow(/Give 1 or 2/);
  for (const minutes of ['0', '1.5', 'ten', '1441']) {
    await expect(reopen('1', minutes)).rejects.toThrow(/from 1 to 1440/);
  }
  expect(await student.attempts()).toMatchObject([{ state: 'submitted' }]);

  expect(await reopen('1', '5')).toMatch(/Part 1 is open again.*for 5 minutes from now/);
  expect(await student.attempts()).toMatchObject([{ state: 'in_progress', answeredCount: 1 }]);
  expect(await reopen('P1', '10')).toMatch(/still running.*10 minutes later/);
  expect(await minutesLeft()).toBeCloseTo(15, 0);
});

import type { Attempt } from '@mcg/core';

import { readAttempt, readAttempts } from '../../server/src/assessment/attempts';
import { reopenPart } from '../../server/src/assessment/reopen';
import { type Scene, roundOf } from './diary';
import { PART_MS, sleep } from './world';

const attemptsNow = ({ world, account }: Scene): Promise<Attempt[]> =>
  world.atOnce(async () => (await readAttempts(world.services, [account.id]))[0]);

/** The server's clock is wrong for a moment, and the server closes and scores meanwhile. */
async function stepClock(scene: Scene) {
  const { world, chance, diary } = scene;
  const step = chance.oneOf([20_000, 7_200_000, 7_200_000, -20_000, -7_200_000]);
  const running = (await attemptsNow(scene)).filter(({ state }) => state === 'in_progress');
  diary.clockSteps += 1;
  world.server.clock.advance(step);
  await world.closeAndScore();
  await sleep(chance.oneOf([1000, 1000, 10_000]));
  world.server.clock.advance(-step);

  for (const attempt of await attemptsNow(scene)) {
    const goesOn =
      running.some(({ id }) => id === attempt.id) && !diary.submitted.has(roundOf(attempt));
    if (goesOn && Date.parse(attempt.endsAt) > Date.now() && attempt.state !== 'in_progress') {
      diary.complaints.push(`a step of the clock closed ${attempt.partId}`);
    }
  }
}

async function reopenOne(scene: Scene) {
  const { world, chance, account, diary } = scene;
  const attempts = await attemptsNow(scene);
  if (attempts.length === 0) return;
  const { id, partId, state, endsAt } = chance.oneOf(attempts);
  // The new end is never before the old one. A server test covers that case.
  const unused = state === 'submitted' ? Date.parse(endsAt) - Date.now() : 0;
  const extraMs = Math.max(PART_MS / 2, unused + 1000);
  await world.atOnce(async () => {
    await reopenPart(world.services, account.id, partId, extraMs);
    const reopened = await readAttempt(world.services, account.id, id);
    diary.reopenings.push({ id, endsAt: reopened.endsAt });
  });
}

/** What happens at the server's end during one student's assessment. */
export async function runInstitute(scene: Scene, until: number): Promise<void> {
  const { chance } = scene;
  const events = chance.oneOf([[], [stepClock], [reopenOne], [stepClock, reopenOne]]);
  while (events.length > 0 && Date.now() < until - PART_MS) {
    await sleep(chance.between(1, PART_MS));
    await chance.oneOf(events)(scene);
  }
}

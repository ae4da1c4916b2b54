import { isDeepStrictEqual } from 'node:util';

import type { Attempt, Result } from '@mcg/core';

import { progressOf } from '~/data/assessment/progress';

import { scoreAssessment } from '../../server/src/assessment/scoring';
import { type Pick, type Scene, lastPicks, roundOf } from './diary';
import type { Network } from './network';
import { PART_MS, questionSet } from './world';

const timeOf = ({ savedAt }: Pick) => Date.parse(savedAt);
const optionsOf = (attempts: Attempt[]) =>
  new Map(attempts.flatMap(({ answers }) => answers.map((a) => [a.questionId, a.optionKey])));

/** Between two phones the latest `savedAt` wins, among the picks made before the part closed. */
function winners(picks: Pick[], attempt: Attempt, network: Network, complaints: string[]) {
  function counts(pick: Pick) {
    const { attemptId, questionId, optionKey, savedAt } = pick;
    const body = JSON.stringify({ optionKey, savedAt });
    const inTime = network.arrivedInTime.get(
      `/attempts/${attemptId}/answers/${questionId} ${body}`
    );
    // What was called saved has to count whether or not the app took the trouble to send it.
    const beforeClose =
      attempt.submittedAt === attempt.endsAt ||
      timeOf(pick) < Date.parse(attempt.submittedAt ?? '');
    return inTime ?? (pick.outcome === 'saved' && beforeClose);
  }
  const latest = Math.max(...picks.filter(counts).map(timeOf));

  for (const { handset, questionId } of picks.filter(
    (pick) => pick.outcome === 'saved' && timeOf(pick) > latest
  )) {
    const refused = handset.student()?.sitting.read().refused ?? [];
    if (!refused.some((row) => row.questionId === questionId)) {
      complaints.push(`nobody said that a pick for ${questionId} did not count`);
    }
  }
  const best = picks.filter((pick) => counts(pick) && timeOf(pick) === latest);
  return best.length === 0 ? [undefined] : best.map(({ optionKey }) => optionKey);
}

/** A student who could see a part has one timer for it, and one who could not has not lost it. */
function timerFaults({ diary, handsets }: Scene, network: Network, attempt: Attempt): string[] {
  const { id, partId, startedAt } = attempt;
  const granted = diary.reopenings.filter((one) => one.id === id).map(({ endsAt }) => endsAt);
  const seen = [...diary.timersSeen].filter((one) => one.partId === partId);
  const isRight = (one: Attempt) =>
    one.id === id &&
    one.startedAt === startedAt &&
    (granted.includes(one.endsAt) || Date.parse(one.endsAt) === Date.parse(startedAt) + PART_MS);
  if (![attempt, ...seen].every(isRight)) return [`the timer of ${partId} changed`];
  // Otherwise a second fault can cost the part, and then staff have to reopen it.
  const mustBeSeen = handsets.length === 1 && granted.length === 0 && !network.startedByWrongClock;
  return mustBeSeen && seen.length === 0 ? [`${partId} ended unseen`] : [];
}

/** Compares the server with the student's diary, and gives everything that is wrong. */
export async function judge(scene: Scene, network: Network) {
  const { world, account, diary, handsets } = scene;
  const complaints = [...diary.complaints];
  const complain = (when: boolean, text: string) => when && complaints.push(text);
  const headers = { authorization: `Bearer ${await world.server.issueToken(account.id)}` };
  const get = async (url: string) => (await world.server.app.inject({ url, headers })).json();
  const attempts: Attempt[] = (await get('/attempts')).items;
  const stored = optionsOf(attempts);

  complain(
    attempts.map(({ partId }) => partId).join() !== 'P1,P2',
    'not one attempt for each part'
  );

  for (const attempt of attempts) {
    const early = attempt.submittedAt !== attempt.endsAt;
    complain(early && !diary.submitted.has(roundOf(attempt)), `${attempt.partId} closed unasked`);
    complaints.push(...timerFaults(scene, network, attempt));
    const picks = diary.picks.filter(({ attemptId }) => attemptId === attempt.id);
    for (const id of new Set([...picks, ...attempt.answers].map(({ questionId }) => questionId))) {
      const own = picks.filter(({ questionId }) => questionId === id);
      const expected =
        handsets.length === 1 ? lastPicks(own) : winners(own, attempt, network, complaints);
      complain(!expected.includes(stored.get(id)), `the server lacks the last pick for ${id}`);
    }
  }

  let refusals = 0;
  for (const handset of handsets) {
    const records = handset.student()?.sitting.read();
    const shown = ((records && progressOf(records)) ?? []).flatMap(({ picks }) => [...picks]);
    complain(!isDeepStrictEqual(new Map(shown), stored), 'a phone and the server disagree');
    refusals += records?.refused.length ?? 0;
  }
  complain(handsets.length === 1 && refusals > 0, 'a pick made in time was refused');

  const result: Result = await get('/result');
  const rescored = { ...result, ...scoreAssessment(questionSet, stored) };
  const matches = result.state !== 'pending' && isDeepStrictEqual(result, rescored);
  complain(!matches, 'the result does not match the answers');

  return {
    complaints: [...new Set(complaints)],
    refusals,
    readyResults: Number(result.state === 'ready'),
  };
}

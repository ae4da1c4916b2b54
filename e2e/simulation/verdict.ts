import { isDeepStrictEqual } from 'node:util';

import type { Attempt, Result } from '@mcg/core';

import { progressOf } from '~/data/assessment/progress';

import { scoreAssessment } from '../../server/src/assessment/scoring';
import type { Network } from './network';
import { type Pick, type Scene, lastPicks } from './student';
import { questionSet } from './world';

const timeOf = ({ savedAt }: Pick) => Date.parse(savedAt);
const optionsOf = (attempts: Attempt[]) =>
  new Map(attempts.flatMap(({ answers }) => answers.map((a) => [a.questionId, a.optionKey])));

/** Between two phones the latest `savedAt` wins, among the picks made before the part closed. */
function winners(picks: Pick[], attempt: Attempt, network: Network, complaints: string[]) {
  function counts(pick: Pick) {
    const { attemptId, questionId, optionKey, savedAt } = pick;
    const body = JSON.stringify({ optionKey, savedAt });
    const arrival = network.arrivals.get(`/attempts/${attemptId}/answers/${questionId} ${body}`);
    // What was called saved has to count whether or not the app took the trouble to send it.
    if (arrival === undefined && pick.outcome !== 'saved') return false;
    const pickedAt = Math.min(timeOf(pick), arrival ?? Infinity);
    return (
      attempt.submittedAt === attempt.endsAt || pickedAt < Date.parse(attempt.submittedAt ?? '')
    );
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

/** Compares the server with the student's diary, and gives everything that is wrong. */
export async function judge(scene: Scene, network: Network) {
  const { world, account, diary, handsets } = scene;
  const complaints = [...diary.complaints];
  const complain = (when: boolean, text: string) => when && complaints.push(text);
  const headers = { authorization: `Bearer ${await world.server.issueToken(account.id)}` };
  const get = async (url: string) => (await world.server.app.inject({ url, headers })).json();
  const attempts: Attempt[] = (await get('/attempts')).items;
  const stored = optionsOf(attempts);

  const held = attempts.map(({ partId, id, endsAt }) => `${partId} ${id} ${endsAt}`);
  complain(
    attempts.map(({ partId }) => partId).join() !== 'P1,P2',
    'not one attempt for each part'
  );
  complain(
    [...diary.attemptsSeen].some((seen) => !held.includes(seen)),
    'an attempt or its end changed'
  );

  for (const attempt of attempts) {
    const early = attempt.submittedAt !== attempt.endsAt;
    complain(early && !diary.submitted.has(attempt.id), `${attempt.partId} closed unasked`);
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

  return { complaints: [...new Set(complaints)], refusals, ready: result.state === 'ready' };
}

import type { Attempt } from '@mcg/core';

import { builtInQuestionSet, publicParts } from '../../src/assessment/content';
import { scoreAssessment } from '../../src/assessment/scoring';
import type { Client } from './client';

export const [partOne, partTwo] = publicParts(builtInQuestionSet);
const questionsOf = ({ partId }: Pick<Attempt, 'partId'>) =>
  (partId === 'P1' ? partOne : partTwo).questions;

export const picksOf = ({ answers }: Attempt) =>
  Object.fromEntries(answers.map(({ questionId, optionKey }) => [questionId, optionKey]));

/** Answers every question, varied enough to be scored. Another `shift` gives other answers. */
export function answerAll(student: Client, attempt: Attempt, shift = 0, savedAt?: number) {
  return Promise.all(
    questionsOf(attempt).map(({ id, order, options }) =>
      student.answer(attempt, id, options[(order + shift) % options.length].key, savedAt)
    )
  );
}

/** Leaves Part 1 submitted and Part 2 open, both fully answered. */
export async function reachEndOfPartTwo(student: Client) {
  const first = await student.start('P1');
  await answerAll(student, first);
  await student.submit(first);
  const second = await student.start('P2');
  await answerAll(student, second);
  return { first, second };
}

/** What scoring must find for the answers that the server holds now. */
export async function expectedFindings(student: Client) {
  const picks = Object.assign({}, ...(await student.attempts()).map(picksOf));
  return scoreAssessment(builtInQuestionSet, new Map(Object.entries(picks)));
}

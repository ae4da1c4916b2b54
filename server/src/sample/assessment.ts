import { randomUUID } from 'node:crypto';

import { optionKeyAt } from '../assessment/content/options';
import {
  type QuestionKey,
  type QuestionSet,
  SCALE_POINTS,
} from '../assessment/content/questionSet';
import { loadQuestionSet, newestQuestionSetId } from '../assessment/questionSets';
import { storedResult } from '../assessment/results';
import { scoreAssessment } from '../assessment/scoring';
import type { DatabaseTransaction } from '../database/tables';
import { type Dice, seededDice } from './dice';

const SEED = 7;
const FAVOURITE = 'Paediatrics';
const SITTING_BEGAN_MS_AGO = 2 * 3_600_000;

/** Answers like a student who prefers one specialty, with some random variation. */
function leaningStudent({ specialties, dimensions }: QuestionSet, dice: Dice) {
  const ratingsOf = (name: string) => specialties.find((each) => each.name === name)?.ratings ?? [];
  const likes = ratingsOf(FAVOURITE);
  const about = (point: number) =>
    Math.min(SCALE_POINTS, Math.max(1, Math.round(point + dice.between(-1.2, 1.2))));

  return (key: QuestionKey): number => {
    switch (key.type) {
      case 'statement': {
        const point = about(likes[dimensions.findIndex(({ id }) => id === key.dimension)] ?? 3);
        return key.reversed ? SCALE_POINTS + 1 - point : point;
      }
      case 'situation': {
        const gaps = ratingsOf(key.specialty).map((rating, at) =>
          Math.abs(rating - (likes[at] ?? 3))
        );
        return about(SCALE_POINTS - (1.6 * gaps.reduce((sum, gap) => sum + gap, 0)) / gaps.length);
      }
      case 'goalPair':
        return dice.pick([1, 2]);
      case 'attentionCheck':
        return key.expected;
    }
  };
}

/** Gives the student both parts, answered in full, and the result that the scorer finds for them. */
export async function takeSampleAssessment(trx: DatabaseTransaction, studentId: string) {
  const questionSetId = await newestQuestionSetId(trx);
  const { set } = await loadQuestionSet(trx, questionSetId);
  const pointFor = leaningStudent(set, seededDice(SEED));
  const picks = new Map<string, string>();

  let startedAt = Date.now() - SITTING_BEGAN_MS_AGO;
  for (const { id: partId, durationSec, sections } of set.parts) {
    const attemptId = randomUUID();
    const endsAt = startedAt + durationSec * 1000;
    const submittedAt = startedAt + durationSec * 750;
    const answers = sections
      .flatMap(({ questions }) => questions)
      .map(({ id, key }) => ({
        attemptId,
        questionId: id,
        optionKey: optionKeyAt(pointFor(key) - 1),
        savedAt: submittedAt - 1,
      }));
    await trx
      .insertInto('attempts')
      .values({ id: attemptId, studentId, partId, questionSetId, startedAt, endsAt, submittedAt })
      .execute();
    await trx.insertInto('answers').values(answers).execute();
    for (const { questionId, optionKey } of answers) picks.set(questionId, optionKey);
    startedAt = submittedAt;
  }

  const result = storedResult(scoreAssessment(set, picks), startedAt);
  await trx
    .insertInto('results')
    .values({ studentId, ...result })
    .execute();
}

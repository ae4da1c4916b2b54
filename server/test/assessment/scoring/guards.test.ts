import { describe, expect, test } from 'vitest';

import { NO_FINDINGS } from '@mcg/core';

import { scoreAssessment } from '../../../src/assessment/scoring';
import { answerSheet, questions, set, surgeon } from './answerSheet';

const score = (sheet) => scoreAssessment(set, answerSheet(sheet));
const idsOf = (...types) =>
  questions.filter(({ key }) => types.includes(key.type)).map(({ id }) => id);

/** Both attention checks and `count` other answers, spread over both parts. */
function withAnswers(count) {
  const answers = answerSheet(surgeon);
  const ids = idsOf('statement', 'situation', 'goalPair');
  const spread = [...ids.filter((_, at) => at % 2 === 0), ...ids.filter((_, at) => at % 2 === 1)];
  for (const id of spread.slice(count)) answers.delete(id);
  return scoreAssessment(set, answers);
}

describe('failures', () => {
  test.each([0, 1, 69])('%i answers are too few', (count) => {
    expect(withAnswers(count)).toEqual({
      ...NO_FINDINGS,
      failureReason: `You answered ${count} of 140 scored questions, and a result needs at least 70.`,
    });
  });

  test('one option for 90% of the five-point items fails, counted before reverse-keying', () => {
    const withSame = (count) => {
      const answers = answerSheet(surgeon);
      idsOf('statement', 'situation').forEach((id, at) => answers.set(id, at < count ? '2' : '5'));
      return scoreAssessment(set, answers).failureReason;
    };
    expect(withSame(117)).toMatch(/^Nearly all your answers were the same option/);
    expect(withSame(116)).toBeNull();
  });

  test('thirty equal scores fail', () => {
    expect(score({ statement: () => 5, situation: () => 2 }).failureReason).toBe(
      'Your answers gave every specialty the same score, so they cannot be ranked.'
    );
  });

  test('an unknown question or option counts as blank', () => {
    const answers = new Map([
      ...idsOf('statement', 'situation').map((id, at) => [id, ['0', '6', '', '1.0'][at % 4]]),
      ...idsOf('goalPair').map((id) => [id, '3']),
      ['P9-Q1', '1'],
    ]);
    expect(scoreAssessment(set, answers).failureReason).toMatch(/^You answered 0 of 140/);
  });
});

describe('caveats', () => {
  const missed = 'A reading check was missed, so this result may not reflect your preferences.';
  const onePart = 'This result rests mostly on one part of the assessment.';
  const rough = (n) => `You answered ${n} of 140 questions, so treat this result as a rough guide.`;

  test('70 to 111 answers give a rough guide', () => {
    expect(withAnswers(70).caveats).toEqual([rough(70)]);
    expect(withAnswers(111).caveats).toEqual([rough(111)]);
    expect(withAnswers(112)).toMatchObject({ caveats: [], failureReason: null });
  });

  test.each(idsOf('attentionCheck'))('check %s, wrong or blank, changes no score', (id) => {
    const wrong = answerSheet(surgeon).set(id, '5');
    const blank = answerSheet(surgeon);
    blank.delete(id);
    for (const answers of [wrong, blank]) {
      expect(scoreAssessment(set, answers)).toMatchObject({
        caveats: [missed],
        specialtyRanks: score(surgeon).specialtyRanks,
      });
    }
  });

  test('level dimension means leave the result resting on one part', () => {
    expect(score({ ...surgeon, statement: () => 4 }).caveats).toEqual([onePart]);
  });

  test('all three come in order, ahead of the other suggestions', () => {
    const { caveats, suggestions } = score({ statement: surgeon.statement, check: () => null });
    expect(caveats).toEqual([rough(70), missed, onePart]);
    expect(suggestions.slice(0, 3)).toEqual(caveats);
  });
});

import { describe, expect, test } from 'vitest';

import { NO_FINDINGS } from '@mcg/core';

import { scoreAssessment } from '../../../src/assessment/scoring';
import { answerSheet, questions, set, surgeon } from './answerSheet';

const score = (sheet) => scoreAssessment(set, answerSheet(sheet));
const idsOf = (...types) =>
  questions.filter(({ key }) => types.includes(key.type)).map(({ id }) => id);

/** `count` answers in all: both attention checks first, then others spread over both parts. */
function withAnswers(count) {
  const answers = answerSheet(surgeon);
  const ids = idsOf('statement', 'situation', 'goalPair');
  const spread = [...ids.filter((_, at) => at % 2 === 0), ...ids.filter((_, at) => at % 2 === 1)];
  for (const id of [...idsOf('attentionCheck'), ...spread].slice(count)) answers.delete(id);
  return scoreAssessment(set, answers);
}

describe('failures', () => {
  test.each([0, 1, 70])('%i answers are too few', (count) => {
    expect(withAnswers(count)).toEqual({
      ...NO_FINDINGS,
      failureReason: `You answered ${count} of 142 questions, and a result needs at least 71.`,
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
    expect(scoreAssessment(set, answers).failureReason).toMatch(/^You answered 0 of 142/);
  });
});

describe('caveats', () => {
  const missed = 'A reading check was missed, so this result may not reflect your preferences.';
  const onePart = 'This result rests mostly on one part of the assessment.';
  const rough = (n) => `You answered ${n} of 142 questions, so treat this result as a rough guide.`;

  test('71 to 113 answers give a rough guide', () => {
    expect(withAnswers(71).caveats).toEqual([rough(71)]);
    expect(withAnswers(113).caveats).toEqual([rough(113)]);
    expect(withAnswers(114)).toMatchObject({ caveats: [], failureReason: null });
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

  test('a student who stops after 101 is told 101 of 142, and of no check beyond them', () => {
    const answers = new Map([...answerSheet(surgeon)].slice(0, 101));
    expect(scoreAssessment(set, answers).caveats).toEqual([rough(101)]);
  });

  test('wherever a student stops, no check that lay ahead is called missed', () => {
    for (let count = 71; count < 142; count += 1) {
      const answers = new Map([...answerSheet(surgeon)].slice(0, count));
      expect(scoreAssessment(set, answers).caveats).not.toContain(missed);
    }
  });

  test('level dimension means leave the result resting on one part', () => {
    expect(score({ ...surgeon, statement: () => 4 }).caveats).toEqual([onePart]);
  });

  test('all three come in order, ahead of the other suggestions', () => {
    const { caveats, suggestions } = score({ statement: surgeon.statement, check: () => 5 });
    expect(caveats).toEqual([rough(72), missed, onePart]);
    expect(suggestions.slice(0, 3)).toEqual(caveats);
  });
});

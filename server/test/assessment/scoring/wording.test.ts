import { describe, expect, test } from 'vitest';

import { scoreAssessment } from '../../../src/assessment/scoring';
import { answerSheet, set, surgeon } from './answerSheet';

const score = (sheet) => scoreAssessment(set, answerSheet(sheet));

test('a clear result, word for word', () => {
  const { aim, suggestions, topThree } = score(surgeon);
  expect(aim).toBe('Your aim is to teach and do research. Start by exploring General Surgery.');
  expect(suggestions).toEqual([
    'General Surgery: you prefer major operations and long hours in theatre and quick decisions for unstable patients. You rated its work situations above your average.',
    'Emergency Medicine: you prefer quick decisions for unstable patients and a varied schedule, even with night calls.',
    'Anaesthesiology: you prefer quick decisions for unstable patients and a varied schedule, even with night calls.',
    'Talk to residents in these departments and spend a day in each before you fill in your choices.',
    'This reflects the interests you reported. It has not been validated against real careers and does not measure ability or your chance of a seat.',
  ]);
  expect(topThree[0].courseNames).toEqual(['General Surgery']);
});

describe('the aim', () => {
  const aimAfter = (...duels) =>
    score({
      ...surgeon,
      goal: (a, b) => duels.find((duel) => duel.includes(a) && duel.includes(b))?.[0],
    }).aim;

  test.each([
    ['mastery', 'become an expert in complex work'],
    ['ownPractice', 'build an independent practice'],
    ['academic', 'teach and do research'],
    ['service', 'serve where the need is greatest'],
    ['balance', 'keep steady hours and time for life outside work'],
  ])('names %s when it wins most', (goal, wording) => {
    const others = set.goals.filter(({ id }) => id !== goal);
    expect(aimAfter(...others.map(({ id }) => [goal, id]))).toBe(
      `Your aim is to ${wording}. Start by exploring General Surgery.`
    );
  });

  test('a tie goes to the goal that beat the other', () => {
    expect(aimAfter(['balance', 'mastery'], ['mastery', 'service'])).toMatch(/keep steady hours/);
  });

  test('a tie that is left goes by the order of the goals', () => {
    expect(
      aimAfter(['balance', 'service'], ['service', 'academic'], ['academic', 'balance'])
    ).toMatch(/teach and do research/);
  });

  test('has no goal when no pair is answered', () => {
    expect(aimAfter()).toBe('Start by exploring General Surgery.');
  });
});

describe('reasons', () => {
  const reasonFor = (specialty, means) =>
    score({
      statement: (dimension) => (dimension in means ? means[dimension] : 3),
      situation: (name) => (name === specialty ? 5 : 1),
    }).topThree.find((entry) => entry.specialty === specialty).reason;
  const liked = 'You rated its work situations above your average.';

  test('one shared preference stands alone, at either end', () => {
    expect(reasonFor('Pathology', { laboratory: 5 })).toBe(
      `you prefer working with samples, slides and tests. ${liked}`
    );
    expect(reasonFor('Ophthalmology', { breadth: 1 })).toBe(
      `you prefer depth in one area. ${liked}`
    );
  });

  test('a middling rating in the key is no reason', () => {
    expect(reasonFor('Pathology', { technology: 5 })).toBe(
      `no single preference stood out. ${liked}`
    );
  });

  test('a dimension with no answers is no reason, though its stand-in mean is high', () => {
    const means = Object.fromEntries(set.dimensions.map(({ id }) => [id, 4]));
    expect(reasonFor('Pathology', { ...means, laboratory: null })).toMatch(/^no single preference/);
  });

  test('situations are mentioned from half a point above the average', () => {
    const reasonWith = (points) =>
      score({ statement: surgeon.statement, situation: (name) => points[name] }).topThree[0].reason;
    expect(reasonWith({ 'General Surgery': 4, ENT: 3 })).toContain(liked);
    expect(reasonWith({ 'General Surgery': 4, ENT: 3, Anatomy: 4 })).not.toContain(liked);
  });
});

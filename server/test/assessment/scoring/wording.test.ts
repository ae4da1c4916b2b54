import { describe, expect, test } from 'vitest';

import { scoreAssessment, withGuides } from '../../../src/assessment/scoring';
import { answerSheet, set, surgeon } from './answerSheet';

const score = (sheet) => scoreAssessment(set, answerSheet(sheet));

test('a clear result, word for word', () => {
  const { aim, suggestions, topThree, explanation } = score(surgeon);
  expect(aim).toBe('Your aim is to teach and do research. Start by exploring General Surgery.');
  expect(suggestions).toEqual([
    'General Surgery: you prefer major operations and long hours in theatre. You prefer quick decisions for unstable patients. You rated its work situations above your average.',
    'Emergency Medicine: you prefer quick decisions for unstable patients. You prefer a varied schedule, even with night calls.',
    'Anaesthesiology: you prefer quick decisions for unstable patients. You prefer a varied schedule, even with night calls.',
    expect.stringMatching(
      /^A career in General Surgery\. For your aim: .+ teaching .+\. Residency: .+\. Degrees: MS, DNB\. Further training: MCh .+\. Practice: .+\.$/
    ),
    expect.stringMatching(/^A career in Emergency Medicine\./),
    expect.stringMatching(/^A career in Anaesthesiology\./),
    expect.stringContaining('model-written'),
    'Talk to residents in these departments and spend a day in each before you fill in your choices.',
    'This reflects the interests you reported. It has not been validated against real careers and does not measure ability or your chance of a seat.',
  ]);
  expect(topThree[0].courseNames).toEqual(['General Surgery']);
  expect(explanation.reasons[1]).toEqual([
    'You prefer quick decisions for unstable patients.',
    'You prefer a varied schedule, even with night calls.',
  ]);
});

test('a preference is the mean of its answers, or null when it has none', () => {
  const pointFor = (id, reversed) => ({ operating: reversed ? 2 : 5, children: 1 })[id] ?? 4;
  const { preferences } = score({
    ...surgeon,
    statement: (id, reversed) => (id === 'breadth' ? null : pointFor(id, reversed)),
  }).explanation;
  expect(preferences.filter(({ mean }) => mean !== 4)).toEqual([
    { label: 'Operating', mean: 3.8 },
    { label: 'Children', mean: 1 },
    { label: 'Breadth of subjects', mean: null },
  ]);
});

describe('the aim', () => {
  const aimWith = (goal) => score({ ...surgeon, goal }).aim;
  /** Each pair is the chosen goal, then the other. */
  const aimAfter = (...pairs) =>
    aimWith((a, b) => pairs.find((pair) => pair.includes(a) && pair.includes(b))?.[0]);
  const always = (goal) => (a, b) => (b === goal ? b : a);
  const start = 'Start by exploring General Surgery.';

  test.each([
    ['mastery', 'become an expert in complex work'],
    ['ownPractice', 'build an independent practice'],
    ['academic', 'teach and do research'],
    ['service', 'serve where the need is greatest'],
  ])('names %s when it is chosen most', (goal, wording) => {
    expect(aimWith(always(goal))).toBe(`Your aim is to ${wording}. ${start}`);
  });

  test('names a conflict with the first specialty, and the best fit without it', () => {
    const findings = score({ ...surgeon, goal: always('balance') });
    expect(findings.aim).toBe(
      'Your aim is to keep steady hours and time for life outside work. Start by exploring General Surgery, but it conflicts with that aim. Long operations and emergency nights continue well after residency. Your best fit without this conflict is ENT.'
    );
    const conflicts = withGuides(set, findings).guides.filter(
      ({ career }) => career.goalNote.conflict
    );
    expect(conflicts.map(({ specialty }) => specialty)).toContain('General Surgery');
    expect(conflicts.map(({ specialty }) => specialty)).not.toContain('Dermatology');
  });

  test('has no goal when ten answers tie', () => {
    expect(aimWith((first) => first)).toBe(`No goal stood out in your answers. ${start}`);
  });

  test('needs five of the ten goal answers', () => {
    const pairs = ['ownPractice', 'academic', 'service', 'balance'].map((id) => ['mastery', id]);
    const tooFew = `No goal stood out, as you answered too few of the goal questions. ${start}`;
    expect([aimAfter(), aimAfter(pairs[0]), aimAfter(...pairs)]).toEqual(Array(3).fill(tooFew));
    expect(aimAfter(...pairs, ['service', 'balance'])).toMatch(/^Your aim is to become an expert/);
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

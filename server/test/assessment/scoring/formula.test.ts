import { describe, expect, test } from 'vitest';

import { computeScores } from '../../../src/assessment/scoring/formula';
import { tallyAnswers } from '../../../src/assessment/scoring/tally';
import { answerSheet, ratingsOf, set, surgeon } from './answerSheet';

const compute = (sheet) => computeScores(set, tallyAnswers(set, answerSheet(sheet)));
const near = (value) => expect.closeTo(value, 4);

describe('worked checks', () => {
  test('a toy key with three dimensions', () => {
    const statements = (dimension, points) =>
      points.map((point, index) => [{ type: 'statement', dimension, reversed: index > 2 }, point]);
    const situations = (specialty, points) =>
      points.map((point) => [{ type: 'situation', specialty }, point]);
    const items = [
      ...statements('first', [5, 4, 5, 2, 1]),
      ...statements('second', [2, 2, null, 4, 4]),
      ...statements('third', [3, 3, 4, 3, 4]),
      ...situations('A', [5, 4]),
      ...situations('B', [3, null]),
      ...situations('C', [1, 2]),
    ];
    const toy = {
      scales: set.scales,
      dimensions: [{ id: 'first' }, { id: 'second' }, { id: 'third' }],
      specialties: [
        { name: 'A', ratings: [5, 1, 3] },
        { name: 'B', ratings: [3, 1, 5] },
        { name: 'C', ratings: [1, 4, 4] },
      ],
      parts: [{ sections: [{ questions: items.map(([key], at) => ({ id: `q${at}`, key })) }] }],
    };
    const answers = new Map(
      items.flatMap(([, point], at) => (point ? [[`q${at}`, String(point)]] : []))
    );

    const { dimensionMeans, ranking } = computeScores(toy, tallyAnswers(toy, answers));

    expect(dimensionMeans).toEqual([4.6, 2, 3]);
    expect(
      ranking.map((fit) => [
        fit.specialty.name,
        fit.z,
        fit.r,
        fit.c,
        fit.millionths / 1e6,
        fit.shownScore,
      ])
    ).toEqual([
      ['A', [1.2247, -0.7071, -1.2247].map(near), near(0.8293), 0.75, near(89.8782), 90],
      ['B', [0, -0.7071, 1.2247].map(near), near(0.2354), 0, near(57.0629), 57],
      ['C', [-1.2247, 1.4142, 0].map(near), near(-0.9849), -0.75, near(5.4524), 5],
    ]);
  });

  test('the General Surgery row on the real key', () => {
    const leaders = compute(surgeon).ranking.slice(0, 3);
    expect(leaders.map((fit) => [fit.specialty.name, fit.millionths / 1e6])).toEqual([
      ['General Surgery', near(97.7884)],
      ['Emergency Medicine', near(68.4089)],
      ['Anaesthesiology', near(67.5153)],
    ]);
  });
});

test.each(set.specialties.map(({ name }) => name))('%s comes first on its own row', (name) => {
  const { ranking } = compute({ statement: (dimension) => ratingsOf(name)[dimension] });
  expect(ranking[0].specialty.name).toBe(name);
});

test('a dimension with no answers takes the mean of the others, or 3', () => {
  const { dimensionMeans } = compute({ statement: (id) => ({ operating: 5, breadth: 2 })[id] });
  expect(dimensionMeans).toEqual([5, ...Array(12).fill(3.5), 2]);
  expect(compute({}).dimensionMeans).toEqual(Array(14).fill(3));
});

test('the situation term stops at 1 and -1', () => {
  const liked = compute({ situation: (name) => (name === 'ENT' ? 5 : 1) }).ranking.at(0);
  const disliked = compute({ situation: (name) => (name === 'ENT' ? 1 : 5) }).ranking.at(-1);
  expect(liked).toMatchObject({ specialty: { name: 'ENT' }, r: 0, c: 1, shownScore: 70 });
  expect(disliked).toMatchObject({ specialty: { name: 'ENT' }, r: 0, c: -1, shownScore: 30 });
});

test('equal scores keep the order of the key, and a half rounds up', () => {
  const points = { ENT: 4, Dermatology: 3, Anatomy: 3, Psychiatry: 3 };
  const { ranking } = compute({ situation: (name) => points[name] });
  const shown = ranking.map((fit) => [fit.specialty.name, fit.millionths, fit.shownScore]);
  expect(shown.slice(0, 3)).toEqual([
    ['ENT', 57_500_000, 58],
    ['General Medicine', 50_000_000, 50],
    ['Paediatrics', 50_000_000, 50],
  ]);
  expect(shown.slice(-3).map(([name]) => name)).toEqual(['Dermatology', 'Psychiatry', 'Anatomy']);
});

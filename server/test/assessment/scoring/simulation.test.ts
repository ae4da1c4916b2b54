// These students are generated from the key that scores them: the thresholds show that the scorer
// is consistent, not that it is valid.
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { expect, test } from 'vitest';

import { computeScores } from '../../../src/assessment/scoring/formula';
import { correlation, standardiseColumns } from '../../../src/assessment/scoring/statistics';
import { tallyAnswers } from '../../../src/assessment/scoring/tally';
import { answerSheet, ratingsOf, set } from './answerSheet';

const STUDENTS = 30_000;
const names = set.specialties.map(({ name }) => name);
const byName = (valueAt) => Object.fromEntries(names.map((name, at) => [name, valueAt(at)]));
const z = standardiseColumns(set.specialties.map(({ ratings }) => ratings));
const similarity = byName((t) => byName((s) => correlation(z[t], z[s])));
const key = byName((at) => ratingsOf(names[at]));

const onScale = (value) => Math.min(5, Math.max(1, Math.round(value)));
function mapValues(object, change) {
  const changed = new Map();
  for (const name in object) changed.set(name, change(object[name]));
  return changed;
}
const share = (students, holds) => students.filter(holds).length / students.length;
const isFirst = ({ target, leaders }) => leaders[0] === target;
const isInTopThree = ({ target, leaders }) => leaders.includes(target);

function simulate(sheetFor) {
  const generator = xoroshiro128plus(1);
  const uniform = () => uniformFloat64(generator);
  const normal = (sd) =>
    sd * Math.sqrt(-2 * Math.log(1 - uniform())) * Math.cos(2 * Math.PI * uniform());
  return Array.from({ length: STUDENTS }, (_, index) => {
    const target = names[index % names.length];
    const answers = answerSheet(sheetFor(target, { uniform, normal }));
    const { ranking } = computeScores(set, tallyAnswers(set, answers));
    return { target, leaders: ranking.slice(0, 3).map(({ specialty }) => specialty.name) };
  });
}

test('random answers favour no specialty', async ({ annotate }) => {
  const students = simulate((_, { uniform }) => {
    const any = () => 1 + Math.floor(uniform() * 5);
    return { statement: any, situation: any };
  });
  const shares = names.map((name) => share(students, ({ leaders }) => leaders[0] === name));
  await annotate(`share of first places: ${Math.min(...shares)} to ${Math.max(...shares)}`);
  expect(Math.min(...shares)).toBeGreaterThanOrEqual(0.025);
  expect(Math.max(...shares)).toBeLessThanOrEqual(0.045);
});

test('textbook students find their specialty', async ({ annotate }) => {
  const students = simulate((target, { normal }) => ({
    statement: (dimension) => onScale(key[target][dimension] + normal(0.7)),
    situation: (name) => onScale(3 + 1.5 * similarity[target][name] + normal(0.7)),
  }));
  const [first, topThree] = [share(students, isFirst), share(students, isInTopThree)];
  const aimingAt = (name) => students.filter(({ target }) => target === name);
  const weakest = Math.min(...names.map((name) => share(aimingAt(name), isFirst)));
  await annotate(`first: ${first}, top three: ${topThree}, weakest specialty first: ${weakest}`);
  expect(first).toBeGreaterThanOrEqual(0.9);
  expect(topThree).toBeGreaterThanOrEqual(0.985);
  expect(weakest).toBeGreaterThanOrEqual(0.68);
});

test('noisy students mostly find theirs in the top three', async ({ annotate }) => {
  const students = simulate((target, { uniform, normal }) => {
    const bias = normal(0.4);
    const wants = mapValues(key[target], (rating) => 3 + 0.6 * (rating - 3) + normal(0.8));
    const likes = mapValues(similarity[target], (closeness) => 3 + closeness + normal(0.6));
    const answer = (value) => (uniform() < 0.05 ? null : onScale(value + normal(0.9)));
    return {
      statement: (dimension, reversed) => answer(wants.get(dimension) + (reversed ? -bias : bias)),
      situation: (name) => answer(likes.get(name) + bias),
    };
  });
  const [first, topThree] = [share(students, isFirst), share(students, isInTopThree)];
  await annotate(`first: ${first}, top three: ${topThree}`);
  expect(first).toBeGreaterThanOrEqual(0.47);
  expect(topThree).toBeGreaterThanOrEqual(0.76);
});

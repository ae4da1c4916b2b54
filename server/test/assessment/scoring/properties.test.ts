import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CAREER_NOTE, NO_FINDINGS, resultSchema } from '@mcg/core';

import { publicParts } from '../../../src/assessment/content';
import { scoreAssessment } from '../../../src/assessment/scoring';
import { answerSheet, questions, set, surgeon } from './answerSheet';

const runs = { seed: 1, numRuns: 300 };
const shown = publicParts(set).flatMap((part) => part.questions);

const sheetsWith = (answeredPerBlank) =>
  fc
    .tuple(
      ...shown.map(({ id, options }) =>
        fc.option(fc.constantFrom(...options.map(({ key }) => [id, key])), {
          freq: answeredPerBlank + 1,
        })
      )
    )
    .map((entries) => new Map(entries.filter(Boolean)));
const fullSheets = sheetsWith(20);
const sheets = fc.oneof(fullSheets, sheetsWith(1));
const idsOf = (...types) =>
  questions.filter(({ key }) => types.includes(key.type)).map(({ id }) => id);

test('any answers give either a reason alone, or thirty ordered ranks with matching advice', () => {
  const outcomes = new Set();
  fc.assert(
    fc.property(sheets, (answers) => {
      const findings = scoreAssessment(set, answers);
      const { failureReason, specialtyRanks, topThree, suggestions, aim, explanation } = findings;
      resultSchema.parse({ ...findings, userId: 'u', state: 'ready', readyAt: null });
      outcomes.add(failureReason === null);
      if (failureReason !== null) {
        expect(findings).toEqual({ ...NO_FINDINGS, failureReason });
        return;
      }
      const names = specialtyRanks.map(({ specialty }) => specialty);
      const scores = specialtyRanks.map(({ score }) => score);
      expect(names.toSorted()).toEqual(set.specialties.map(({ name }) => name).sort());
      expect(specialtyRanks.map(({ rank }) => rank)).toEqual(names.map((_, at) => at + 1));
      expect(scores).toEqual(scores.toSorted((a, b) => b - a));
      expect(scores.every((n) => Number.isInteger(n) && n >= 0 && n <= 100)).toBe(true);
      expect(aim).toContain(`Start by exploring ${names[0]}`);
      // The careers are those of the top three, so other leaders always give other suggestions.
      expect(suggestions.slice(-9)).toEqual([
        ...topThree.map(({ line }) => line),
        ...names.slice(0, 3).map((name) => expect.stringMatching(`^A career in ${name}\\. `)),
        CAREER_NOTE,
        ...explanation.advice,
      ]);
      expect(explanation.reasons).toHaveLength(30);
      expect(explanation.preferences).toHaveLength(14);
      expect(topThree.map(({ line }) => line)).toEqual(
        topThree.map(({ reason }, at) => `${names[at]}: ${reason}`)
      );
      expect(suggestions.join(' ')).not.toMatch(/excellent|perfect|ideal|%|undefined|NaN/i);
    }),
    runs
  );
  expect(outcomes.size).toBe(2);
});

test('the close-call note names those within 7 points of the first', () => {
  const gaps = new Set();
  fc.assert(
    fc.property(fullSheets, (answers) => {
      const { specialtyRanks, suggestions, caveats } = scoreAssessment(set, answers);
      const [a, b, c] = specialtyRanks;
      gaps.add(`second ${a.score - b.score}`).add(`third ${a.score - c.score}`);
      const names =
        a.score - c.score <= 7
          ? `${a.specialty}, ${b.specialty} and ${c.specialty}`
          : `${a.specialty} and ${b.specialty}`;
      expect(suggestions.slice(caveats.length, -9)).toEqual(
        a.score - b.score <= 7 ? [`${names} scored close together. Explore them equally.`] : []
      );
    }),
    runs
  );
  expect([...gaps]).toEqual(expect.arrayContaining(['second 7', 'second 8', 'third 7', 'third 8']));
});

test('no aim rests on a tie, or on fewer than half of the goal answers', () => {
  const pairs = questions.filter(({ key }) => key.type === 'goalPair');
  const picks = fc.tuple(...pairs.map(() => fc.constantFrom(0, 1, 2)));
  const others = answerSheet({ ...surgeon, goal: undefined });
  const seen = new Set();
  fc.assert(
    fc.property(picks, (points) => {
      const answers = new Map([...others, ...pairs.map(({ id }, at) => [id, String(points[at])])]);
      const chosen = pairs.flatMap(({ key }, at) => key.options[points[at] - 1]?.goal ?? []);
      const [first, second] = set.goals
        .map((goal) => ({ ...goal, times: chosen.filter((id) => id === goal.id).length }))
        .sort((a, b) => b.times - a.times);
      const { aim, explanation } = scoreAssessment(set, answers);
      const kind = chosen.length < 5 ? 'few' : first.times === second.times ? 'tie' : 'lead';
      seen.add(`${kind} ${explanation.goal !== null}`);
      if (explanation.goal === null) expect(aim).toMatch(/^No goal stood out/);
      else expect([explanation.goal, aim]).toEqual([first.id, expect.stringContaining(first.aim)]);
      // Three choices of a goal's four pairs always show a preference.
      if (kind === 'lead' && first.times >= 3) expect(explanation.goal).toBe(first.id);
    }),
    runs
  );
  expect([...seen].sort()).toEqual(['few false', 'lead false', 'lead true', 'tie false']);
});

test('students whose top three or goal differ get different career suggestions', () => {
  const basisOfText = new Map();
  fc.assert(
    fc.property(fullSheets, (answers) => {
      const { suggestions, topThree, explanation } = scoreAssessment(set, answers);
      const basis = [explanation.goal, ...topThree.map(({ specialty }) => specialty)].join();
      // Without the names, which would tell any two apart.
      const text = suggestions
        .slice(-6, -3)
        .join()
        .replace(/A career in [^.]+/g, '');
      expect(basisOfText.get(text) ?? basis).toBe(basis);
      basisOfText.set(text, basis);
    }),
    { ...runs, numRuns: 100 }
  );
  expect(basisOfText.size).toBeGreaterThan(90);
});

test('goals, attention checks and the order of answering change no score', () => {
  fc.assert(
    fc.property(fullSheets, (answers) => {
      const changed = new Map([...answers].reverse());
      for (const id of idsOf('goalPair', 'attentionCheck')) {
        changed.set(id, answers.get(id) === '1' ? '2' : '1');
      }
      expect(scoreAssessment(set, changed).specialtyRanks).toEqual(
        scoreAssessment(set, answers).specialtyRanks
      );
    }),
    runs
  );
});

test("liking a specialty's situation more never lowers its score", () => {
  const situations = questions.filter(({ key }) => key.type === 'situation');
  fc.assert(
    fc.property(fullSheets, fc.constantFrom(...situations), (answers, { id, key }) => {
      const scores = ['1', '2', '3', '4', '5'].map(
        (option) =>
          scoreAssessment(set, new Map(answers).set(id, option)).specialtyRanks.find(
            ({ specialty }) => specialty === key.specialty
          ).score
      );
      expect(scores).toEqual(scores.toSorted((a, b) => a - b));
      expect(scores[4]).toBeGreaterThan(scores[0]);
    }),
    runs
  );
});

import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';

import { assessmentSchema, specialtyOf } from '@mcg/core';

import {
  publicParts,
  questionSetSchema,
  builtInQuestionSet as set,
} from '../../../src/assessment/content';
import { allQuestions } from '../../../src/assessment/content/questionSet';
import { correlation, standardiseColumns } from '../../../src/assessment/scoring/statistics';
import { needs, realDataDir } from '../../support/needs';

const questions = allQuestions(set);
const parts = publicParts(set);
const ofType = (type, among = questions) => among.filter(({ key }) => key.type === type);
const [partOne, partTwo] = set.parts.map((part) => allQuestions({ parts: [part] }));
const names = set.specialties.map(({ name }) => name);
const textsMatching = (pattern, among) =>
  among.map(({ text }) => text).filter((text) => pattern.test(text));

describe('structure', () => {
  test('two timed parts of 71 questions', () => {
    expect(parts.map((part) => [part.id, part.durationSec, part.questions.length])).toEqual([
      ['P1', 1200, 71],
      ['P2', 1500, 71],
    ]);
    expect(parts[0].sections.map(({ title, questionCount }) => [title, questionCount])).toEqual([
      ['Hands-on', 20],
      ['Science', 15],
      ['People', 20],
      ['Working life', 16],
    ]);
    expect(ofType('attentionCheck', partOne)).toHaveLength(1);
    expect(ofType('attentionCheck', partTwo)).toHaveLength(1);
  });

  test('each of 14 dimensions has five statements, two of them reversed', () => {
    const reversals = set.dimensions.map(({ id }) =>
      partOne.flatMap(({ key }) => (key.dimension === id ? [key.reversed] : [])).sort()
    );
    expect(reversals).toEqual(Array(14).fill([false, false, false, true, true]));
  });

  test('each section holds its own dimensions, interleaved', () => {
    const held = set.parts[0].sections.map((section) =>
      ofType('statement', section.questions).map(({ key }) => key.dimension)
    );
    expect(held.map((ids) => [...new Set(ids)].sort())).toEqual([
      ['emergencies', 'fineProcedures', 'operating', 'technology'],
      ['diagnosticPuzzles', 'laboratory', 'researchTeaching'],
      ['children', 'longTermCare', 'seriousIllness', 'talkingEmotions'],
      ['breadth', 'populationSystems', 'predictableHours'],
    ]);
    expect(held.flat().filter((id, at, ids) => id === ids[at - 1])).toEqual([]);
  });

  test('each of 30 specialties has a situation in each half, in no telling order', () => {
    const [first, second] = [partTwo.slice(0, 35), partTwo.slice(35)].map((half) =>
      ofType('situation', half).map(({ key }) => key.specialty)
    );
    expect(names).toHaveLength(30);
    expect([first.toSorted(), second.toSorted()]).toEqual([names.toSorted(), names.toSorted()]);
    expect(new Set([first, second, names].map(String)).size).toBe(3);
  });

  test('each pair of goals meets once, and each goal comes first twice', () => {
    const pairs = ofType('goalPair', partTwo).map(({ key }) => key.options.map(({ goal }) => goal));
    expect(new Set(pairs.map((pair) => pair.toSorted().join())).size).toBe(10);
    expect(pairs.map(([first]) => first).sort()).toEqual(
      set.goals.flatMap(({ id }) => [id, id]).sort()
    );
  });

  test('no two specialties correlate at 0.85 or more', () => {
    const z = standardiseColumns(set.specialties.map(({ ratings }) => ratings));
    const pairs = z.flatMap((row, at) => z.slice(0, at).map((other) => correlation(row, other)));
    expect(Math.max(...pairs)).toBeLessThan(0.85);
  });

  test('the set survives being stored as JSON', () => {
    expect(questionSetSchema.parse(JSON.parse(JSON.stringify(set)))).toEqual(set);
  });
});

describe('writing rules', () => {
  const items = [...ofType('statement'), ...ofType('situation')];
  const wording = [...items, ...ofType('goalPair').flatMap(({ key }) => key.options)];

  test.each([
    ['statement', 20],
    ['situation', 35],
  ])('a %s is one sentence of at most %i words', (type, limit) => {
    expect(textsMatching(new RegExp(`^(\\S+ ){${limit}}|[.?!] |[^.]$`), ofType(type))).toEqual([]);
  });

  test('an attention check puts its option in quotation marks', () => {
    expect(ofType('attentionCheck').map(({ text }) => text.match(/“(.+)”/)[1])).toEqual([
      'Disagree',
      'Would enjoy it a little',
    ]);
  });

  test('the sections of a part begin with different words, so a cut-off tab is still clear', () => {
    for (const { sections } of parts) {
      expect(new Set(sections.map(({ title }) => title.split(' ')[0])).size).toBe(sections.length);
    }
  });

  test('no wording is used twice', () => {
    expect(new Set(wording.map(({ text }) => text)).size).toBe(150);
  });

  test('a reversed statement is put positively', () => {
    const reversed = questions.filter(({ key }) => key.reversed);
    expect(textsMatching(/\b(not|no|never|dislike|avoid|hate)\b|n't/i, reversed)).toEqual([]);
  });

  test.each([
    ['a specialty by its name', new RegExp(`\\b(${names.join('|')})\\b`, 'i')],
    ['a specialty or specialist', /olog(y|ist|ical)\b|iatric|surge(on|ry)|physician|anaesthe/i],
    ['ability', /\b(good at|skilled|talent\w*|able to|capable|I can)\b/i],
    ['gender, faith or money', /\b(he|she|his|her|wife|husband|caste|religio\w+|salary|income)\b/i],
  ])('no item speaks of %s', (_, pattern) => {
    expect(textsMatching(pattern, wording)).toEqual([]);
  });
});

describe('what a student is sent', () => {
  test('has the fields of the API and no others', () => {
    expect(assessmentSchema.parse({ questionSetId: '1', parts }).parts).toEqual(parts);
  });

  test('has ids and option keys that are positions alone', () => {
    for (const part of parts) {
      expect(part.sections.map(({ id }) => id)).toEqual(
        part.sections.map((_, at) => `${part.id}-S${at + 1}`)
      );
      part.questions.forEach(({ id, order, options }, at) => {
        expect([id, order]).toEqual([`${part.id}-Q${at + 1}`, at + 1]);
        expect(options.map(({ key }) => key).join('')).toMatch(/^12(345)?$/);
      });
    }
  });

  test('shows the same options for every statement, reversed or not', () => {
    expect(new Set(parts[0].questions.map(({ options }) => JSON.stringify(options))).size).toBe(1);
  });
});

describe('specialties', () => {
  const known = set.specialties.map(specialtyOf);

  test('each is a different one of the vocabulary', () => {
    expect(known.filter(({ group }) => group === null)).toEqual([]);
    expect(new Set(known).size).toBe(30);
  });

  test.runIf(needs('the real course list', realDataDir))('they cover the real course list', () => {
    const courses = parse(readFileSync(`${realDataDir}/mcc/courses.csv`), { columns: true });
    const real = new Set(courses.map(specialtyOf));
    expect(known.filter((specialty) => !real.has(specialty))).toEqual([]);
    // The key rates none of these, and no rated specialty trains for the same work.
    const unrated = [...real].filter((specialty) => !known.includes(specialty));
    expect(unrated.map(({ name }) => name).sort()).toEqual([
      'Aerospace Medicine',
      'Cardiovascular and Thoracic Surgery (6 Years)',
      'Diabetology',
      'Neurosurgery (6 Years)',
      'Paediatric Surgery (6 Years)',
      'Plastic Surgery (6 Years)',
      'Traumatology and Surgery',
      'Tropical Medicine',
    ]);
  });

  test('each has a whole career of its own, which promises no income', () => {
    const careers = set.specialties.map(({ career }) => career);
    for (const { degrees, routes, practice, goals } of careers) {
      expect(Math.min(degrees.length, routes.length, practice.length)).toBeGreaterThan(0);
      expect(Object.keys(goals)).toEqual(set.goals.map(({ id }) => id));
    }
    expect(new Set(careers.map(({ residency }) => residency)).size).toBe(30);
    expect(JSON.stringify(careers)).not.toMatch(
      /income|salary|\bearn|lakh|lucrative|\bpa(y|id)|₹/i
    );
  });

  test('those with the least steady hours in the key conflict with that goal', () => {
    const hours = set.dimensions.findIndex(({ id }) => id === 'predictableHours');
    expect(set.specialties.map(({ career }) => career.conflicts.includes('balance'))).toEqual(
      set.specialties.map(({ ratings }) => ratings[hours] <= 2)
    );
  });
});

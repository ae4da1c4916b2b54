import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  fromTables,
  publicParts,
  questionSetSchema,
  builtInQuestionSet as set,
  toTables,
} from '../../../src/assessment/content';
import { scoreAssessment } from '../../../src/assessment/scoring';

function edited(change) {
  const tables = toTables(set);
  change(tables);
  try {
    return { ok: true, set: fromTables(set, tables) };
  } catch ({ message }) {
    const [heading, ...problems] = message.split('\n  ');
    expect(heading).toMatch(/^Nothing was imported/);
    return { ok: false, problems };
  }
}
const put = (table, row, column, text) => {
  table.rows[row - 2][table.header.indexOf(column)] = text;
};
const rowOf = (type) => toTables(set).questions.rows.findIndex((row) => row[2] === type) + 2;

test('a set comes back unchanged from its tables', () => {
  expect(edited(() => {})).toEqual({ ok: true, set });
});

test('column order, letter case, stray spaces, decimals, notes and blank rows make no difference', () => {
  const reading = edited((tables) => {
    for (const row of tables.key.rows) row[1] += '.0';
    for (const row of tables.questions.rows) row[3] = row[3].toUpperCase();
    for (const table of Object.values(tables)) {
      table.header = ['Notes', ...table.header.map((name) => name.toUpperCase()).reverse()];
      table.rows = table.rows.map((row) => ['ok', ...row.map((cell) => ` ${cell}\n`).reverse()]);
      table.rows.splice(3, 0, [], ['', ' ']);
    }
  });
  expect(reading).toEqual({ ok: true, set });
});

test('edits to wording, ratings and courses reach the set', () => {
  const { set: next } = edited(({ questions, key }) => {
    put(questions, 2, 'text', 'I enjoy theatre days.');
    put(key, 2, 'operating', '2');
    put(key, 2, 'courses', 'General Medicine ; Tropical Medicine;');
  });
  expect(publicParts(next)[0].questions[0].text).toBe('I enjoy theatre days.');
  expect(next.specialties[0].ratings[0]).toBe(2);
  expect(next.specialties[0].courseNames).toEqual(['General Medicine', 'Tropical Medicine']);
});

test('faculty can edit and remove career text, and a key without those columns keeps it', () => {
  const { set: next } = edited(({ key }) => {
    put(key, 2, 'routes', 'DM Cardiology ; FNB Sleep Medicine;');
    put(key, 2, 'residency', '');
    put(key, 2, 'service', 'Our district posts are few.');
    put(key, 2, 'conflicts', 'Service; own practice');
  });
  const { career } = set.specialties[0];
  expect(next.specialties[0].career).toEqual({
    ...career,
    residency: '',
    routes: ['DM Cardiology', 'FNB Sleep Medicine'],
    goals: { ...career.goals, service: 'Our district posts are few.' },
    conflicts: ['service', 'ownPractice'],
  });

  const { questions, key } = toTables(next);
  const ofFirstRelease = (row) => row.slice(0, key.header.indexOf('courses') + 1);
  const older = { header: ofFirstRelease(key.header), rows: key.rows.map(ofFirstRelease) };
  expect(fromTables(next, { questions, key: older })).toEqual(next);
});

test.each([
  ['key', 2, 'conflicts', 'fame', '"fame" is not one of: mastery'],
  ['key', 2, 'balance', '', 'among the conflicts, so say why'],
  ['key', 3, 'children', '6', '"6" is not a whole number from 1 to 5'],
  ['key', 3, 'children', '2.5', '"2.5" is not a whole number'],
  ['key', 3, 'children', '', '"" is not a whole number'],
  ['key', 4, 'specialty', 'paediatrics', 'already in line 3'],
  ['key', 4, 'specialty', '', 'empty'],
  ['questions', 5, 'part', 'P3', '"P3" is not one of: P1, P2'],
  ['questions', 5, 'type', 'essay', '"essay" is not one of: statement'],
  ['questions', 5, 'key', 'luck', '"luck" is not one of: operating'],
  ['questions', 5, 'text', ' ', 'empty'],
  ['questions', 5, 'text', 'a'.repeat(501), 'longer than 500 characters'],
  ['questions', 5, 'firstOption', 'Yes', 'Only a goal pair'],
  ['questions', 72, 'section', 'Hands-on', 'Keep the rows of "Hands-on" together'],
  ['questions', rowOf('situation'), 'key', 'Cardiology', '"Cardiology" is not one of'],
  ['questions', rowOf('goal pair'), 'key', 'mastery', 'Name two goals'],
  ['questions', rowOf('goal pair'), 'key', 'mastery or fame', '"fame" is not one of'],
  ['questions', rowOf('goal pair'), 'key', 'mastery or mastery', 'must differ'],
  ['questions', rowOf('goal pair'), 'secondOption', '', 'empty'],
  ['questions', rowOf('attention check'), 'key', 'Maybe', '"Maybe" is not one of'],
  ['questions', rowOf('attention check'), 'text', 'Choose Agree.', 'must name the option'],
])('a fault in %s, row %i, column %s is named (%#)', (table, row, column, text, cause) => {
  const { problems } = edited((tables) => put(tables[table], row, column, text));
  expect(problems).toEqual([
    expect.stringContaining(`The ${table} in use, line ${row}, column ${column}: `),
  ]);
  expect(problems[0]).toContain(cause);
});

test('every fault is reported, by row numbers that count blank rows', () => {
  const { problems } = edited(({ key }) => {
    key.rows.unshift([]);
    put(key, 3, 'breadth', 'x');
    put(key, 9, 'operating', '0');
  });
  expect(
    problems.map((problem) => /line (\d+), column (\w+)/.exec(problem).slice(1).join(' '))
  ).toEqual(['3 breadth', '9 operating']);
});

const dropping = (text) => (tables) => {
  tables.questions.rows = tables.questions.rows.filter((row) => !row.includes(text));
};

test.each([
  ['it has no column courses', ({ key }) => (key.header[key.header.indexOf('courses')] = 'x')],
  ['two columns give text', ({ questions }) => questions.header.push('Text')],
  ['The key needs at least 3 specialties', ({ key }) => key.rows.splice(2)],
  ['the same rating', ({ key }) => key.rows.forEach((row) => (row[1] = '3'))],
  ['at most 1,000 rows', ({ key }) => key.rows.push(...Array(971).fill(['x']))],
  ['No statement measures breadth', dropping('breadth')],
  ['No situation shows ENT', dropping('ENT')],
  ['P2 has no question', dropping('P2')],
])('a fault of a whole table is refused: %s', (cause, change) => {
  expect(edited(change).problems[0]).toContain(cause);
});

test('whatever is typed in a cell, the outcome is a problem or a set that scores', () => {
  const cells = Object.values(toTables(set)).flatMap(({ rows }) => rows.flat());
  const typed = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...cells));
  const index = fc.noBias(fc.nat(10_000));
  const outcomes = new Set();
  fc.assert(
    fc.property(fc.constantFrom('questions', 'key'), index, index, typed, (name, y, x, text) => {
      const reading = edited((tables) => {
        const row = tables[name].rows[y % tables[name].rows.length];
        row[x % row.length] = text;
      });
      outcomes.add(reading.ok);
      if (!reading.ok) {
        expect(reading.problems).not.toEqual([]);
        return;
      }
      const stored = questionSetSchema.parse(reading.set);
      const answers = publicParts(stored)
        .flatMap((part) => part.questions)
        .map(({ id, options }, at) => [id, options[at % options.length].key]);
      const { specialtyRanks } = scoreAssessment(stored, new Map(answers));
      expect(specialtyRanks.filter(({ score }) => Number.isInteger(score))).toHaveLength(30);
      expect(fromTables(stored, toTables(stored))).toEqual(reading.set);
    }),
    { seed: 1, numRuns: 200 }
  );
  expect(outcomes.size).toBe(2);
});

import fc from 'fast-check';

import { DEFAULT_QUOTAS, STUDENT_CATEGORIES } from '@mcg/core';

import { readSearch, readSeats, seatParam, toParams } from '~/screens/rankScope/address';

const directory = {
  courses: [{ code: 'MD-A', name: 'A', degree: 'MD' }],
  states: ['Goa', 'Daman, Diu', '100%2C'],
  managements: [],
  quotas: ['State ~ 50%'],
  years: [2024, 2023],
  defaultYear: 2024,
  updatedAt: '',
  sample: false,
};

it('gives an address of a rank alone the defaults and the latest year', () => {
  expect(readSearch({ rank: '1,20,000' }, directory).search).toEqual({
    rank: 120_000,
    year: 2024,
    category: 'General',
    pwd: false,
    stray: false,
    quotas: DEFAULT_QUOTAS,
    states: [],
    managements: [],
    specialties: [],
    degrees: [],
    courseCodes: [],
  });
});

it('reads back every search that it writes', () => {
  const anySearch = fc.record({
    rank: fc.integer({ min: 1, max: 300_000 }),
    year: fc.constantFrom(...directory.years),
    category: fc.constantFrom(...STUDENT_CATEGORIES),
    pwd: fc.boolean(),
    stray: fc.boolean(),
    quotas: fc.subarray(['DNB', ...directory.quotas], { minLength: 1 }),
    states: fc.subarray(directory.states),
    managements: fc.subarray(['private', 'unknown']),
    specialties: fc.subarray(['A']),
    degrees: fc.subarray(['MD']),
    courseCodes: fc.subarray(['MD-A']),
  });
  fc.assert(
    fc.property(anySearch, (search) => {
      expect(readSearch(toParams(search), directory)).toEqual({ search, leftOut: [] });
    }),
    { seed: 4 }
  );
});

it.each([
  ['courses', 'MD-A,MD-B', { courseCodes: ['MD-A'] }],
  ['specialties', 'Gone,A', { specialties: ['A'] }],
  ['degrees', 'MD,MS', { degrees: ['MD'] }],
  ['states', 'Goa,Atlantis', { states: ['Goa'] }],
  ['quotas', 'Gone,DNB', { quotas: ['DNB'] }],
])('keeps the other %s when staff have removed one, and says so', (key, list, search) => {
  expect(readSearch({ rank: '5', [key]: list }, directory)).toMatchObject({
    search,
    leftOut: [expect.stringContaining('There is no')],
  });
});

it('reads back any 2 to 4 seats, and no other number', () => {
  const name = fc.string({ unit: fc.constantFrom('a', ',', '~', '%', '2C', '25', ' ') });
  const seat = fc.record({ collegeId: name, courseCode: name, quota: name });
  fc.assert(
    fc.property(fc.uniqueArray(seat, { maxLength: 6, selector: seatParam }), (seats) => {
      const comparable = seats.length >= 2 && seats.length <= 4;
      expect(readSeats(seats.map(seatParam).join())).toEqual(comparable ? seats : null);
    }),
    { seed: 4 }
  );
});

it.each([
  [{ rank: undefined }, 'from 1 to 3,00,000'],
  [{ rank: '1e3' }, 'from 1 to 3,00,000'],
  [{ rank: ['1', '2'] }, 'from 1 to 3,00,000'],
  [{ year: '2019' }, 'no data for the year “2019”'],
  [{ category: 'obc' }, 'no category “obc”'],
  [{ catgory: 'SC' }, 'no setting “catgory”'],
  [{ constructor: 'x' }, 'no setting “constructor”'],
  [{ pwd: 'yes' }, 'PwD must be true or false'],
  [{ stray: null }, 'Stray must be true or false'],
  [{ courses: 'MD-B' }, 'no course “MD-B”'],
  [{ specialties: 'B' }, 'no specialty “B”'],
  [{ degrees: 'MS' }, 'no degree “MS”'],
  [{ states: 'Atlantis' }, 'no college in “Atlantis”'],
  [{ states: ['Goa', 'Goa'] }, 'given once'],
  [{ managements: 'trust' }, 'no management “trust”'],
  [{ quotas: '' }, 'at least one quota'],
  [{ quotas: 'DNB,Armed Forces' }, 'separate merit list'],
])('refuses %j rather than run another search', (params, problem) => {
  expect(readSearch({ rank: '5', ...params }, directory)).toEqual({
    problem: expect.stringContaining(problem),
  });
});

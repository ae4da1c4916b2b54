import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { BUILT_IN_QUOTAS, MAX_RANK, SEAT_CATEGORIES, formatNumber } from '@mcg/core';

import { kindsWith } from '../../src/import/kinds';

const { colleges, courses, cutoffs, seats, students } = kindsWith(['Institutional Preference']);
const REFUSED = Symbol('refused');

function read({ cell }, text: string) {
  const result = cell.safeParse(text);
  return result.success ? result.data : REFUSED;
}

function readsAs(name: string, column, cases: [string, unknown][]) {
  describe(name, () => {
    it.each(cases)('%j gives %o', (text, value) => expect(read(column, text)).toEqual(value));
  });
}

readsAs('a category', cutoffs.category, [
  ...SEAT_CATEGORIES.map((name): [string, unknown] => [name, name]),
  ['GN', 'Open'],
  ['UR', 'Open'],
  [' general ', 'Open'],
  ['BC', 'OBC'],
  ['OBC-NCL', 'OBC'],
  ['EW', 'EWS'],
  ['PH', 'Open PwD'],
  ['GN PH', 'Open PwD'],
  ['BC PwD', 'OBC PwD'],
  ['OBC-NCL (PwBD)', 'OBC PwD'],
  ['PwD-SC', 'SC PwD'],
  ['Schedule Tribe (ST) (Person with Disability)', 'ST PwD'],
  ['MBC', REFUSED],
  ['SC/ST', REFUSED],
  ['Non-PH', REFUSED],
  ['', REFUSED],
]);

readsAs('a quota', cutoffs.quota, [
  ...BUILT_IN_QUOTAS.map((name): [string, unknown] => [`${name} quota`, name]),
  ...'AI AD PS DU IP AM BH JM MM NR AF'
    .split(' ')
    .map((code, at): [string, unknown] => [code, BUILT_IN_QUOTAS[at]]),
  ['MANAGE MENT/PAI D SEATS QUOTA', 'Deemed'],
  ['AIQ', 'All India'],
  ['Deemed/Paid Seats Quota', 'Deemed'],
  ['Self-Financed Merit Seat', 'Deemed'],
  ['Non-Resident Indian', 'NRI'],
  ['INSTITUTIONAL PREFERENCE', 'Institutional Preference'],
  ['Kerala State', REFUSED],
  ['Management', REFUSED],
]);

readsAs('a closing rank', cutoffs.closingRank, [
  ['1,23,456', 123456],
  ['123,456', 123456],
  ['1\u00a0234', 1234],
  ['１２３', 123],
  ['1234.0', 1234],
  ['1.23456E+05', 123456],
  ['1.23E+05', REFUSED],
  ['1.000', REFUSED],
  ['1.234', REFUSED],
  ['12,34', REFUSED],
  ['0', REFUSED],
  ['-5', REFUSED],
  ['300001', REFUSED],
]);

readsAs('a round', cutoffs.round, [
  ['Round 2', 2],
  ['R3', 3],
  ['2.0', 2],
  ['2E+00', 2],
  ['Round-1', 1],
  ['AIQ_R2', 2],
  ['2nd Round', 2],
  ['Round III', 3],
  ['Mop-Up', 3],
  ['stray', 4],
  ['Stray Vacancy Round', 4],
  ['Special Stray', 5],
  ['Special Stray Round 2', REFUSED],
  ['KEA_R1', REFUSED],
  ['1-2', REFUSED],
  ['-1', REFUSED],
  ['2.5', REFUSED],
  ['Round', REFUSED],
  ['0', REFUSED],
]);
readsAs('a year', cutoffs.year, [
  ['2024', 2024],
  ['24', REFUSED],
  ['2099', REFUSED],
]);
readsAs('a seat count', seats.seats, [
  ['', undefined],
  ['N/A', undefined],
  ['–', undefined],
  ['none', null],
  ['0', 0],
  ['#N/A', REFUSED],
  ['2.5', REFUSED],
]);
readsAs('a state', colleges.state, [
  ['TAMILNADU', 'Tamil Nadu'],
  ['Jammu & Kashmir', 'Jammu and Kashmir'],
  ['Orissa', 'Odisha'],
]);
readsAs('a management', colleges.management, [
  ['Govt.', 'government'],
  ['', undefined],
  ['Trust', REFUSED],
]);
readsAs('a degree', courses.degree, [
  ['M.D.', 'MD'],
  ['dnb diploma', 'DNB-Diploma'],
  ['DM', 'DM'],
]);
readsAs('a name', colleges.name, [
  [' Rene\u0301e\u00a0\n College ', 'Renée College'],
  ['क्\u200dष', 'क्\u200dष'],
  ["'=1+1", '=1+1'],
  ['A\0', REFUSED],
  ['A\ufffd', REFUSED],
  ['x'.repeat(255), REFUSED],
]);
readsAs('an ID', students.enrollmentId, [
  ['001234', '001234'],
  ['1234.0', '1234'],
  ['2.02701E+11', REFUSED],
  ['2,027,001', REFUSED],
  ['\u202aB2\u202c', 'B2'],
  ['\u2066B\u200d3\u2069', 'B3'],
  ['PG27\u2011001', 'PG27-001'],
  ['03-Jan', REFUSED],
  ['Jan-27', REFUSED],
  ['JAN-27', 'JAN-27'],
]);
readsAs('an e-mail', students.email, [
  [' One@Example.COM ', 'one@example.com'],
  ['one@example', REFUSED],
  ['one two@example.com', REFUSED],
]);
readsAs('active', students.active, [
  ['No', false],
  ['TRUE', true],
  ['', undefined],
  ['maybe', REFUSED],
]);
readsAs('entitlements', students.entitlements, [
  ['Colleges, Rank Scope and Assessment', ['colleges', 'rankScope', 'assessment']],
  ['all', ['colleges', 'rankScope', 'assessment']],
  ['rank_scope', ['rankScope']],
  ['', undefined],
  ['none', []],
  ['colleges library', REFUSED],
]);

it('reads any rank in any grouping as itself', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_RANK }), (rank) => {
      for (const text of [String(rank), formatNumber(rank), rank.toLocaleString('en-US')]) {
        expect(read(cutoffs.closingRank, text)).toBe(rank);
      }
      expect(read(cutoffs.closingRank, rank.toLocaleString('de-DE'))).toBe(
        rank < 1000 ? rank : REFUSED
      );
    }),
    { seed: 1 }
  );
});

import fc from 'fast-check';

import { readColleges } from '~/data/directory/college';
import { indexColleges } from '~/data/directory/collegeIndex';
import {
  FILLER_WORDS,
  NO_FILTERS,
  filterColleges,
  searchColleges,
} from '~/data/directory/collegeSearch';
import { matchesWords } from '~/data/directory/matchesWords';

import { filledCache } from '../support/cache';
import { collegeContent } from '../support/colleges';

const SEEDED = { seed: 2024 };

const indexOf = (rows) =>
  indexColleges(
    rows.map(([id, name, city = null, state = 'Goa', ...aliases]) => ({
      ...{ id, name, city, state, aliases },
      ...{ management: null, established: null, courseCodes: [] },
    }))
  );

describe('searching as candidates type', () => {
  const colleges = indexOf([
    ['799001', 'Abbot Hospital', 'Bhuj', 'Gujarat'],
    ['799002', 'Institute of Healing, Banyan Hill University', 'Varanasi', 'Uttar Pradesh'],
    ['799003', 'Seth Kamal Das Medical College', 'Mumbai', 'Maharashtra', 'Harbour', 'QVH'],
    ['799004', 'P.Q. Government Medical College', 'Pune', 'Maharashtra'],
    ['799005', 'Harbour Eye Hospital', 'Mumbai', 'Maharashtra'],
    ['799006', 'Madras Riverside College', 'Chennai', 'Tamil Nadu'],
    ['799007', 'Lake Riverside College', 'Chennai', 'Tamil Nadu'],
    ['799008', 'SHRI RAM POSTGRADUATE INSTITUTE', 'Mysuru', 'Karnataka'],
  ]);

  it.each([
    ['SKDMC', [3]],
    ['skd bombay', [3]],
    ['Seth K.D.', [3]],
    ['seth k d', [3]],
    ['PQMC Poona', [4]],
    ['PQGMCH', [4]],
    ['SRPGI', [8]],
    ['sri ram mysore', [8]],
    ['govt medical', [4]],
    ['Chennai', [7, 6]],
    ['riverside TN', [7, 6]],
    ['uttar pradesh', [2]],
    ['799005', [5]],
    ['QVH', [3]],
    ['BHU', [2, 1]],
    ['harbour', [3, 5]],
    ['Madras Riverside College Chennai', [6, 7]],
    ['Govt Kamal Das Hospital', [3]],
    ['kd', []],
    ['abbot mumbai', []],
    ['research centre', []],
  ])('"%s" finds %j', (search, found) => {
    expect(searchColleges(colleges, search).map(({ id }) => Number(id) - 799_000)).toEqual(found);
  });

  it('finds a college by its name and place in any order, and puts its initials first', () => {
    const word = fc.stringMatching(/^[A-Z][a-z]{2,8}$/);
    fc.assert(
      fc.property(fc.array(word, { minLength: 2, maxLength: 8 }), word, (words, city) => {
        const initials = words.map((each) => each[0]).join('');
        fc.pre(!FILLER_WORDS.includes(initials.toLowerCase()));
        const both = indexOf([
          ['decoy', `1 2${initials}3`],
          ['wanted', words.join(' '), `${city} East`],
        ]);
        const first = (search) => searchColleges(both, search)[0]?.id;
        expect(first([city, ...words].reverse().join(' '))).toBe('wanted');
        expect(first(initials)).toBe('wanted');
      }),
      { ...SEEDED, numRuns: 300 }
    );
  });

  it('takes any text, and lists no college twice', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (search) => {
        const found = searchColleges(colleges, search);
        expect(new Set(found).size).toBe(found.length);
      }),
      { ...SEEDED, numRuns: 300 }
    );
  });
});

it('takes for twins the colleges whose name and place read the same', () => {
  const colleges = indexOf([
    ['A', 'Dr. P. Q. Rao Hospital, Panaji', 'Panaji'],
    ['B', 'Dr PQ Rao Hospital', 'Panaji'],
    ['C', 'Dr PQ Rao Hospital', 'Margao'],
    ['D', 'General Hospital'],
    ['E', 'General Hospital'],
    ['F', 'General Hospital', null, 'Assam'],
  ]);
  const pairs = colleges.flatMap(({ id, twins }) => twins.map((twin) => id + twin.id));
  expect(pairs.sort()).toEqual(['AB', 'BA', 'DE', 'ED']);
});

describe('searching by name', () => {
  it.each([
    ['st johns', "St. John's Medical College", true],
    ['JOHN’S st.', "St. John's Medical College", true],
    ['st.johns', "St. John's Medical College", true],
    ['rn cooper', 'Dr. R. N. Cooper Hospital', true],
    ['superspeciality', 'Banyan Super Speciality Hospital', true],
    ['jose', 'San José Hospital', true],
    ['lc', 'Medical College', false],
    ['r%r', 'Riverside', false],
    ['r_ver', 'Riverside', false],
    ['100%', 'The 100% Clinic', true],
    ['river hospital', 'Riverside Medical College', false],
  ])('"%s" in "%s" is %s', (search, name, found) => {
    expect(matchesWords(search)(name)).toBe(found);
  });

  it('finds any text by its own words in reverse order', () => {
    const text = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
    fc.assert(
      fc.property(text, (name) => matchesWords(name.split(' ').reverse().join(' '))(name)),
      { ...SEEDED, numRuns: 500 }
    );
  });
});

it.each([
  [{}, 'C4 C3 C1 C2'],
  [{ search: ' z ' }, 'C4 C3 C1 C2'],
  [{ search: 'ri' }, 'C1'],
  [{ managements: ['unknown', 'deemed'] }, 'C3 C2'],
  [{ courseCodes: ['MD-PSYCHIATRY', 'DNB-PAEDIATRICS'] }, 'C4 C3 C1'],
  [{ courseCodes: ['MD-PSYCHIATRY', 'DNB-PAEDIATRICS'], states: ['Goa'] }, 'C3'],
  [{ states: ['Goa'], managements: ['government'] }, ''],
])('lists by name the colleges that pass %j', async (filters, ids) => {
  const colleges = indexColleges(await readColleges(await filledCache(collegeContent())));
  const shown = filterColleges(colleges, { ...NO_FILTERS, ...filters } as never);
  expect(shown.map(({ id }) => id).join(' ')).toBe(ids);
});

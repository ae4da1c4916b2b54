import type { CollegeFacts, PackedCutoffs } from '@mcg/core';

import type { FakeContent } from '../fake/fakeServer';
import { smallContent } from './content';

const college = (id: string, name: string, facts: Partial<CollegeFacts> = {}): CollegeFacts => ({
  id,
  name,
  state: 'Kerala',
  city: 'Kochi',
  management: 'government',
  established: 1970,
  ...facts,
});

const COLLEGES = [
  college('C1', 'Riverside Medical College'),
  college('C2', "St. John's Hill Hospital", {
    state: 'Goa',
    city: null,
    management: null,
    established: null,
  }),
  college('C3', 'Lakeview Deemed University', {
    state: 'Goa',
    city: 'Panaji',
    management: 'deemed',
  }),
  college('C4', 'Banyan Institute'),
];

/** Riverside's courses and seat counts. Each course stands for one case of the page. */
const COURSES = [
  ['MD', 'Paediatrics', 6],
  ['MD', 'Dermatology', 2],
  ['MD', 'Psychiatry', 3],
  ['MD', 'Pathology', 4],
  ['MD', 'Anatomy', 1],
  ['MS', 'Orthopaedics', 5],
  ['MS', 'ENT', 2],
  ['MS', 'Ophthalmology', 2],
  ['DNB', 'Paediatrics', null],
] as const;

// prettier-ignore
const CUTOFFS: Record<number, PackedCutoffs['seats']> = {
  2024: [
    ['C1', 'MD-PAEDIATRICS', 'All India', [[1, 'Open', 800], [2, 'Open', 1200], [1, 'OBC', 2500], [3, 'SC', 9000], [4, 'Open', 4000]]],
    ['C1', 'MD-PAEDIATRICS', 'Delhi University', [[1, 'Open', 7000]]],
    ['C1', 'MD-DERMATOLOGY', 'All India', [[1, 'Open', 950]]],
    ['C1', 'MD-PSYCHIATRY', 'All India', [[1, 'Open', 500]]],
    ['C1', 'MD-PATHOLOGY', 'All India', [[1, 'Open', 3000], [2, 'Open', 3500], [3, 'Open', 6000]]],
    ['C1', 'MS-ORTHOPAEDICS', 'NRI', [[1, 'Open', 50000]]],
    ['C1', 'MS-ENT', 'Armed Forces', [[2, 'Open', 70000]]],
    ['C1', 'MS-OPHTHALMOLOGY', 'All India', [[1, 'ST', 30000]]],
    ['C2', 'MD-PAEDIATRICS', 'All India', [[1, 'Open', 700]]],
    ['C3', 'MD-PAEDIATRICS', 'Deemed', [[1, 'Open', 20000]]],
    ['C3', 'DNB-PAEDIATRICS', 'DNB', [[1, 'Open', 9000]]],
    ['C4', 'MD-PAEDIATRICS', 'All India', [[2, 'Open', 1200]]],
  ],
  2023: [
    ['C1', 'MD-PAEDIATRICS', 'All India', [[1, 'Open', 900], [2, 'Open', 1500], [3, 'SC', 8000]]],
    ['C1', 'MD-DERMATOLOGY', 'All India', [[1, 'Open', 600]]],
    ['C1', 'MD-PATHOLOGY', 'All India', [[1, 'Open', 3100]]],
    ['C1', 'MS-OPHTHALMOLOGY', 'All India', [[4, 'Open', 8000]]],
    ['C1', 'DNB-PAEDIATRICS', 'DNB', [[1, 'Open', 5000]]],
    ['C3', 'MD-PATHOLOGY', 'Deemed', [[1, 'Open', 40000], [2, 'Open', 45000]]],
    ['C4', 'MD-PATHOLOGY', 'All India', [[1, 'Open', 4100]]],
    ['C4', 'MD-PSYCHIATRY', 'All India', [[1, 'Open', 2000]]],
  ],
};

/** Invented colleges with every awkward case of real data, and `fillers` more to scroll through. */
export function collegeContent(fillers = 0): FakeContent {
  const { assessment, directory } = smallContent();
  const courses = COURSES.map(([degree, name]) => ({
    code: `${degree}-${name}`.toUpperCase(),
    name,
    degree,
  }));
  const allSeats = Object.values(CUTOFFS).flat();
  const years = [2024, 2023].map((year) => ({ year, version: 'v1' }));
  return {
    assessment,
    directory: {
      ...directory,
      colleges: [
        ...COLLEGES,
        ...Array.from({ length: fillers }, (_, index) =>
          college(`F${index}`, `Town Hospital ${100 + index}`, { state: 'Assam', city: null })
        ),
      ],
      courses,
      seats: [
        ...courses.map(({ code }, index) => ({
          collegeId: 'C1',
          courseCode: code,
          seats: COURSES[index][2],
        })),
        ...allSeats
          .filter(([id]) => id !== 'C1')
          .map(([collegeId, courseCode]) => ({ collegeId, courseCode, seats: null })),
      ],
      quotas: [...new Set(allSeats.map(([, , quota]) => quota))],
      years,
    },
    cutoffs: years.map((edition) => ({
      ...edition,
      updatedAt: directory.updatedAt,
      seats: CUTOFFS[edition.year],
    })),
  };
}

import type { FakeContent } from '../fake/fakeServer';

const updatedAt = '2027-01-06T06:00:00.000Z';
const options = ['Disagree', 'Neutral', 'Agree'].map((text, index) => ({
  key: `${index + 1}`,
  text,
}));

const part = (id: 'P1' | 'P2') => ({
  id,
  title: `Invented ${id}`,
  durationSec: 600,
  sections: ['First', 'Second'].map((title) => ({ id: `${id}-${title}`, title, questionCount: 2 })),
  questions: [1, 2, 3, 4].map((order) => ({
    id: `${id}-${order}`,
    partId: id,
    sectionId: `${id}-${order <= 2 ? 'First' : 'Second'}`,
    order,
    text: `Statement ${order} of ${id}`,
    options,
  })),
});

/** Invented content for the fake server: one college with one seat, and two parts of four questions. */
export const smallContent = (): FakeContent => ({
  assessment: { questionSetId: 'set1', parts: [part('P1'), part('P2')] },
  directory: {
    colleges: [
      {
        id: 'C1',
        name: 'Riverside Medical College',
        state: 'Kerala',
        city: 'Kochi',
        management: 'government',
        established: 1970,
      },
    ],
    courses: [{ code: 'MD-PAEDIATRICS', name: 'Paediatrics', degree: 'MD' }],
    seats: [{ collegeId: 'C1', courseCode: 'MD-PAEDIATRICS', seats: 6 }],
    quotas: ['All India'],
    years: [{ year: 2024, version: 'v1' }],
    sample: false,
    updatedAt,
  },
  cutoffs: [
    {
      year: 2024,
      version: 'v1',
      updatedAt,
      seats: [['C1', 'MD-PAEDIATRICS', 'All India', [[1, 'Open', 1000]]]],
    },
  ],
});

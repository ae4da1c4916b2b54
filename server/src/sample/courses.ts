import type { Course } from '@mcg/core';

/** `demand` is about the Open closing rank of round 1 at a middling government college. */
export type SampleCourse = Course & { demand: number };

const PREFIXES: Record<string, string> = {
  Diploma: 'DIP',
  'DNB-Diploma': 'DNBDIP',
  'MD/MS': 'MDMS',
};

/** Real specialties, each with its university degree and any others in which it is offered. */
const SPECIALTIES: [name: string, demand: number, ...degrees: string[]][] = [
  ['Radio-diagnosis', 1900, 'MD', 'DNB', 'DNB-Diploma'],
  ['Dermatology', 2600, 'MD', 'DNB'],
  ['General Medicine', 3300, 'MD', 'DNB'],
  ['Paediatrics', 5600, 'MD', 'DNB', 'Diploma', 'DNB-Diploma'],
  ['Obstetrics and Gynaecology', 7800, 'MD/MS', 'DNB', 'Diploma'],
  ['Respiratory Medicine', 8600, 'MD', 'DNB'],
  ['General Surgery', 9400, 'MS', 'DNB'],
  ['Orthopaedics', 10_200, 'MS', 'DNB'],
  ['Psychiatry', 11_500, 'MD'],
  ['Ophthalmology', 12_300, 'MS', 'DNB', 'DNB-Diploma'],
  ['ENT', 13_400, 'MS', 'DNB'],
  ['Emergency Medicine', 14_000, 'MD', 'DNB'],
  ['Anaesthesiology', 16_000, 'MD', 'DNB', 'Diploma', 'DNB-Diploma'],
  ['Radiation Oncology', 17_500, 'MD'],
  ['Pathology', 27_000, 'MD', 'DNB'],
  ['Family Medicine', 30_000, 'DNB'],
  ['Community Medicine', 38_000, 'MD'],
  ['Pharmacology', 44_000, 'MD'],
  ['Microbiology', 50_000, 'MD'],
  ['Forensic Medicine', 56_000, 'MD'],
  ['Biochemistry', 72_000, 'MD'],
  ['Physiology', 80_000, 'MD'],
  ['Anatomy', 92_000, 'MD/MS'],
];

export const SAMPLE_COURSES: SampleCourse[] = SPECIALTIES.flatMap(([name, demand, ...degrees]) =>
  degrees.map((degree) => ({
    code: `${PREFIXES[degree] ?? degree}-${name.toUpperCase().replaceAll(' ', '-')}`,
    name,
    degree,
    demand: demand * (degree.includes('DNB') ? 1.9 : 1) * (degree.includes('Diploma') ? 1.8 : 1),
  }))
);

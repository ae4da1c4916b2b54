import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { SPECIALTIES, SUBJECTS, courseOf, readCourseLabel, specialtyOf } from '../src';

const LABELS = {
  'M.D. (RADIO- DIAGNOSIS)': 'MD-RADIO-DIAGNOSIS',
  'M.D. (DERM.,VENE. and LEPROSY)/ (DERMATOLOGY)/(SKIN and VENEREAL DISEASES)/(VENEREOL OGY)':
    'MD-DERMATOLOGY',
  'M.D. (Obst. and Gynae)/MS (Obstetrics and Gynaecology)': 'MDMS-OBSTETRICS-AND-GYNAECOLOGY',
  'MS Obstetrics & Gynecology': 'MDMS-OBSTETRICS-AND-GYNAECOLOGY',
  'MD/MS (Anatomy)': 'MDMS-ANATOMY',
  '(NBEMS) Otorhinolaryngology (E.N.T.)': 'DNB-ENT',
  '(NBEMS-DIPLOMA) Otorhinolaryngology (E.N.T.)': 'DNBDIP-ENT',
  'Diploma ENT': 'DIP-ENT',
  'DNB- DIPLOMA IN PAEDIATRICS': 'DNBDIP-PAEDIATRICS',
  'DIPLOMA IN CHILD HEALTH/ PAEDIATRICS': 'DIP-CHILD-HEALTH',
  'Diploma in Paediatrics': 'DIP-CHILD-HEALTH',
  'DIP.IN GYNAE. and OBST.': 'DIP-OBSTETRICS-AND-GYNAECOLOGY',
  '(NBEMS) Neuro Surgery (Direct 6 Years Course)': 'DNB-NEUROSURGERY-6-YEARS',
  'MD IN LABORATORY MEDICINE COURSE': 'MD-LABORATORY-MEDICINE',
  'MD Internal Medicine': 'MD-GENERAL-MEDICINE',
  'M.P.H. (EPIDEMIOLOGY)': 'MPH-EPIDEMIOLOGY',
};

describe('course labels', () => {
  it('gives one course for a label, wherever its words are cut', () => {
    const entries = fc.constantFrom(...Object.entries(LABELS));
    fc.assert(
      fc.property(entries, fc.array(fc.nat(100)), ([label, code], cuts) => {
        const cut = cuts.reduce((text, at) => `${text.slice(0, at)} ${text.slice(at)}`, label);
        expect(readCourseLabel(cut)?.code).toBe(code);
      }),
      { seed: 1, examples: Object.entries(LABELS).map((entry) => [entry, []]) }
    );
  });

  it.each([
    'MD Paediatric Cardiology',
    'MD Pathology/Physiology',
    'MD Pathology/DNB Pathology',
    'MD Paediatrics/Neonatology',
    'Pathology',
    'MDS Orthodontics',
    'MBBS',
    'MD',
    '',
  ])('does not guess at %j', (label) => {
    expect(readCourseLabel(label)).toBeUndefined();
  });

  it('reads every wording of the vocabulary as its own course', () => {
    for (const { name, degrees, labels } of SUBJECTS) {
      for (const degree of degrees) {
        for (const wording of [name, ...labels]) {
          expect(readCourseLabel(`${degree} in ${wording}`)).toEqual(courseOf(degree, name));
        }
      }
    }
  });
});

describe('the specialty of a stored course', () => {
  it.each([
    ['Child Health', 'Paediatrics', 'clinical'],
    ['MD Radiology', 'Radio-diagnosis', 'clinical'],
    ['Dermatology (DVL)', 'Dermatology', 'clinical'],
    ['Physical Medicine & Rehabilitation', 'Physical Medicine and Rehabilitation', 'clinical'],
    ['PSM', 'Community Medicine', 'para-clinical'],
    ['bio-chemistry', 'Biochemistry', 'pre-clinical'],
    ['Mountain Medicine', 'Mountain Medicine', null],
  ])('of %s is %s', (course, name, group) => {
    expect(specialtyOf({ name: course })).toMatchObject({ name, group });
  });

  it('is never another for any of its names', () => {
    for (const specialty of SPECIALTIES) {
      for (const name of specialty.otherNames) expect(specialtyOf({ name })).toBe(specialty);
    }
  });
});

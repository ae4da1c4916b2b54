import { describe, expect, it } from 'vitest';

import { candidatesAmong, clearMatch, namesakeAmong } from '../../src/import/institutes/match';
import { readableName, wordMenderFor } from '../../src/import/institutes/names';
import { instituteText, parseInstitute } from '../../src/import/institutes/text';

const institute = (text: string) => parseInstitute(instituteText(text));
function matchOf(text: string, ...list: string[]) {
  const asked = institute(text);
  return clearMatch(asked, candidatesAmong(list.map(institute))(asked))?.text;
}

// All of these institutes are invented.
const AMBER = 'Amber Valley Medical College, 12 Quarry Lane, Kota, Rajasthan, 324005';
const BRANCH = 'Lantern Hospital, Harbour Crescent, Chennai, Tamil Nadu, 600006';
const STATE = 'Government Medical College, Kota, Rajasthan, 324005';

describe("matching a text with MCC's list", () => {
  it.each([
    ['without its PIN', 'AMBER VALLEY MEDICAL COLLEGE, 12 QUARRY LANE, KOTA, RAJASTHAN'],
    [
      'without its address',
      'Amber Valley Medical College,Amber Valley Medical College, Rajasthan, 324005',
    ],
    [
      'with cut words and more address',
      'AMBER VAL LEY MEDIC AL COLLEGE, QUARRY LANE, NEAR THE DAM, 324005',
    ],
    [
      'with a letter dropped',
      'Amber Valley Medical Collge, 12 Quarry Lane, Kota, Rajasthan, 324005',
    ],
    [
      'with a mistyped PIN',
      'Amber Valley Medical College, 12 Quarry Lane, Kota, Rajasthan, 324050',
    ],
    [
      'under a new name',
      'Opal College (Formerly known as Amber Valley Medical College), Quarry Lane, 324005',
    ],
  ])('finds an institute %s', (_, text) => {
    expect(matchOf(text, AMBER, BRANCH, STATE)).toBe(AMBER);
  });

  it.each([
    ['a namesake in another town', 'Government Medical College, Ajmer, Rajasthan', STATE],
    [
      'a namesake in a town that it does not know',
      'Government Medical College, Lalsot, Rajasthan',
      STATE,
    ],
    ['a name that any college may have', 'Government Medical College, Rajasthan', STATE],
    ['a namesake in another state', 'Amber Valley Medical College, 12 Quarry Lane, Kerala', AMBER],
    [
      'a branch at the same PIN',
      'Lantern Hospital, Windmill Street, Chennai, Tamil Nadu, 600006',
      BRANCH,
    ],
    ['a branch at another PIN', 'Lantern Hospital, Chennai, Tamil Nadu, 600081', BRANCH],
    ['another college of its campus', AMBER.replace('College', 'College for Women'), AMBER],
    ['a numbered sister', BRANCH.replace('Hospital', 'Hospital 2'), BRANCH],
  ])('does not take %s for it', (_, text, listed) => {
    expect(matchOf(text, listed)).toBeUndefined();
  });

  it('takes neither of two branches that fit', () => {
    const other = BRANCH.replace('Harbour Crescent', 'Windmill Gardens');
    expect(matchOf('Lantern Hospital, Tamil Nadu, 600006', BRANCH, other)).toBeUndefined();
  });

  it("finds one of staff's colleges by its name and town, and no other branch", () => {
    const college = (id, name, city) => ({ id, name, city, state: 'Karnataka' });
    const find = namesakeAmong([
      college('C1', 'Government Medical College, Mysore', 'Mysore'),
      college('C2', 'Lantern Hospital, Old Mill', 'Bengaluru'),
    ]);
    expect(find(institute('GOVT MEDICAL COLLEGE, Karnataka, 570001'))?.id).toBe('C1');
    expect(find(institute('GOVT MEDICAL COLLEGE, Hassan, Karnataka'))).toBeUndefined();
    expect(find(institute('Lantern Hospital, 4 Old Mill, Karnataka, 560001'))?.id).toBe('C2');
    expect(find(institute('Lantern Hospital, Lake View, Karnataka, 560002'))).toBeUndefined();
  });
});

describe("reading an institute's text", () => {
  it.each([
    ['GOVT.MEDICAL COLLEGE & HOSPITAL,Kota', 'Government Medical College and Hospital'],
    ['DR B R OPAL`S ESIC HOSPITAL PVT LTD, ,Kota', "Dr B R Opal's ESIC Hospital"],
    [
      'OPAL MEDICAL COLLEGE, AMBER VALLEY UNIVERSITY STATE, Kota',
      'Opal Medical College, Amber Valley University',
    ],
    ['Opal Hospital (Formerly known as Amber Clinic), Kota', 'Opal Hospital'],
    ['Opal Hospital Ph: 0744-2500000 dean@example.org, Kota', 'Opal Hospital'],
  ])('names %s', (text, name) => {
    expect(readableName(instituteText(text).text)).toBe(name);
  });

  it('joins cut words, and no others', () => {
    const mend = wordMenderFor(['Sai Ram Hospital', 'Ram Sai Hospital', 'Sairam', 'HOSPIT AL']);
    expect(mend('SAI RAM HOSPIT AL')).toBe('SAI RAM HOSPITAL');
  });

  it.each([
    ['Opal Hospital, Pune Road, Satara, Maharashtra', 'Satara', 'Maharashtra'],
    ['Bombay Opal Hospital, Ring Road, 452010', 'Indore', 'Madhya Pradesh'],
    ['Bombay Opal Hospital, Ring Road, Maharashtra', undefined, 'Maharashtra'],
    ['District Hospital, Kathua, Jammu And Kashmir', 'Kathua', 'Jammu and Kashmir'],
    ['Opal Hospital, Hosur, Krishnagiri District, Tamil Nadu', 'Hosur', 'Tamil Nadu'],
    ['Opal Hospital, Aurangabad', undefined, undefined],
  ])('places %s', (text, town, state) => {
    expect(institute(text)).toMatchObject({ town, state });
  });

  it.each([
    ['Opal Hospital, Mill Lane, Kota, Rajasthan, 324005', 'Kota'],
    ['Opal Hospital, Sangod, Kota, Rajasthan, 325601', 'Near Kota'],
    ['Opal Hospital, Sangod, Kota Dt, Rajasthan', 'Kota district'],
    ['Opal Hospital, Nadiad Dist. Kheda, Gujarat', 'Nadiad'],
    ['Opal Hospital, Kalyan Bhavan, Maharashtra, 431136', undefined],
  ])('shows no more of the city than %s tells', (text, city) => {
    expect(institute(text).city).toBe(city);
  });

  it('keeps no contact details, however they are mangled', () => {
    const { text } = instituteText(
      'Opal Hospital, DEAN OPAL@EXAMP LE ORG, Mob 9000000000, DSOPAL AT GMAIL DOT COM, www.example.org, Kerala, 682016'
    );
    expect(text.split(/[ ,]+/)).toEqual(['Opal', 'Hospital', 'Kerala', '682016']);
  });
});

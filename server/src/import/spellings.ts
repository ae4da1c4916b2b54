import {
  BUILT_IN_QUOTAS,
  type Entitlement,
  type Management,
  SEAT_CATEGORIES,
  type SeatCategory,
} from '@mcg/core';

/** What is left of a word without its case, spaces and punctuation. */
export const fold = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** Gives the name for any of its spellings. There is no nearest match: a word is known or not. */
type Vocabulary<Name extends string> = (text: string) => Name | undefined;

function vocabulary<Name extends string>(
  names: readonly Name[],
  spellingsOf: (name: Name) => readonly string[] | undefined
): Vocabulary<Name> {
  const known = new Map(
    names.flatMap((name) => [name, ...(spellingsOf(name) ?? [])].map((text) => [fold(text), name]))
  );
  return (text) => known.get(fold(text));
}

function listed<Name extends string>(spellings: Record<Name, string[]>): Vocabulary<Name> {
  return vocabulary(Object.keys(spellings) as Name[], (name) => spellings[name]);
}

const CATEGORIES: Record<string, string[]> = {
  Open: ['General', 'Gen', 'GN', 'UR', 'Unreserved', 'OP', 'Open Seat'],
  EWS: ['EW', 'Gen-EWS', 'General-EWS', 'Economically Weaker Section'],
  OBC: [
    'BC',
    'OBC-NCL',
    'Other Backward Class',
    'Other Backward Classes',
    'Other Backward Class (OBC-NCL)',
  ],
  SC: ['Scheduled Caste', 'Schedule Caste', 'Schedule Caste (SC)'],
  ST: ['Scheduled Tribe', 'Schedule Tribe', 'Schedule Tribe (ST)'],
};
const PWD = ['PwD', 'PwBD', 'PH', 'Person with Disability'];

export const categoryOf: Vocabulary<SeatCategory> = vocabulary(SEAT_CATEGORIES, (category) => {
  const [base = '', pwd] = category.split(' ');
  const spellings = [base, ...(CATEGORIES[base] ?? [])];
  if (!pwd) return spellings;
  const marked = PWD.flatMap((mark) => spellings.flatMap((text) => [text + mark, mark + text]));
  return base === 'Open' ? [...marked, ...PWD] : marked;
});

/** The two-letter codes are those of the legend in MCC's results. */
const QUOTAS: Record<string, string[]> = {
  'All India': ['AIQ', 'AI'],
  DNB: ['AD'],
  Deemed: [
    'PS',
    'Deemed/Paid Seats',
    'Management/Paid Seats',
    'Self-Financed Merit Seat',
    'Self-Financed Merit Seats',
    'Self-Financed Merit Seat (Paid Seat Quota)',
    'Paid Seats',
  ],
  'Delhi University': ['DU'],
  'IP University': ['IP', 'IPU', 'GGSIPU'],
  AMU: ['AM', 'Aligarh Muslim University'],
  BHU: ['BH', 'Banaras Hindu University'],
  'Jain Minority': ['JM'],
  'Muslim Minority': ['MM'],
  NRI: ['NR', 'Non-Resident Indian'],
  'Armed Forces': ['AF', 'AFMS', 'Armed Forces Medical', 'Armed Forces Medical Services'],
};

export const quotasWith = (declared: readonly string[]): Vocabulary<string> =>
  vocabulary([...BUILT_IN_QUOTAS, ...declared], (quota) =>
    [quota, ...(QUOTAS[quota] ?? [])].flatMap((text) => [text, `${text} Quota`])
  );

export const managementOf = listed<Management>({
  government: ['Govt', 'Gov', 'State Government', 'State Govt'],
  private: ['Pvt'],
  deemed: ['Deemed University', 'Deemed to be University'],
  central: ['Central Government', 'Central Govt', 'Central University', 'Central Institute'],
});

export const entitlementOf = listed<Entitlement>({
  colleges: ['college'],
  rankScope: [],
  assessment: ['assessments'],
});

export const yesOrNoOf = listed({
  yes: ['y', 'true', '1', 'active', 'enabled'],
  no: ['n', 'false', '0', 'inactive', 'disabled'],
});

export const degreeOf = vocabulary(
  ['MD', 'MS', 'MD/MS', 'DNB', 'Diploma', 'DNB-Diploma', 'MCh', 'MPH'],
  () => []
);

const FORMER_STATE_NAMES: Record<string, string[]> = {
  'Andaman and Nicobar Islands': ['Andaman and Nicobar'],
  Chhattisgarh: ['Chattisgarh'],
  Delhi: ['New Delhi', 'NCT of Delhi', 'Delhi (NCT)'],
  'Jammu and Kashmir': ['J&K'],
  Odisha: ['Orissa'],
  Puducherry: ['Pondicherry'],
  Uttarakhand: ['Uttaranchal'],
};

const STATES = `Andaman and Nicobar Islands, Andhra Pradesh, Arunachal Pradesh, Assam, Bihar,
  Chandigarh, Chhattisgarh, Dadra and Nagar Haveli and Daman and Diu, Delhi, Goa, Gujarat, Haryana,
  Himachal Pradesh, Jammu and Kashmir, Jharkhand, Karnataka, Kerala, Ladakh, Lakshadweep,
  Madhya Pradesh, Maharashtra, Manipur, Meghalaya, Mizoram, Nagaland, Odisha, Puducherry, Punjab,
  Rajasthan, Sikkim, Tamil Nadu, Telangana, Tripura, Uttar Pradesh, Uttarakhand, West Bengal`;

export const stateOf = vocabulary(STATES.split(/,\s+/), (state) => FORMER_STATE_NAMES[state]);

export const SPECIALTY_GROUPS = ['clinical', 'para-clinical', 'pre-clinical'] as const;
export type SpecialtyGroup = (typeof SPECIALTY_GROUPS)[number];

export const DEGREES = [
  'MD',
  'MS',
  'MD/MS',
  'DNB',
  'Diploma',
  'DNB-Diploma',
  'MCh',
  'MPH',
] as const;
export type Degree = (typeof DEGREES)[number];

/** What a course teaches. With a degree, it is one course. */
export interface Subject {
  name: string;
  /** The degrees in which MCC is known to offer it. */
  degrees: readonly Degree[];
  /** The other ways in which MCC's labels word it. */
  labels: readonly string[];
  specialty: Specialty;
}

/** A branch as candidates think of it: Paediatrics, be it the MD or the Diploma in Child Health. */
export interface Specialty {
  name: string;
  /** Null for a course of the institute's own that the vocabulary lacks. */
  group: SpecialtyGroup | null;
  degrees: readonly string[];
  /** What else a candidate may type for it, the names of its courses included. */
  otherNames: readonly string[];
}

type Row = [name: string, degrees: string, labels?: string, everydayNames?: string];

/** Each specialty's own course comes first, then the courses of other names that belong to it. */
// prettier-ignore
const VOCABULARY: Record<SpecialtyGroup, [Row, ...Row[]][]> = {
  clinical: [
    [['Aerospace Medicine', 'MD', 'Aviation Medicine']],
    [['Anaesthesiology', 'MD DNB Diploma DNB-Diploma', 'Anaesthesia; Anaesthesiology and Critical Care', 'Anesthesia; Anesthesiology']],
    [['Cardiovascular and Thoracic Surgery (6 Years)', 'DNB', 'Cardiothoracic Surgery; Cardiothoracic and Vascular Surgery', 'CTVS; CVTS; Cardiac Surgery']],
    [['Dermatology', 'MD DNB Diploma', 'Dermatology, Venereology and Leprosy; Derm., Vene. and Leprosy; Dermatology and Venereology; Skin and Venereal Diseases; Skin and VD; Venereology; Venereology and Leprosy; Leprosy; Venereal Diseases; DDVL; DVD', 'Skin; DVL; Derma']],
    [['Diabetology', 'Diploma', '', 'Diabetes']],
    [['Emergency Medicine', 'MD DNB DNB-Diploma', 'Emergency and Critical Care; Accident and Emergency Medicine', 'Casualty']],
    [['ENT', 'MS DNB Diploma DNB-Diploma', 'Otorhinolaryngology; Otorhinolaryngology (E.N.T.); Otolaryngology; Otorhinolaryngology, Head and Neck Surgery; DLO', 'Otorhinolaryngology; Ear, Nose and Throat']],
    [['Family Medicine', 'MD DNB DNB-Diploma', '', 'General Practice']],
    [['General Medicine', 'MD DNB', 'Internal Medicine; Medicine; Gen. Medicine', 'Internal Medicine; Gen Med']],
    [['General Surgery', 'MS DNB', 'Surgery; Gen. Surgery']],
    [['Geriatrics', 'MD DNB', 'Geriatric Medicine', 'Geriatric Medicine']],
    [['Marine Medicine', 'MD Diploma']],
    [['Neurosurgery (6 Years)', 'DNB MCh', '', 'Neuro Surgery']],
    [['Nuclear Medicine', 'MD DNB'], ['Radiation Medicine', 'Diploma', 'DRM']],
    [['Obstetrics and Gynaecology', 'MD/MS DNB Diploma DNB-Diploma', 'Obst. and Gynae; Gynae. and Obst.; Obs. and Gynae; Gynaecology and Obstetrics; DGO', 'OBG; OBGY; OBGYN; OG; Obs; Gynae; Gynecology']],
    [['Ophthalmology', 'MS DNB Diploma DNB-Diploma', 'DOMS', 'Eye; Opthalmology']],
    [['Orthopaedics', 'MS DNB Diploma', 'Orthopaedic Surgery', 'Ortho; Orthopedics']],
    [['Paediatric Surgery (6 Years)', 'DNB', '', 'Pediatric Surgery']],
    [['Paediatrics', 'MD DNB DNB-Diploma', '', 'Pediatrics; Paeds; Peds; Pedia'], ['Child Health', 'Diploma', 'DCH']],
    [['Palliative Medicine', 'MD DNB', 'Palliative Care']],
    [['Physical Medicine and Rehabilitation', 'MD DNB Diploma', 'Physical Med. and Rehabilitation; Phy. Medicine and Rehab.; Physical Medicine and Rehab.', 'PMR']],
    [['Plastic Surgery (6 Years)', 'DNB', 'Plastic and Reconstructive Surgery']],
    [['Psychiatry', 'MD DNB Diploma', 'Psychological Medicine; Psychiatric Medicine; DPM', 'Mental Health']],
    [['Radiation Oncology', 'MD DNB Diploma', 'Radiotherapy; Medical Radiotherapy; DMRT', 'Radiotherapy']],
    [['Radio-diagnosis', 'MD DNB Diploma DNB-Diploma', 'Radiology; Medical Radio-diagnosis; DMRD', 'Radiology; Radiodiagnosis']],
    [['Respiratory Medicine', 'MD DNB Diploma DNB-Diploma', 'Pulmonary Medicine; Respiratory Diseases; Tuberculosis and Respiratory Diseases; Tuberculosis and Respiratory Medicine; Tuberculosis and Chest Diseases; Tuberculosis and Chest Disease; T.B. and Chest Diseases; T.B. and Chest; DTCD', 'Pulmonary Medicine; Pulmonology; Chest; TB']],
    [['Sports Medicine', 'MD Diploma']],
    [['Traumatology and Surgery', 'MS', 'Trauma Surgery', 'Trauma Surgery']],
    [['Tropical Medicine', 'MD Diploma', 'Tropical Medicine and Health; Tropical Medicine and Hygiene']],
  ],
  'para-clinical': [
    [
      ['Community Medicine', 'MD DNB', 'Preventive and Social Medicine; Social and Preventive Medicine', 'PSM; SPM; Preventive and Social Medicine'],
      ['Public Health', 'Diploma', 'DPH'],
      ['Epidemiology', 'MPH', 'Field Epidemiology'],
      ['Industrial Health', 'Diploma', 'Industrial Hygiene; Occupational Health'],
      ['Maternity and Child Welfare', 'Diploma', 'Maternity and Child Health; Maternal and Child Health'],
    ],
    [['Forensic Medicine', 'MD DNB Diploma', 'Forensic Medicine and Toxicology', 'FMT; Toxicology']],
    [
      ['Hospital Administration', 'MD DNB', 'Health and Hospital Administration; Health Administration including Hospital Administration'],
      ['Health Administration', 'Diploma'],
      ['Community Health Administration', 'MD', 'Community Health and Admn.'],
    ],
    [['Microbiology', 'MD DNB'], ['Bacteriology', 'Diploma']],
    [['Pathology', 'MD DNB'], ['Clinical Pathology', 'Diploma', 'DCP'], ['Laboratory Medicine', 'MD', 'Lab Medicine']],
    [['Pharmacology', 'MD DNB']],
    [['Transfusion Medicine', 'MD DNB Diploma', 'Immuno-haematology and Blood Transfusion; Immuno-haematology and Transfusion Medicine; Blood Transfusion', 'IHBT; Immunohaematology; Blood Bank']],
  ],
  'pre-clinical': [
    [['Anatomy', 'MD/MS DNB']],
    [['Biochemistry', 'MD DNB']],
    [['Biophysics', 'MD']],
    [['Physiology', 'MD DNB']],
  ],
};

const listed = (text = '') => text.split('; ').filter(Boolean);

function subjectsOf(group: SpecialtyGroup, rows: [Row, ...Row[]]): Subject[] {
  const [[name, , , everydayNames], ...others] = rows;
  const degreesOf = (row: Row) => DEGREES.filter((degree) => row[1].split(' ').includes(degree));
  const specialty: Specialty = {
    name,
    group,
    degrees: DEGREES.filter((degree) => rows.some((row) => degreesOf(row).includes(degree))),
    otherNames: [...listed(everydayNames), ...others.map((row) => row[0])],
  };
  return rows.map((row) => ({
    name: row[0],
    degrees: degreesOf(row),
    labels: listed(row[2]),
    specialty,
  }));
}

export const SUBJECTS: readonly Subject[] = SPECIALTY_GROUPS.flatMap((group) =>
  VOCABULARY[group].flatMap((rows) => subjectsOf(group, rows))
);

/** By group, then by name. */
export const SPECIALTIES: readonly Specialty[] = [
  ...new Set(SUBJECTS.map(({ specialty }) => specialty)),
];

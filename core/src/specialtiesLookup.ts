import type { Course } from './directory';
import { type Degree, SUBJECTS, type Specialty, type Subject } from './specialties';

/** MCC's PDFs cut words anywhere, so spaces and punctuation never count. */
const lettersOf = (text: string) => text.toLowerCase().replace(/[^a-z0-9\u00c0-\uffff]/g, '');

/** The same for British and American spellings, with or without "and" or a course's length. */
const spellingOf = (letters: string) =>
  letters
    .replace(/(direct)?((6|six)y(ea)?rs?)?(course)?$/, '')
    .replaceAll('and', '')
    .replaceAll('ae', 'e');

const bySpelling = (namesOf: (subject: Subject) => readonly string[]) =>
  new Map(
    SUBJECTS.flatMap((subject) =>
      namesOf(subject).map((name) => [spellingOf(lettersOf(name)), subject] as const)
    )
  );

const BY_LABEL = bySpelling(({ name, labels }) => [name, ...labels]);
const BY_EVERYDAY_NAME = bySpelling(({ name, specialty }) =>
  name === specialty.name ? specialty.otherNames : []
);

const subjectSpelled = (letters: string) =>
  BY_LABEL.get(spellingOf(letters)) ?? BY_EVERYDAY_NAME.get(spellingOf(letters));

/** Where one begins another, the longer comes first. */
const DEGREE_PREFIXES: [RegExp, Degree][] = [
  [/^(nbems|nbe|dnb)(postmbbs)?diploma/, 'DNB-Diploma'],
  [/^(nbems|nbe|dnb|drnb)/, 'DNB'],
  [/^(pg)?(diploma|dip)/, 'Diploma'],
  [/^mch/, 'MCh'],
  [/^mph/, 'MPH'],
  [/^md/, 'MD'],
  [/^ms/, 'MS'],
];

/** Reads one of the wordings that a label lists. `MD` in "MD/MS Anatomy" has no subject. */
function readWording(letters: string): { degree?: Degree; subject?: Subject } | undefined {
  const alone = subjectSpelled(letters);
  if (alone) return { subject: alone };
  const [prefix, degree] = DEGREE_PREFIXES.find(([start]) => start.test(letters)) ?? [];
  if (!prefix) return undefined;
  const rest = letters.replace(prefix, '');
  if (!rest) return { degree };
  const subject = subjectSpelled(rest) ?? subjectSpelled(rest.replace(/^in/, ''));
  return subject && { degree, subject };
}

/** MCC lists a course's wordings with slashes between them. All must be known, and agree. */
function readWordings(text: string): { degrees: Set<Degree>; subject: Subject } | undefined {
  const degrees = new Set<Degree>();
  let subject: Subject | undefined;
  for (const letters of text.split('/').map(lettersOf).filter(Boolean)) {
    const wording = readWording(letters);
    if (!wording) return undefined;
    if (wording.degree) degrees.add(wording.degree);
    subject ??= wording.subject;
    if (wording.subject && wording.subject.specialty !== subject?.specialty) return undefined;
  }
  return subject && { degrees, subject };
}

const CODE_PREFIXES: Partial<Record<Degree, string>> = { Diploma: 'DIP', 'DNB-Diploma': 'DNBDIP' };

/** The course of that degree and name, with a code such as `MD-GENERAL-MEDICINE`. */
export function courseOf(degree: Degree, name: string): Course {
  const prefix = CODE_PREFIXES[degree] ?? degree.replace('/', '');
  const words = `${prefix} ${name}`.toUpperCase().match(/[A-Z0-9]+/g) ?? [];
  return { code: words.join('-'), name, degree };
}

/**
 * Reads a label such as "M.D. (RADIO- DIAGNOSIS)" or "(NBEMS-DIPLOMA) PAEDIAT RICS". There is no
 * nearest match: a label with a word that is not known gives nothing.
 */
export function readCourseLabel(label: string): Course | undefined {
  const { degrees, subject } = readWordings(label) ?? {};
  if (!degrees || !subject) return undefined;
  const [first] = degrees;
  const onlyMdOrMs = [...degrees].every((degree) => degree === 'MD' || degree === 'MS');
  if (!first || (degrees.size > 1 && !onlyMdOrMs)) return undefined;
  if (onlyMdOrMs && (degrees.size > 1 || subject.degrees.includes('MD/MS'))) {
    return courseOf('MD/MS', subject.name);
  }
  const isChildHealth = first === 'Diploma' && subject.name === 'Paediatrics';
  return courseOf(first, isChildHealth ? 'Child Health' : subject.name);
}

/** The specialty of a stored course, however staff spelled it. An unknown course is its own. */
export function specialtyOf({ name }: Pick<Course, 'name'>): Specialty {
  const withoutBrackets = name.replace(/\(.*?\)/g, '');
  const known = readWordings(name) ?? readWordings(withoutBrackets);
  return known?.subject.specialty ?? { name, group: null, degrees: [], otherNames: [] };
}

import { fold } from '../../spellings';
import { type GridCell, isNear } from './grid';

/** MCC's headings, without their spaces. Its own spelling of "allotted" varies. */
const HEADINGS = {
  serial: /^s[lr]?no$/,
  rank: /^(allindia)?rank$/,
  quota: /^(allott?ed)?quota$/,
  institute: /^(allott?ed)?institute$/,
  course: /^(allott?ed)?course$/,
  category: /^allott?edcategory$/,
  candidate: /^candidatecategory$/,
  option: /^optionno$/,
  remarks: /^remarks?$/,
};
export type ColumnName = keyof typeof HEADINGS;

/** Rounds 2 and 3 repeat each earlier round's seat before the new one. */
const LAYOUT =
  /^(serial )?rank (quota institute course remarks )*quota institute course category candidate (option )?remarks$/;

/** A row's text in the columns of the new round. A layout's missing columns are undefined. */
export type ResultRow = Partial<Record<ColumnName, string>>;

export interface Layout {
  headings: GridCell[];
  names: ColumnName[];
}

const nameOf = ({ text }: GridCell) =>
  (Object.keys(HEADINGS) as ColumnName[]).find((name) => HEADINGS[name].test(fold(text)));

/** The layout of which these are the headings, if it is one of MCC's. */
export function layoutOf(headings: GridCell[]): Layout | undefined {
  if (!headings[0] || !nameOf(headings[0])) return undefined;
  const names = headings.map(nameOf);
  return LAYOUT.test(names.join(' ')) ? { headings, names: names as ColumnName[] } : undefined;
}

/** Gives nothing for cells that do not stand under the headings, as a title's or a legend's. */
export function rowUnder({ headings, names }: Layout, cells: GridCell[]): ResultRow | undefined {
  const texts = names.map(() => '');
  for (const { left, right, text } of cells) {
    const at = headings.findIndex(
      (heading) => isNear(heading.left, left) && isNear(heading.right, right)
    );
    if (at < 0) return undefined;
    texts[at] ||= text;
  }
  // Of the columns that share a name, the last is the new round's.
  return Object.fromEntries(names.map((name, at) => [name, texts[at]]));
}

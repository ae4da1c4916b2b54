import { GENERAL_KINDS } from '../kinds';
import { fold } from '../spellings';
import type { Column, Kinds } from './columns';

export interface Header {
  kind: string;
  columns: { name: string; column: Column; index: number }[];
  /** The required columns that it lacks. */
  missing: string[];
}

/** An option can stand in for these columns. */
export const OPTION_COLUMNS = ['year', 'round'] as const;

/** One known heading, such as `Name`, can be anything. */
const MIN_KNOWN_HEADINGS = 2;

export const lackedBy = ({ missing }: Header): string[] =>
  missing.filter((name) => !OPTION_COLUMNS.some((option) => option === name));

const isComplete = (header: Header) => lackedBy(header).length === 0;
const isGeneral = ({ kind }: Header) => GENERAL_KINDS.some((general) => general === kind);

/** Higher for more known headings; of two kinds with as many, for the one that lacks nothing. */
export function ratingOf(header: Header | undefined): number {
  return header ? header.columns.length * 2 + (isComplete(header) ? 1 : 0) : 0;
}

function headerOf(kind: string, columns: Kinds[string], headings: string[]): Header {
  const indexesOf = (wanted: string[]) => {
    const folded = wanted.map(fold);
    return headings.flatMap((heading, index) => (folded.includes(heading) ? [index] : []));
  };
  const header: Header = { kind, columns: [], missing: [] };
  for (const [name, column] of Object.entries(columns)) {
    const named = indexesOf([name, ...column.headings]);
    const indexes = named.length > 0 ? named : indexesOf(column.fallbackHeadings ?? []);
    header.columns.push(...indexes.map((index) => ({ name, column, index })));
    if (column.required && indexes.length === 0) header.missing.push(name);
  }
  return header;
}

/** Reads a row as the header of the kind that it fits best. */
export function readHeader(cells: string[], kinds: Kinds): Header | undefined {
  const headings = cells.map(fold);
  const fits = Object.entries(kinds).flatMap(([kind, columns]) => {
    const header = headerOf(kind, columns, headings);
    const isOfKind = Object.values(columns).some(({ identifies }) => identifies)
      ? header.columns.some(({ column }) => column.identifies)
      : header.columns.length >= MIN_KNOWN_HEADINGS;
    return isOfKind ? [header] : [];
  });
  const isSpecific = fits.some((fit) => !isGeneral(fit) && isComplete(fit));
  return fits
    .filter((fit) => !(isSpecific && isGeneral(fit)))
    .sort((a, b) => ratingOf(b) - ratingOf(a))[0];
}

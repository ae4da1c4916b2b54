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

/** Gives a function that reads a row as this kind's header, if it can be one. */
function readerOf(kind: string, columns: Kinds[string]) {
  const expected = Object.entries(columns).map(([name, column]) => ({
    name,
    column,
    usual: [name, ...column.headings].map(fold),
    fallbacks: (column.fallbackHeadings ?? []).map(fold),
  }));
  const isIdentified = expected.some(({ column }) => column.identifies);

  return (headings: string[]): Header[] => {
    const header: Header = { kind, columns: [], missing: [] };
    for (const { name, column, usual, fallbacks } of expected) {
      const wanted = headings.some((heading) => usual.includes(heading)) ? usual : fallbacks;
      const indexes = headings.flatMap((heading, index) => (wanted.includes(heading) ? index : []));
      header.columns.push(...indexes.map((index) => ({ name, column, index })));
      if (column.required && indexes.length === 0) header.missing.push(name);
    }
    const isOfKind = isIdentified
      ? header.columns.some(({ column }) => column.identifies)
      : header.columns.length >= MIN_KNOWN_HEADINGS;
    return isOfKind ? [header] : [];
  };
}

/** Gives a function that reads a row as the header of the kind that it fits best. */
export function headerReader(kinds: Kinds): (cells: string[]) => Header | undefined {
  const readers = Object.entries(kinds).map(([kind, columns]) => readerOf(kind, columns));
  return (cells) => {
    const headings = cells.map(fold);
    const fits = readers.flatMap((read) => read(headings));
    const isSpecific = fits.some((fit) => !isGeneral(fit) && isComplete(fit));
    return fits
      .filter((fit) => !(isSpecific && isGeneral(fit)))
      .sort((a, b) => ratingOf(b) - ratingOf(a))[0];
  };
}

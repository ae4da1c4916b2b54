import { GENERAL_KINDS, type Kind, type Kinds } from '../kinds';
import { fold } from '../spellings';
import type { Column } from './columns';

export interface Header {
  kind: Kind;
  columns: { name: string; column: Column; index: number }[];
  /** The required columns that it lacks. */
  missing: string[];
}

/** One known heading, such as `Name`, can be anything. */
const MIN_KNOWN_HEADINGS = 2;

/** Higher for more known headings; of two kinds with as many, for the one that lacks nothing. */
export function ratingOf(header: Header | undefined): number {
  return header ? header.columns.length * 2 + (header.missing.length === 0 ? 1 : 0) : 0;
}

/** Gives a function that reads a row as the header of the kind that it fits best. */
export function headerReader(kinds: Kinds): (cells: string[]) => Header | undefined {
  const expected = Object.entries(kinds).map(([kind, columns]) => ({
    kind: kind as Kind,
    columns: Object.entries<Column>(columns).map(([name, column]) => ({
      name,
      column,
      headings: [name, ...column.headings].map(fold),
    })),
  }));

  return (cells) => {
    const headings = cells.map(fold);
    const fits = expected.map(({ kind, columns }): Header => {
      const found = headings.flatMap((heading, index) =>
        columns
          .filter((candidate) => candidate.headings.includes(heading))
          .map(({ name, column }) => ({ name, column, index }))
      );
      const missing = columns
        .filter(({ name, column }) => column.required && !found.some((it) => it.name === name))
        .map(({ name }) => name);
      return { kind, columns: found, missing };
    });
    const isSpecific = fits.some(
      (fit) => !GENERAL_KINDS.includes(fit.kind) && fit.missing.length === 0
    );
    const best = fits
      .filter(({ kind }) => !(isSpecific && GENERAL_KINDS.includes(kind)))
      .reduce((a, b) => (ratingOf(b) > ratingOf(a) ? b : a));
    return best.columns.length >= MIN_KNOWN_HEADINGS ? best : undefined;
  };
}

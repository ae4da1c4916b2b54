import type { Cell } from '../cells';

export interface Column<Value = unknown> {
  cell: Cell<Value>;
  /** Headings that are taken besides the column's own name. */
  headings: string[];
  /** Headings that are taken only where the file has none of those. */
  fallbackHeadings?: string[];
  required: boolean;
  /** Where a kind marks optional columns thus, a file of that kind has at least one of them. */
  identifies?: boolean;
  /** A workbook's date cell comes as `2027-01-06`. In any other column it is refused. */
  takesDates?: boolean;
}

/** The kinds of file that a command takes, each with its columns. */
export type Kinds = Record<string, Record<string, Column>>;

export const column = <Value>(cell: Cell<Value>, ...headings: string[]): Column<Value> => ({
  cell,
  headings,
  required: true,
});

/** A file without the column leaves the stored values as they are. */
export const optional = <Value>(
  cell: Cell<Value>,
  ...headings: string[]
): Column<Value | undefined> => ({ cell, headings, required: false });

/** The values of one row under these columns. */
export type ValuesOf<Columns> = {
  [Name in keyof Columns]: Columns[Name] extends Column<infer Value> ? Value : never;
};

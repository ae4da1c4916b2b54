import { type Problems, quoted } from '../../import/problems';
import type { UntypedRow } from '../../import/read/rows';

/** A sheet of text cells, as it is exported and as the built-in ones are kept. */
export interface Table {
  header: string[];
  rows: string[][];
}

export const joinList = (items: readonly string[] = []): string => items.join('; ');
export const splitList = (cell: string): string[] =>
  cell
    .split(';')
    .map((item) => item.trim())
    .filter((item) => item !== '');

/** Names typed in a spreadsheet match whatever their letter case and spacing. */
export const sameName = (a: string, b: string): boolean => folded(a) === folded(b);
const folded = (name: string) => name.replace(/\s/g, '').toLowerCase();

/** A row of a sheet. What is wrong with a cell is noted in `problems`, and reading goes on. */
export class Row {
  constructor(
    readonly cells: UntypedRow,
    private readonly problems: Problems
  ) {}

  refuse(column: string, cause: string): void {
    this.problems.inCell(this.cells, column, cause);
  }

  has(column: string): boolean {
    return this.cells[column] !== undefined;
  }

  optional(column: string): string {
    const text = this.cells[column];
    return typeof text === 'string' ? text : '';
  }

  required(column: string): string {
    const text = this.optional(column);
    if (text === '') this.refuse(column, 'The cell is empty');
    return text;
  }

  /** The one of `names` that `text` stands for, in its proper spelling. */
  oneOf<Name extends string>(
    column: string,
    names: readonly Name[],
    text = this.optional(column)
  ): Name | undefined {
    const name = names.find((candidate) => sameName(candidate, text));
    if (name === undefined)
      this.refuse(column, `${quoted(text)} is not one of: ${names.join(', ')}`);
    return name;
  }
}

/** The rows of one sheet, whose rules look across rows and across the two sheets. */
export interface Rows {
  all: Row[];
  /** For a fault that lies in no one row. */
  refuse: (column: string, cause: string) => void;
}

import { formatNumber } from '@mcg/core';

import { blankOrTextUpTo } from '../../import/cells';
import { type Place, type Problems, quoted } from '../../import/problems';
import { column, optional } from '../../import/read/columns';

/** A sheet of text cells, as it is exported and as the built-in ones are kept. */
export interface Table {
  header: string[];
  rows: string[][];
}

/** A row as the reader of files gives it: its place, and a text under each column's name. */
export type Cells = Place & Record<string, unknown>;

const MAX_ROWS = 1000;
const MAX_CELL_LENGTH = 500;

const CELL = blankOrTextUpTo(MAX_CELL_LENGTH);

export const textColumns = (required: readonly string[], others: readonly string[] = []) => ({
  ...Object.fromEntries(required.map((name) => [name, column(CELL)])),
  ...Object.fromEntries(others.map((name) => [name, optional(CELL)])),
});

export const joinList = (items: readonly string[] = []): string => items.join('; ');
export const splitList = (cell: string): string[] =>
  cell
    .split(';')
    .map((item) => item.trim())
    .filter((item) => item !== '');

/** Names typed in a spreadsheet match whatever their letter case and spacing. */
export const sameName = (a: string, b: string): boolean => folded(a) === folded(b);
const folded = (name: string) => name.replace(/\s/g, '').toLowerCase();

export class Row {
  constructor(
    readonly cells: Cells,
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
export class Rows {
  readonly all: Row[];

  constructor(
    private readonly cells: Cells[],
    private readonly problems: Problems
  ) {
    if (cells.length > MAX_ROWS) {
      problems.inFile(this.source, `A table holds at most ${formatNumber(MAX_ROWS)} rows`);
      throw problems.toError();
    }
    this.all = cells.map((row) => new Row(row, problems));
  }

  private get source() {
    return this.cells[0]?.source ?? 'An empty table';
  }

  /** For a fault that lies in no one row. */
  refuse(column: string, cause: string): void {
    this.problems.inFile(`${this.source}, column ${column}`, cause);
  }
}

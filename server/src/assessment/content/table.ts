/** A sheet of text cells. Blank rows are skipped, and still count in row numbers. */
export interface Table {
  header: string[];
  rows: string[][];
}

export interface TableProblem {
  table: 'questions' | 'key';
  /** As a spreadsheet numbers it: the header is row 1. Null when no one row is at fault. */
  row: number | null;
  column: string;
  cause: string;
}

export type Report = (row: number | null, column: string, cause: string) => void;

const MAX_ROWS = 1000;
const MAX_CELL_LENGTH = 500;

/** Names typed in a spreadsheet match whatever their letter case and spacing. */
export const sameName = (a: string, b: string): boolean => folded(a) === folded(b);
const folded = (name: string) => name.replace(/\s/g, '').toLowerCase();

export class Row {
  constructor(
    readonly number: number,
    private readonly cells: ReadonlyMap<string, string>,
    private readonly report: Report
  ) {}

  refuse(column: string, cause: string): void {
    this.report(this.number, column, cause);
  }

  optional(column: string): string {
    return this.cells.get(column) ?? '';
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
    if (name === undefined) this.refuse(column, `"${text}" is not one of: ${names.join(', ')}`);
    return name;
  }
}

/** The filled rows, or null when the table as a whole cannot be read. */
export function readRows(table: Table, columns: readonly string[], report: Report): Row[] | null {
  const positions = columns.map((column) => {
    const count = table.header.filter((heading) => sameName(heading, column)).length;
    if (count !== 1) report(1, column, `The column ${count === 0 ? 'is missing' : 'occurs twice'}`);
    const index = table.header.findIndex((heading) => sameName(heading, column));
    return { column, index, usable: count === 1 };
  });
  if (positions.some(({ usable }) => !usable)) return null;

  const filled = table.rows
    .map((cells, index) => ({ cells, number: index + 2 }))
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
  const excess = filled[MAX_ROWS];
  if (excess) {
    report(excess.number, columns[0] ?? '', `A table holds at most ${MAX_ROWS} rows`);
    return null;
  }

  return filled.map(({ cells, number }) => {
    const texts = positions.map(({ column, index }) => {
      const text = (cells[index] ?? '').replace(/[\s\p{Cc}]+/gu, ' ').trim();
      if (text.length > MAX_CELL_LENGTH) {
        report(number, column, `A cell holds at most ${MAX_CELL_LENGTH} characters`);
      }
      return [column, text] as const;
    });
    return new Row(number, new Map(texts), report);
  });
}

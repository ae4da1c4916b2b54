import { type Place, type Problems, describePlace } from '../problems';

/** A header may stand this far down, below a title or the details of an export. */
export const HEADER_SEARCH_ROWS = 30;

export interface Sheet {
  source: string;
  rows: string[][];
  /** The line of the file on which each row starts. */
  lines: number[];
}

/** An unquoted comma moves every later value of its row into the wrong column. */
export function refuseExtraCells(
  cells: string[],
  header: string[],
  place: Place,
  problems: Problems
): boolean {
  if (cells.length <= header.length) return false;
  problems.inFile(
    describePlace(place),
    `it has ${cells.length} cells, but the header has ${header.length} columns. ` +
      'A value that holds a comma needs quotation marks, as in "1,23,456".'
  );
  return true;
}

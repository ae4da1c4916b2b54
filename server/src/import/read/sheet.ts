import type { Place } from '../problems';

/** A header may stand this far down, below a title or the details of an export. */
export const HEADER_SEARCH_ROWS = 30;

export interface SheetRow {
  /** Where the row starts in its file. */
  line: number;
  cells: string[];
  hidden?: boolean;
  /** The positions of the cells that a workbook holds as dates. */
  dates?: number[];
}

/** A text file, one sheet of a workbook, or the table of a PDF. */
export interface Sheet extends Omit<Place, 'line'> {
  rows: SheetRow[];
  /** In a text file, an unquoted separator moves the rest of its row into the wrong columns. */
  isText?: boolean;
  /** What staff are told about its reading. */
  note?: string;
}

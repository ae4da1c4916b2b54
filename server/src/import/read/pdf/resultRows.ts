import { fold } from '../../spellings';
import type { TableOptions } from '../table';
import { type ColumnName, type Layout, type ResultRow, layoutOf, rowUnder } from './layout';
import type { Page } from './pages';
import { isTitle, readTitle, yearAndRound } from './title';

/** A PDF that does not even claim to be a result, such as a brochure in a folder of results. */
export class NotAResult extends Error {}

/** The headings may follow this many pages of legends and notes. */
const MAX_PAGES_BEFORE_HEADINGS = 10;
/** A title, a legend or the names of the rounds take no more cells than this. */
const MAX_CELLS_OF_A_CAPTION = 4;
const REMARK = /^(allotted|upgraded|fresh allotted|reported|not reported|did not .*)$/i;

const scanned = (what: string) =>
  new Error(`${what} is a scan or a picture, with no text to read. Use MCC's own download.`);

const numberOf = (row: ResultRow) => (row.serial ?? row.rank ?? '').replace(/\s/g, '');

/** Whether the first row of a page is the rest of the row before. It may hold a rank's last digit. */
const continues = (row: ResultRow, before: ResultRow) =>
  numberOf(before) === '' ||
  (Number(numberOf(row)) < Number(numberOf(before)) && Object.values(row).includes(''));

/** Gathers a result's rows from its pages, and refuses a page that it cannot account for. */
export class ResultRows {
  /** What the file's legend says that each code stands for. */
  readonly legend = new Map<string, string>();
  private table?: { layout: Layout; year: number; round: number };
  private title = '';
  private lastCaption = '';
  private hasPicture = false;
  private pageWithoutRows?: Page;
  /** An advertisement is on every page, also on one that has lost its own content. */
  private looseBefore: string[] = [];
  /** Held back, since it may go on on the next page. */
  private pending?: { row: ResultRow; page: number; followsHeadings: boolean };
  private followsHeadings = false;

  constructor(
    private readonly options: TableOptions,
    private readonly onRow: (row: ResultRow, page: number, followsHeadings: boolean) => void
  ) {}

  addPage(page: Page): void {
    const { number, rows, loose } = page;
    let title = loose.find(isTitle);
    let rowsFound = 0;
    for (const cells of rows) {
      const layout = layoutOf(cells);
      const row = !layout && this.table ? rowUnder(this.table.layout, cells) : undefined;
      const [first = '', second] = cells.map(({ text }) => text);
      if (layout) this.startTable(layout, title);
      else if (row) this.addRow(row, number, rowsFound++ === 0);
      else if (this.table && cells.length > MAX_CELLS_OF_A_CAPTION)
        throw new Error(`a row on page ${number} does not have the columns of the headings.`);
      else {
        if (cells.length === 1 && isTitle(first)) title = first;
        if (cells.length === 2 && second) this.legend.set(fold(first), second);
        this.lastCaption = cells.at(-1)?.text ?? '';
      }
    }

    if (!this.table) {
      this.title ||= title ?? '';
      this.hasPicture ||= page.isPicture;
      if (number >= MAX_PAGES_BEFORE_HEADINGS) this.refuseLayout();
    } else if (loose.some((text) => REMARK.test(text.trim()))) {
      throw new Error(`page ${number} has rows outside the ruled table.`);
    } else if (rowsFound === 0) {
      if (page.isPicture) throw scanned(`page ${number}`);
      if (rows.length === 0 && loose.every((text) => this.looseBefore.includes(text)))
        throw new Error(`page ${number} is blank or damaged.`);
      if (!this.followsHeadings) this.pageWithoutRows ??= page;
    }
    this.looseBefore = loose;
  }

  /** Gives the year and the round. */
  finish() {
    if (!this.table) return this.refuseLayout();
    this.flush();
    return this.table;
  }

  private startTable(layout: Layout, titleOnPage = '') {
    this.title = titleOnPage || this.title;
    const { year, round } = yearAndRound(this.title, this.lastCaption, this.options);
    if (this.table && (this.table.year !== year || this.table.round !== round))
      throw new Error('it holds the results of more than one round. Use a file for each.');
    this.table = { layout, year, round };
    this.followsHeadings = true;
    this.pageWithoutRows = undefined;
  }

  private addRow(row: ResultRow, page: number, isFirstOnPage: boolean) {
    if (this.pageWithoutRows)
      throw new Error(`page ${this.pageWithoutRows.number} has no rows that can be read.`);
    const before = this.pending?.row;
    if (before && isFirstOnPage && continues(row, before)) {
      for (const name of Object.keys(row) as ColumnName[])
        before[name] = `${before[name]} ${row[name]}`.trim();
    } else {
      this.flush();
      this.pending = { row, page, followsHeadings: this.followsHeadings };
    }
    this.followsHeadings = false;
  }

  private flush() {
    if (this.pending) this.onRow(this.pending.row, this.pending.page, this.pending.followsHeadings);
  }

  private refuseLayout(): never {
    readTitle(this.title);
    if (this.hasPicture) throw scanned('it');
    const cause =
      "its layout is not one of MCC's results, which have ruled columns for Rank, Allotted Quota, " +
      'Allotted Institute, Course and Allotted Category. Load a list of its allotments as CSV or XLSX instead.';
    throw this.title ? new Error(cause) : new NotAResult(cause);
  }
}

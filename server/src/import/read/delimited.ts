import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import { chardet } from 'jschardet';

import { formatNumber } from '@mcg/core';

import { MAX_IMPORT_BYTES } from './files';
import { HEADER_SEARCH_ROWS, type Sheet, type SheetRow } from './sheet';

/** What Excel and other spreadsheets write. */
const includeEncodings = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];
const DELIMITERS = [',', ';', '\t', '|'];
/** Above a spreadsheet's last row, since an export can fill them all with bare separators. */
const MAX_LINES = 1_100_000;
const LINE_END = /\r\n?/g;
const CSV: Options = {
  record_delimiter: '\n',
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

const decode = (bytes: Buffer) =>
  legacyHookDecode(
    bytes,
    chardet.detect(bytes, { includeEncodings, maxBytes: MAX_IMPORT_BYTES }).encoding ?? undefined
  );

const linesIn = (cells: string[]) =>
  cells.reduce(
    (lines, cell) => (cell.includes('\n') ? lines + cell.split('\n').length - 1 : lines),
    1
  );

function numbered(rows: string[][]): SheetRow[] {
  let next = 1;
  return rows.map((cells) => {
    const line = next;
    next += linesIn(cells);
    return { line, cells };
  });
}

const unpairedQuotes = (line: number) => `the quotation marks in line ${line} do not pair up.`;

/** An open quote that a later line's quote closed has swallowed the rows in between. */
const runsOn = (cell: string) => cell.startsWith('"') && cell.includes('\n');

function parseAll(text: Buffer, delimiter: string, width: number): string[][] {
  // The parser builds an error for each row that is not as wide as the first, which a title is not.
  const firstRow = Buffer.from(`${delimiter.repeat(width - 1)}\n`);
  try {
    return parse(Buffer.concat([firstRow, text]), { ...CSV, delimiter }).slice(1);
  } catch (cause) {
    if (!(cause instanceof CsvError)) throw cause;
    // The parser names the line on which it gave up, which for an open quote is the last.
    const sound = parse(text, { ...CSV, delimiter, skip_records_with_error: true }).slice(
      0,
      Number(cause.records) - 1
    );
    const line = sound.reduce((sum, cells) => sum + linesIn(cells), 1);
    throw new Error(unpairedQuotes(line), { cause });
  }
}

function refuseEndless(text: Buffer) {
  let lines = 0;
  for (let at = text.indexOf(10); at >= 0; at = text.indexOf(10, at + 1)) {
    if (++lines > MAX_LINES)
      throw new Error(`it has more than ${formatNumber(MAX_LINES)} lines. Split it.`);
  }
}

/** The separator is the one that makes the best header of one of the first rows. */
export function readDelimited(
  source: string,
  bytes: Buffer,
  rateHeader: (cells: string[]) => number
): Sheet {
  const text = Buffer.from(decode(bytes).replace(LINE_END, '\n'));
  refuseEndless(text);
  const start = text.subarray(0, 64 * 1024);
  const rated = DELIMITERS.flatMap((delimiter) => {
    const options = { ...CSV, delimiter, to: HEADER_SEARCH_ROWS, skip_records_with_error: true };
    return parse(start, options).map((cells) => ({
      delimiter,
      width: cells.length,
      rating: rateHeader(cells),
    }));
  });
  const [best] = rated.sort((a, b) => b.rating - a.rating);
  const rows = numbered(best?.rating ? parseAll(text, best.delimiter, best.width) : []);
  const swallowing = rows.find(({ cells }) => cells.some(runsOn));
  if (swallowing) throw new Error(unpairedQuotes(swallowing.line));
  return { source, rows, isText: true };
}

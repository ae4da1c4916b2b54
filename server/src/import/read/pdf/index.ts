import { formatCount, formatNumber } from '@mcg/core';

import { quoted } from '../../problems';
import { fold, quotasWith } from '../../spellings';
import { OTHER_EXAMS_COURSE } from '../seatColumns';
import type { Sheet, SheetRow } from '../sheet';
import type { TableOptions } from '../table';
import type { ResultRow } from './layout';
import { pagesOf } from './pages';
import { ResultRows } from './resultRows';
import { anotherExam } from './title';

const HEADER = ['quota', 'institute', 'course', 'category', 'rank', 'year', 'round'];
/** The remarks of a new seat, without their spaces. */
const NEW_SEAT = /^((fresh)?allott?ed|upgraded)/;

/** A long number wraps onto a second line. */
const digitsOf = (text = '') => text.replace(/\s/g, '');

/** The cells of the row's new seat, if it has one. Its remark has to say the same. */
function newSeatOf(row: ResultRow, page: number): string[] | undefined {
  const { quota = '', institute = '', course = '', category = '', remarks = '' } = row;
  const rank = digitsOf(row.rank);
  if (OTHER_EXAMS_COURSE.test(course)) throw anotherExam(course);
  if (!/^\d+(\.0+)?$/.test(rank) || remarks === '')
    throw new Error(`a row on page ${page} lacks its rank or its remark.`);
  const seat = [quota, institute, course, category];
  const hasSeat = seat.some((text) => fold(text) !== '');
  if (hasSeat !== NEW_SEAT.test(fold(remarks))) {
    throw new Error(
      `on page ${page}, rank ${rank} has ${hasSeat ? 'a' : 'no'} new seat, but the remark ${quoted(remarks)}.`
    );
  }
  return hasSeat ? [...seat, rank] : undefined;
}

const builtInQuotaOf = quotasWith([]);

/** A file's legend decides what a code means, unless only the code is known. */
function quotaByLegend(code: string, legend: Map<string, string>): string {
  const meaning = legend.get(fold(code));
  return meaning && (builtInQuotaOf(meaning) ?? !builtInQuotaOf(code)) ? meaning : code;
}

/** Reads one of MCC's results as a list of its new allotments, whole or not at all. */
export async function readResultPdf(
  source: string,
  bytes: Buffer,
  options: TableOptions & { onProgress?: (message: string) => void }
): Promise<Sheet> {
  const seats: SheetRow[] = [];
  let count = 0;
  let lastSerial = 0;
  const rows = new ResultRows(options, (row, page, followsHeadings) => {
    count += 1;
    if (row.serial !== undefined) {
      const serial = digitsOf(row.serial);
      if (serial !== String(lastSerial + 1) && !(followsHeadings && serial === '1')) {
        throw new Error(
          `page ${page} has row ${quoted(serial)} where row ${lastSerial + 1} is due, so rows are missing or out of order. Use MCC's whole file.`
        );
      }
      lastSerial = Number(serial);
    }
    const cells = newSeatOf(row, page);
    if (cells) seats.push({ line: page, cells });
  });
  for await (const page of pagesOf(bytes, (done) =>
    options.onProgress?.(`Reading ${source}: ${done}`)
  ))
    rows.addPage(page);

  const { year, round } = rows.finish();
  for (const { cells } of seats) {
    cells[0] = quotaByLegend(cells[0] ?? '', rows.legend);
    cells.push(String(year), String(round));
  }
  return {
    source,
    isPdf: true,
    rows: [{ line: 1, cells: HEADER }, ...seats],
    note: `${source} is round ${round} of ${year}: ${formatCount(count, 'row')} read, ${formatNumber(seats.length)} with a new seat.`,
  };
}

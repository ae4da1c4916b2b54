import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';

import { MEGABYTE } from './files';
import type { Sheet } from './sheet';

const MAX_UNPACKED_BYTES = 150 * MEGABYTE;
const UNREADABLE =
  'this workbook cannot be read. Save it as an Excel Workbook (.xlsx) with no password, or as CSV.';
const XML_PART = /\.(xml|rels)$/;
const SHEET_PART = /worksheets\/[^/]+\.xml$/;
const ERROR_CELL = /(<(?:\w+:)?c\s[^>]*?\bt=)"e"/g;

function unpackedSize(bytes: Buffer): number {
  let size = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (XML_PART.test(name)) size += originalSize;
      return false;
    },
  });
  return size;
}

/**
 * The reader gives a failed formula (`#REF!`) as an empty cell, which here means "not known", so
 * such cells are marked as text first. No part can unpack to more than the size that it declares.
 */
function withErrorsAsText(bytes: Buffer): Buffer {
  const parts = unzipSync(bytes, { filter: ({ name }) => XML_PART.test(name) });
  for (const [name, xml] of Object.entries(parts)) {
    if (SHEET_PART.test(name)) parts[name] = strToU8(strFromU8(xml).replace(ERROR_CELL, '$1"str"'));
  }
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

async function orUnreadable<T>(read: () => T | Promise<T>): Promise<T> {
  try {
    return await read();
  } catch (cause) {
    throw new Error(UNREADABLE, { cause });
  }
}

function textOf(cell: unknown): string {
  if (cell instanceof Date) return cell.toJSON().slice(0, 10);
  // Excel shows 15 digits, and a formula's result can be off in the 17th.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  return typeof cell === 'string' || typeof cell === 'boolean' ? String(cell) : '';
}

export async function readWorkbook(path: string, bytes: Buffer): Promise<Sheet[]> {
  if ((await orUnreadable(() => unpackedSize(bytes))) > MAX_UNPACKED_BYTES) {
    throw new Error(
      `this workbook unpacks to more than ${MAX_UNPACKED_BYTES / MEGABYTE} MB. Split it, or save it as CSV.`
    );
  }
  return orUnreadable(async () => {
    const sheets = await readXlsxFile(withErrorsAsText(bytes));
    return sheets.map(({ sheet, data }) => ({
      source: sheets.length > 1 ? `${path}, sheet ${sheet}` : path,
      rows: data.map((cells) => cells.map(textOf)),
      lines: data.map((_, index) => index + 1),
    }));
  });
}

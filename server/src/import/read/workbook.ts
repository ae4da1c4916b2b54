import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';

import { MEGABYTE } from './files';
import type { Sheet } from './sheet';

const MAX_UNPACKED_BYTES = 150 * MEGABYTE;
const UNREADABLE =
  'this workbook cannot be read. Save it as an Excel Workbook (.xlsx) with no password, or as CSV.';
const XML_PART = /\.(xml|rels)$/;
const CELLS_OR_STYLES = /(worksheets\/[^/]+|styles)\.xml$/;
const ERROR_CELL = /(<(?:\w+:)?c\s[^>]*?\bt=)"e"/g;
const CAUTIONS: [sign: RegExp, caution: string][] = [
  [
    /mergeCell ref="[A-Z]+(\d+):[A-Z]+(?!\1")\d/,
    'has cells that are merged across rows. Only the first of those rows has the value',
  ],
  [
    /formatCode="0{2,}"/,
    'shows zeros before some numbers, which are read without them. Store IDs as text',
  ],
];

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
 * The reader sees values alone. It gives a failed formula (`#REF!`) as an empty cell, which here
 * means "not known", so such cells are marked as text first. No part can unpack to more than the
 * size that it declares.
 */
function prepare(bytes: Buffer): { workbook: Buffer; cautions: string[] } {
  const parts = unzipSync(bytes, { filter: ({ name }) => XML_PART.test(name) });
  const cautions = new Set<string>();
  for (const [name, content] of Object.entries(parts)) {
    if (!CELLS_OR_STYLES.test(name)) continue;
    const xml = strFromU8(content);
    parts[name] = strToU8(xml.replace(ERROR_CELL, '$1"str"'));
    for (const [sign, caution] of CAUTIONS) if (sign.test(xml)) cautions.add(caution);
  }
  return { workbook: Buffer.from(zipSync(parts, { level: 0 }).buffer), cautions: [...cautions] };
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
  if (typeof cell === 'number')
    return String(Number.isInteger(cell) ? cell : Number(cell.toPrecision(15)));
  return typeof cell === 'string' || typeof cell === 'boolean' ? String(cell) : '';
}

export async function readWorkbook(path: string, bytes: Buffer): Promise<Sheet[]> {
  if ((await orUnreadable(() => unpackedSize(bytes))) > MAX_UNPACKED_BYTES) {
    throw new Error(
      `this workbook unpacks to more than ${MAX_UNPACKED_BYTES / MEGABYTE} MB. Split it, or save it as CSV.`
    );
  }
  return orUnreadable(async () => {
    const { workbook, cautions } = prepare(bytes);
    const sheets = await readXlsxFile(workbook);
    return sheets.map(({ sheet, data }) => ({
      source: sheets.length > 1 ? `${path}, sheet ${sheet}` : path,
      rows: data.map((cells) => cells.map(textOf)),
      lines: data.map((_, index) => index + 1),
      cautions: cautions.map((caution) => `${path} ${caution}.`),
    }));
  });
}

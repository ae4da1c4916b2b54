import { posix } from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';

import { MEGABYTE } from './files';
import { attributeOf, fillMerged, paddingOfStyles, tagsOf, withShownZeros } from './formatting';
import type { Sheet } from './sheet';

const MAX_UNPACKED_BYTES = 150 * MEGABYTE;
const UNREADABLE =
  'this workbook cannot be read. Save it as an Excel Workbook (.xlsx) with no password, or as CSV.';
const XML_PART = /\.(xml|rels)$/;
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
 * Gives the workbook for the reader, and each sheet's merged ranges. The reader gives a failed
 * formula (`#REF!`) as an empty cell, which here means "not known", so such cells are marked as
 * text first. No part can unpack to more than the size that it declares.
 */
function prepare(bytes: Buffer): { workbook: Buffer; merged: string[][] } {
  const parts = unzipSync(bytes, { filter: ({ name }) => XML_PART.test(name) });
  const xmlOf = (name: string) => strFromU8(parts[name] ?? new Uint8Array());
  const padding = paddingOfStyles(xmlOf('xl/styles.xml'));
  const targets = new Map(
    tagsOf(xmlOf('xl/_rels/workbook.xml.rels'), 'Relationship').map((tag) => [
      attributeOf(tag, 'Id'),
      attributeOf(tag, 'Target'),
    ])
  );
  const merged = tagsOf(xmlOf('xl/workbook.xml'), 'sheet').map((tag) => {
    const name = posix.resolve('/xl', targets.get(attributeOf(tag, 'id')) ?? '').slice(1);
    const xml = xmlOf(name);
    parts[name] = strToU8(withShownZeros(xml.replace(ERROR_CELL, '$1"str"'), padding));
    return tagsOf(xml, 'mergeCell').map((merge) => attributeOf(merge, 'ref') ?? '');
  });
  return { workbook: Buffer.from(zipSync(parts, { level: 0 }).buffer), merged };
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
    const { workbook, merged } = prepare(bytes);
    const sheets = await readXlsxFile(workbook);
    return sheets.map(({ sheet, data }, at) => {
      // Whatever its type says, a sheet that holds only a chart has no data.
      const rows = ((data as typeof data | undefined) ?? []).map((cells) => cells.map(textOf));
      fillMerged(rows, merged[at] ?? []);
      return {
        source: sheets.length > 1 ? `${path}, sheet ${sheet}` : path,
        rows,
        lines: rows.map((_, index) => index + 1),
      };
    });
  });
}

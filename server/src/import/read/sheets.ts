import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';

import { readDelimited } from './delimited';
import type { Sheet } from './sheet';

const WORKBOOK = /^\.(xls.?|ods)$/i;

/** A text file has one sheet. `rateHeader` tells how much a row looks like the expected header. */
export async function readSheets(
  path: string,
  rateHeader: (cells: string[]) => number
): Promise<Sheet[]> {
  const bytes = await readFile(path);
  if (!WORKBOOK.test(extname(path))) return [readDelimited(path, bytes, rateHeader)];
  const { readWorkbook } = await import('./workbook');
  return readWorkbook(path, bytes);
}

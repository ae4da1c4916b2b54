import { readdir, stat } from 'node:fs/promises';
import { extname, join } from 'node:path';

export const MEGABYTE = 1024 * 1024;
/** For all the tables of one import together, which are held in memory. */
export const MAX_IMPORT_BYTES = 50 * MEGABYTE;
/** For each PDF. MCC's longest results have under 6,000 pages. */
export const MAX_PDF_BYTES = 150 * MEGABYTE;
export const MAX_PDF_PAGES = 12_000;

export const isPdf = (path: string): boolean => extname(path).toLowerCase() === '.pdf';

/** Older workbooks are read too, only to tell staff how to save them. */
const TABLE_EXTENSIONS = ['.csv', '.tsv', '.txt', '.xlsx', '.xlsm', '.xls', '.ods', '.pdf'];
/** Hidden files, and the lock file that Excel keeps beside an open workbook. */
const NOT_DATA = /^(\.|~\$)/;
/** What an earlier import wrote beside its class list. It would pass for a class list itself. */
const PASSWORDS = /^passwords-[\d-]+[\da-f]{4}\.csv$/;

interface InputFile {
  path: string;
  size: number;
  /** A file that was only found in a folder may turn out to be something else. */
  named: boolean;
}

async function statOf(path: string) {
  try {
    return await stat(path);
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code !== 'ENOENT') throw cause;
    throw new Error(`${path}: there is no such file or folder.`, { cause });
  }
}

function refuseOversize(all: readonly InputFile[]): void {
  const pdf = all.find(({ path, size }) => isPdf(path) && size > MAX_PDF_BYTES);
  if (pdf) throw new Error(`${pdf.path}: a PDF may have at most ${MAX_PDF_BYTES / MEGABYTE} MB.`);
  const files = all.filter(({ path }) => !isPdf(path));
  const total = files.reduce((sum, { size }) => sum + size, 0);
  if (total <= MAX_IMPORT_BYTES) return;
  const largest = files.reduce((a, b) => (b.size > a.size ? b : a));
  throw new Error(
    `One import takes at most ${MAX_IMPORT_BYTES / MEGABYTE} MB of tables, and this is ` +
      `${Math.ceil(total / MEGABYTE)} MB (the largest file is ${largest.path}). ` +
      'Import one year at a time.'
  );
}

/** The files that the paths name or hold. Subfolders are not entered. */
export async function listFiles(paths: readonly string[]) {
  const files: InputFile[] = [];
  const notes: string[] = [];
  for (const path of paths) {
    const stats = await statOf(path);
    if (stats.isFile()) files.push({ path, size: stats.size, named: true });
    else if (!stats.isDirectory()) throw new Error(`${path} is neither a file nor a folder.`);
    else {
      for (const name of (await readdir(path)).sort()) {
        const inside = join(path, name);
        const isTable = TABLE_EXTENSIONS.includes(extname(name).toLowerCase());
        const found = isTable && !NOT_DATA.test(name) ? await statOf(inside) : undefined;
        if (PASSWORDS.test(name))
          notes.push(`${inside} still holds passwords. Hand them out, then delete it.`);
        else if (found?.isFile()) files.push({ path: inside, size: found.size, named: false });
        else notes.push(`Passed over ${inside}: not a CSV, TSV, XLSX or PDF file.`);
      }
    }
  }
  refuseOversize(files);
  return { files, notes };
}

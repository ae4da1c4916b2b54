// From 1.4 on, unpdf fails to load fonts on Node 20 and gives pages without their text.
import { getDocumentProxy } from 'unpdf';

import { formatCount, formatNumber } from '@mcg/core';

import { MAX_PDF_PAGES } from '../files';
import { collectGarbageSooner } from '../heap';
import { drawingOf } from './drawing';
import { type Grid, gridOf } from './grid';

export interface Page extends Grid {
  number: number;
  /** Most of it is one image. */
  isPicture: boolean;
}

const PROGRESS_EVERY = 250;
/** A PDF's first and last markers lie within this many bytes of its ends. */
const MARKER_BYTES = 1024;
const DOWNLOAD_AGAIN = "Download it again from MCC's site.";

async function open(bytes: Buffer) {
  if (!bytes.subarray(0, MARKER_BYTES).includes('%PDF-'))
    throw new Error(`this is not a PDF. ${DOWNLOAD_AGAIN}`);
  // The library would make do with the pages that it finds.
  if (!bytes.subarray(-MARKER_BYTES).includes('%%EOF'))
    throw new Error(`this PDF is cut off, as after a download that stopped. ${DOWNLOAD_AGAIN}`);
  const data = new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
  try {
    return await getDocumentProxy(data, {
      verbosity: 0,
      stopAtErrors: true,
      disableFontFace: true,
    });
  } catch (cause) {
    const isLocked = cause instanceof Error && cause.name === 'PasswordException';
    const fault = isLocked ? 'locked with a password' : 'damaged';
    throw new Error(`this PDF is ${fault}. ${DOWNLOAD_AGAIN}`, { cause });
  }
}

async function readPage(document: Awaited<ReturnType<typeof open>>, number: number): Promise<Page> {
  try {
    const page = await document.getPage(number);
    const { transform, width, height } = page.getViewport({ scale: 1 });
    const { fnArray, argsArray } = await page.getOperatorList({ annotationMode: 0 });
    const drawing = drawingOf(fnArray, argsArray, transform);
    page.cleanup();
    return { ...gridOf(drawing), number, isPicture: drawing.imageArea > (width * height) / 2 };
  } catch (cause) {
    throw new Error(`page ${number} is damaged. ${DOWNLOAD_AGAIN}`, { cause });
  }
}

/** Gives the pages one at a time, so that memory does not grow with their number. */
export async function* pagesOf(bytes: Buffer, onProgress: (done: string) => void) {
  collectGarbageSooner();
  const document = await open(bytes);
  try {
    const count = formatCount(document.numPages, 'page');
    if (document.numPages > MAX_PDF_PAGES)
      throw new Error(`it has ${count}, and a PDF may have ${formatNumber(MAX_PDF_PAGES)}.`);
    for (let number = 1; number <= document.numPages; number++) {
      yield await readPage(document, number);
      if (number % PROGRESS_EVERY > 0) continue;
      onProgress(`${formatNumber(number)} of ${count}`);
      await document.cleanup();
    }
  } finally {
    await document.destroy();
  }
}

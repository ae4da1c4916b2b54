import { File, Paths } from 'expo-file-system';
import { type FilePrintResult, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAPER, type PdfDocument } from './paper';

const PRINT_TIMEOUT_MS = 20_000;

/** Android's renderer can hang without an error, and offers no way to cancel. */
function print(html: string): Promise<FilePrintResult> {
  const { width, height, margin } = PAPER;
  // iOS takes its margins from here, and Android from the page's own style.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Printing timed out')), PRINT_TIMEOUT_MS);
    printToFileAsync({ html, width, height, margins, textZoom: 100 })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

/** Resolves when the share sheet closes. */
export async function sharePdf({ html, fileName }: PdfDocument): Promise<void> {
  const printed = await print(html);
  const named = new File(Paths.cache, `${fileName}.pdf`);
  await new File(printed.uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

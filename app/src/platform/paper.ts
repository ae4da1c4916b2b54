/** A4, in points. */
export const PAPER = { width: 595, height: 842, margin: 36 };

export interface PdfDocument {
  html: string;
  /** Without the extension. */
  fileName: string;
}

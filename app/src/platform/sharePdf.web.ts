import type { PdfDocument } from './paper';

const FRAME_ID = 'printed-page';

/** A browser makes its PDF in the print dialog. A frame keeps the app itself off the page. */
export async function sharePdf({ html, fileName }: PdfDocument): Promise<void> {
  // Some browsers go on reading a frame after `print` returns, so it stays until the next one.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.inert = true;
  frame.setAttribute('aria-hidden', 'true');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });

  // The dialog names the file after the tab.
  const { title } = document;
  document.title = fileName;
  try {
    frame.contentWindow?.print();
  } finally {
    document.title = title;
  }
}

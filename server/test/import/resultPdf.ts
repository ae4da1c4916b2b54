// Writes results in the form of MCC's: rotated pages, a ruled rectangle for each cell, headings once.
import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

const [WIDTH, HEIGHT] = [1191, 420];
const SIZE = 9;
const PADDING = 2;

const EARLIER = { 'Allotted Quota': 52, 'Allotted Institute': 130, Course: 80, Remarks: 60 };
const NEW = { ...EARLIER, Remarks: undefined, 'Alloted Category': 48, 'candidate Category': 52 };
/** The rank's column is too narrow for six digits. */
const columnsOf = (round: number): [string, number][] =>
  [
    ...(round === 3 ? [] : [['SNo', 36]]),
    ['Rank', 32],
    ...Array.from({ length: round <= 3 ? round - 1 : 0 }, () => Object.entries(EARLIER)).flat(),
    ...Object.entries(NEW).filter(([, width]) => width),
    ...(round === 2 || round === 3 ? [['option No.', 40]] : []),
    ['Remarks', 70],
  ] as [string, number][];

export const ADVERTISEMENT = 'Message us for paid Round 1 guidance and all 2019 results';
export const LEGEND = [
  ['AI', 'All India'],
  ['PS', 'Management/Paid Seats Quota'],
];

/** A candidate without a `seat` keeps the earlier round's. */
export function rowsOf(round: number, candidates) {
  const earlier = ['AI', 'Cedar Hospital, Kochi', 'M.S. (E.N.T.)', 'Reported'];
  const hasEarlier = round === 2 || round === 3;
  return candidates.map(({ rank, seat }, at) => [
    ...(round === 3 ? [] : [String(at + 1)]),
    String(rank),
    ...(hasEarlier ? Array.from({ length: round - 1 }, () => earlier).flat() : []),
    ...(seat ? [seat.quota, seat.institute, seat.course, seat.category, 'ST'] : '-----'),
    ...(hasEarlier ? [seat ? '1' : '-'] : []),
    hasEarlier ? (seat ? 'Upgraded' : 'Did not opt for Upgradation.') : 'Allotted',
  ]);
}

export function pdfOf(draw: (document) => void, options = {}): Promise<Buffer> {
  const document = new PDFDocument({
    size: [HEIGHT, WIDTH],
    margin: 0,
    autoFirstPage: false,
    ...options,
  });
  document.on('pageAdded', () => {
    document.page.dictionary.data.Rotate = 90;
    document.transform(0, -1, 1, 0, 0, WIDTH);
  });
  draw(document);
  document.end();
  return buffer(document);
}

/** Breaks at spaces, and cuts a word that is wider than its cell. */
function wrap(document, text: string, width: number): string[] {
  const fits = (line: string) =>
    document.widthOfString(line, { features: [] }) <= width - 2 * PADDING;
  const lines = [''];
  for (const word of text.split(' ')) {
    const longer = `${lines.at(-1)} ${word}`.trim();
    if (fits(longer)) {
      lines[lines.length - 1] = longer;
      continue;
    }
    if (lines.at(-1)) lines.push('');
    for (const letter of word) {
      if (!fits(lines.at(-1) + letter)) lines.push('');
      lines[lines.length - 1] += letter;
    }
  }
  return lines;
}

interface Result {
  round: number;
  title: string;
  rows: string[][];
  legend?: string[][];
  /** The lines of text on a page. A row that does not fit goes on on the next. */
  pageLines?: number;
  editHeadings?: (headings: string[]) => string[];
  /** Called before each page of the table but the first. */
  betweenPages?: (document) => void;
}

export function drawResult(document, result: Result) {
  const { round, title, rows, legend, pageLines = 40, editHeadings = (it) => it } = result;
  const widths = columnsOf(round).map(([, width]) => width);
  const whole = widths.reduce((sum, width) => sum + width);
  let used = 0;
  const write = (text: string, x: number, y: number) =>
    document.text(text, x, y, { lineBreak: false });

  function advertise() {
    document.fontSize(14);
    write(ADVERTISEMENT, 15, 2);
    write('Call', whole - 250, 14);
    document.save().rotate(30);
    write('7 7 7 7', 60, 20);
    document.restore().fontSize(SIZE);
  }
  function newPage() {
    document.addPage().fontSize(SIZE);
    used = 0;
  }
  function drawRow(cells: string[], cellWidths: number[]) {
    let rest = cells.map((text, at) => wrap(document, text, cellWidths[at]));
    while (rest.some((lines) => lines.length > 0)) {
      if (used === pageLines) {
        advertise();
        result.betweenPages?.(document);
        newPage();
      }
      const height = Math.min(pageLines - used, Math.max(...rest.map(({ length }) => length)));
      let left = 0;
      for (const [at, lines] of rest.entries()) {
        document.rect(left, used * 10, cellWidths[at], height * 10).stroke();
        lines
          .slice(0, height)
          .forEach((line, row) => write(line, left + PADDING, (used + row) * 10 + 1));
        left += cellWidths[at];
      }
      used += height;
      rest = rest.map((lines) => lines.slice(height));
    }
  }

  if (legend) {
    newPage();
    for (const cells of [['Abbrevation', 'Description'], ...legend]) drawRow(cells, [200, 400]);
    advertise();
  }
  newPage();
  drawRow([title], [whole]);
  if (round === 2 || round === 3) {
    const rounds = Array.from({ length: round }, (_, at) => `Round ${at + 1}`);
    drawRow(
      rounds,
      rounds.map(() => whole / round)
    );
  }
  drawRow(editHeadings(columnsOf(round).map(([heading]) => heading)), widths);
  for (const cells of rows) drawRow(cells, widths);
  advertise();
}

export const resultPdf = (result: Result, options?) =>
  pdfOf((document) => drawResult(document, result), options);

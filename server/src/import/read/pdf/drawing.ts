import { OPS, Util } from 'unpdf/pdfjs';

/** Positions are in points from the top left corner of the page as a viewer shows it. */
export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Upright text that is drawn in one go, which is at most one line of one cell. */
export interface TextRun {
  text: string;
  left: number;
  right: number;
  baseline: number;
  size: number;
  firstLetterWidth: number;
}

export interface Drawing {
  /** The outlines that are ruled. */
  boxes: Box[];
  runs: TextRun[];
  /** The area of the largest image. */
  imageArea: number;
}

type Matrix = [number, number, number, number, number, number];
/** A number moves the next letter to the left. Both are in thousandths of the font's size. */
type Glyph = { unicode: string; width: number } | number;

const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];
const STROKES = [
  OPS.stroke,
  OPS.closeStroke,
  OPS.fillStroke,
  OPS.eoFillStroke,
  OPS.closeFillStroke,
];
/** A gap this wide between two letters is a space. */
const SPACE_WIDTH = 200;

const times = (a: Matrix, b: Matrix) => Util.transform(a, b) as Matrix;

function boxOf([a, b, c, d, e, f]: Matrix, [x1 = 0, y1 = 0, x2 = 0, y2 = 0]: Float32Array): Box {
  const xs = [a * x1 + c * y1 + e, a * x2 + c * y2 + e];
  const ys = [b * x1 + d * y1 + f, b * x2 + d * y2 + f];
  return {
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}

function spell(glyphs: Glyph[]) {
  let text = '';
  let width = 0;
  let firstWidth = 0;
  for (const glyph of glyphs) {
    if (typeof glyph === 'number') {
      if (-glyph >= SPACE_WIDTH) text += ' ';
      width -= glyph;
    } else {
      text += glyph.unicode;
      width += glyph.width;
      firstWidth ||= glyph.width;
    }
  }
  return { text, width: width / 1000, firstWidth: firstWidth / 1000 };
}

/**
 * Follows a page's drawing operators. The library's own text extraction is not used, since it fuses
 * the text of neighbouring cells and knows nothing of their outlines.
 */
export function drawingOf(operators: number[], operands: unknown[], toView: number[]): Drawing {
  const drawing: Drawing = { boxes: [], runs: [], imageArea: 0 };
  let state = { matrix: toView as Matrix, fontSize: 0, leading: 0 };
  const saved: (typeof state)[] = [];
  let lineStart = IDENTITY;
  /** How far the text has moved along its line. */
  let advance = 0;

  function startLine(matrix: Matrix) {
    lineStart = matrix;
    advance = 0;
  }
  const moveBy = (x: number, y: number) => startLine(times(lineStart, [1, 0, 0, 1, x, y]));

  function show(glyphs: Glyph[]) {
    const { text, width, firstWidth } = spell(glyphs);
    const [scale, slope, , , x, baseline] = times(state.matrix, lineStart);
    const size = scale * state.fontSize;
    const left = x + scale * advance;
    advance += width * state.fontSize;
    // Slanted text is a watermark.
    if (size <= 0 || Math.abs(slope) > scale / 100) return;
    const firstLetterWidth = firstWidth * size;
    drawing.runs.push({ text, left, right: left + width * size, baseline, size, firstLetterWidth });
  }

  operators.forEach((operator, at) => {
    const given = operands[at];
    switch (operator) {
      case OPS.save:
        saved.push({ ...state });
        break;
      case OPS.paintFormXObjectBegin:
        saved.push({ ...state });
        state.matrix = times(state.matrix, (given as [Matrix | null])[0] ?? IDENTITY);
        break;
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        state = saved.pop() ?? state;
        break;
      case OPS.transform:
        state.matrix = times(state.matrix, given as Matrix);
        break;
      case OPS.setFont:
        state.fontSize = (given as [string, number])[1];
        break;
      case OPS.setLeading:
        state.leading = (given as [number])[0];
        break;
      case OPS.beginText:
        startLine(IDENTITY);
        break;
      case OPS.setTextMatrix:
        startLine((given as [Matrix])[0]);
        break;
      case OPS.setLeadingMoveText:
        state.leading = -(given as [number, number])[1];
        moveBy(...(given as [number, number]));
        break;
      case OPS.moveText:
        moveBy(...(given as [number, number]));
        break;
      case OPS.nextLine:
        moveBy(0, -state.leading);
        break;
      case OPS.showText:
        show((given as [Glyph[]])[0]);
        break;
      case OPS.constructPath: {
        const [paint, , bounds] = given as [number, unknown, Float32Array | null];
        if (bounds && STROKES.includes(paint)) drawing.boxes.push(boxOf(state.matrix, bounds));
        break;
      }
      case OPS.paintImageXObject:
      case OPS.paintInlineImageXObject:
      case OPS.paintImageMaskXObject: {
        const [a, b, c, d] = state.matrix;
        drawing.imageArea = Math.max(drawing.imageArea, Math.abs(a * d - b * c));
        break;
      }
    }
  });
  return drawing;
}

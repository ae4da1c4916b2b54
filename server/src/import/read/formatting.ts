/** What a sheet shows that its cells do not hold. The reader of workbooks sees values alone. */

export const tagsOf = (xml: string, name: string): string[] =>
  xml.match(new RegExp(`<(?:\\w+:)?${name}\\b(?:[^>"]|"[^"]*")*>`, 'g')) ?? [];

export const attributeOf = (tag: string, name: string): string | undefined =>
  new RegExp(`[\\s:]${name}="([^"]*)"`).exec(tag)?.[1];

const CELL_STYLES = /<(?:\w+:)?cellXfs\b.*cellXfs>/s;
const CELL = /<((?:\w+:)?)c(\s[^>]*[^/])>(.*?)<\/\1c>/gs;
const DIGITS = /<(?:\w+:)?v>(\d+)</;

/** For each cell style, the digits to which its number format pads: 6 for `000000`, or else 0. */
export function paddingOfStyles(styles: string): number[] {
  const codes = new Map(
    tagsOf(styles, 'numFmt').map((tag) => [
      attributeOf(tag, 'numFmtId'),
      attributeOf(tag, 'formatCode'),
    ])
  );
  return tagsOf(CELL_STYLES.exec(styles)?.[0] ?? '', 'xf').map((tag) => {
    const code = codes.get(attributeOf(tag, 'numFmtId')) ?? '';
    return /^0{2,}$/.test(code) ? code.length : 0;
  });
}

/** Turns each number that is shown with zeros before it into that text. */
export function withShownZeros(sheet: string, padding: number[]): string {
  if (!padding.some(Boolean)) return sheet;
  return sheet.replace(CELL, (cell, prefix: string, attributes: string, content: string) => {
    const width = padding[Number(attributeOf(attributes, 's') ?? 0)];
    const digits = DIGITS.exec(content)?.[1];
    if (!width || !digits || (attributeOf(attributes, 't') ?? 'n') !== 'n') return cell;
    const value = `<${prefix}v>${digits.padStart(width, '0')}</${prefix}v>`;
    return `<${prefix}c${attributes.replace(' t="n"', '')} t="str">${value}</${prefix}c>`;
  });
}

const columnIndex = (letters: string) =>
  [...letters].reduce((index, letter) => index * 26 + parseInt(letter, 36) - 9, 0) - 1;

/** A cell that is merged across rows belongs to each of them, but is stored in the first alone. */
export function fillMerged(rows: string[][], ranges: string[]): void {
  for (const range of ranges) {
    const [, letters = '', first, last] = /^([A-Z]+)(\d+):[A-Z]+(\d+)$/.exec(range) ?? [];
    const column = columnIndex(letters);
    const value = rows[Number(first) - 1]?.[column];
    if (!value) continue;
    for (const cells of rows.slice(Number(first), Number(last))) {
      if (cells.some(Boolean)) cells[column] = value;
    }
  }
}

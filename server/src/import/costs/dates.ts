import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';

dayjs.extend(customParseFormat);

/** What is stored, then the ways of writing that say as much. Any punctuation counts as a space. */
const FORMS: [stored: string, written: string[]][] = [
  ['YYYY-MM-DD', ['YYYY M D', 'D M YYYY', 'M D YYYY', 'D MMM YYYY', 'MMM D YYYY', 'D MMM YY']],
  ['YYYY-MM', ['YYYY M', 'M YYYY', 'MMM YYYY']],
  ['YYYY', ['YYYY']],
];

/**
 * As much of a date as is certain: `03/04/2026` is in March or in April, depending on who saved
 * the sheet, and so gives `2026`.
 */
export function readDate(cell: string): string | undefined {
  const words = cell
    .toLowerCase()
    .replace(/\b0(?=\d\b)/g, '')
    .replace(
      /([a-z])([a-z]{2})[a-z]*/,
      (_, initial: string, rest: string) => initial.toUpperCase() + rest
    )
    .replace(/[\s,./-]+/g, ' ');
  const readings = FORMS.flatMap(([stored, written]) =>
    written
      .map((form) => dayjs(words, form, true))
      .filter((date) => date.isValid() && date.year() >= 2000)
      .map((date) => date.format(stored))
  );
  return new Set(readings).size > 1 ? readings[0]?.slice(0, 4) : readings[0];
}

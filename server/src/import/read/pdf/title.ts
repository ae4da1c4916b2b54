import { quoted } from '../../problems';
import { roundOf } from '../../rounds';
import { OPTION_COLUMNS } from '../header';
import type { TableOptions } from '../table';

/** An advertisement or a note may speak of results and rounds too. */
export const isTitle = (text: string): boolean =>
  /seats?\s+allotment|(allotment|final|provisional)\s+result/i.test(text);

const OTHER_EXAM = /\b(UG|SS|MDS|MBBS|BDS|dental|nursing|AYUSH|super.?speciality)\b/i;
/** The day of publication, which can lie in the year after the counselling's. */
const DATE =
  /\d\d?[/.-]\d\d?[/.-]\d{4}|\b(\d\d?(st|nd|rd|th)?[ -])?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[ ,-]+(\d\d?, )?\d{4}/gi;
const ROUND =
  /(special\s+)?stray(\s+vacancy)?(\s+round)?([\s-]+(\d|[IV]+)\b)?|mop[\s-]*up|\b(\d(st|nd|rd)|first|second|third)\s+round|round[\s-]*(\d|[IV]+)\b/gi;

export const anotherExam = (sign: string): Error =>
  new Error(`this is the result of another exam (${quoted(sign)}). Only NEET-PG can be loaded.`);

/** Nothing, unless all the mentions agree. */
const theOne = (values: (number | undefined)[]) =>
  new Set(values).size === 1 ? values[0] : undefined;

export function readTitle(title: string) {
  if (OTHER_EXAM.test(title)) throw anotherExam(title);
  const undated = title.replace(DATE, '');
  return {
    year: theOne((undated.match(/\b20\d\d\b/g) ?? []).map(Number)),
    round: theOne((undated.match(ROUND) ?? []).map(roundOf)),
  };
}

/** `lastRound` is the heading over the new seats, in a layout that repeats earlier rounds. */
export function yearAndRound(title: string, lastRound: string, options: TableOptions) {
  const said = readTitle(title);
  const headed = /round/i.test(lastRound) ? roundOf(lastRound) : undefined;
  if (headed && said.round && headed !== said.round)
    throw new Error(`its title says round ${said.round}, but its columns are of round ${headed}.`);
  said.round ??= headed;

  for (const name of OPTION_COLUMNS) {
    const given = options[name];
    if (given && said[name] && given !== said[name]) {
      throw new Error(
        `it is of ${name} ${said[name]}, but --${name} says ${given}. The option is only for files that do not say.`
      );
    }
    said[name] ??= given;
  }
  const { year, round } = said;
  if (year && round) return { year, round };
  const unsaid = OPTION_COLUMNS.filter((name) => !said[name]);
  throw new Error(
    `it does not say its ${unsaid.join(' or ')}. Add ${unsaid.map((name) => `--${name}`).join(' and ')}.`
  );
}

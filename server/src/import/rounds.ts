import { LAST_REGULAR_ROUND } from '@mcg/core';

const STRAY_ROUND = LAST_REGULAR_ROUND + 1;
const ROMAN = ['i', 'ii', 'iii', 'iv', 'v'];
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];

/** Until 2022, MCC's third round was called the mop-up round. */
const NAMED: Record<string, number> = {
  'mop up': LAST_REGULAR_ROUND,
  mopup: LAST_REGULAR_ROUND,
  stray: STRAY_ROUND,
  'special stray': STRAY_ROUND + 1,
  ...Object.fromEntries(
    [ROMAN, ORDINALS].flatMap((names) => names.map((name, at) => [name, at + 1]))
  ),
};
const ROUNDS = new Map(Object.entries(NAMED));

/** Reads `2`, `R2`, `AIQ_R2`, `2nd Round`, `Round-II`, `Mop-Up` or `Special Stray Vacancy Round`. */
export function roundOf(text: string): number | undefined {
  const name = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(?<=\p{L})[\s_.\p{Pd}]+/gu, ' ')
    .replace(/^(aiq|mcc) |round|vacancy/g, '')
    .trim()
    .replace(/^r ?(?=\d)|(?<=\d)(st|nd|rd|th)$/g, '');
  return /^\d+$/.test(name) ? Number(name) : ROUNDS.get(name);
}

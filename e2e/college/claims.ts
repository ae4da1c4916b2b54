// Holds the page's sentences against the rounds on record, by reading their words.
import { droppedRounds } from './fromFiles';

const ABOUT_THE_WHOLE_YEAR = /No allotment|Other categories|Stray round only|\bonly\b|any round/;
const LIMITED = /on record/;

/** `rounds 1 to 3` gives 1, 2 and 3. */
function roundsNamed(sentence: string): number[] {
  const [, first, joint, last] = /rounds? (\d+)(?: (to|and) (\d+))?/.exec(sentence) ?? [];
  if (joint === 'to') return Array.from({ length: +last - +first + 1 }, (_, at) => +first + at);
  return [first, last].filter(Boolean).map(Number);
}

/** What is wrong with the words shown for one seat in one year. */
export function overclaims(code: string, year: number, words): string[] {
  const { absence = [], earliest = '', peers = '', warning = '' } = words;
  const dropped = droppedRounds(code, year);
  const faults: string[] = [];
  const refuse = (wrong: boolean, sentence: string) =>
    wrong && faults.push(`${code} ${year}: ${sentence}`);

  if (absence[0] === 'No data') return faults;
  refuse(String(roundsNamed(warning)) !== String(dropped), warning || 'no warning');
  refuse(dropped.length > 0 && peers !== '' && !LIMITED.test(peers), peers);
  for (const sentence of [...absence, earliest]) {
    refuse(dropped.length > 0 && ABOUT_THE_WHOLE_YEAR.test(sentence), sentence);
  }
  const named = roundsNamed(earliest);
  refuse(earliest !== '' && named.length === 0, earliest);
  refuse(
    named.some((round) => dropped.includes(round)),
    earliest
  );
  refuse(/first/.test(earliest) && dropped.some((round) => round < named[0]), earliest);
  return faults;
}

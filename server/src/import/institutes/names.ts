import { fold, stateOf } from '../spellings';
import { presentTownName } from './places';
import { type Institute, spelledForComparing, withoutCommonWords } from './text';

const WORD = /\p{L}+/gu;
const MIN_MENDED_WORD = 5;
const MAX_PIECES = 3;

/**
 * Gives a function that joins the pieces of cut words, as in "HOSPIT AL", wherever the texts have
 * the whole word more often than one of its pieces.
 */
export function wordMenderFor(texts: readonly string[]): (text: string) => string {
  const counts = new Map<string, number>();
  for (const text of texts) {
    for (const word of text.toLowerCase().match(WORD) ?? [])
      counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  const countOf = (word: string) => counts.get(word.toLowerCase()) ?? 0;
  function isCutWord(pieces: string[]) {
    const whole = pieces.join('');
    const hasCapitalInside = /\p{Ll}\p{Lu}/u.test(whole);
    const isCommoner = countOf(whole) > Math.min(...pieces.map(countOf));
    return pieces.length > 1 && whole.length >= MIN_MENDED_WORD && !hasCapitalInside && isCommoner;
  }

  return (text) =>
    text.replace(/\p{L}+( \p{L}+)+/gu, (run) => {
      const pieces = run.split(' ');
      const words: string[] = [];
      while (pieces.length > 0) {
        let count = MAX_PIECES;
        while (count > 1 && !isCutWord(pieces.slice(0, count))) count -= 1;
        words.push(pieces.splice(0, count).join(''));
      }
      return words.join(' ');
    });
}

const SMALL_WORD = /^(and|of|for|the|in|at|to|cum|s)$/i;
const SHORT_FORM = /^(dr|st|pt|mt|smt|shri|ltd|sh|lt|hq)$/i;
/** Said letter by letter, or a short form that candidates know in capitals. */
const INITIALS =
  /^([^aeiouy]+|[a-z]{1,4}(ims|imsr|imer)|ims|esic?|gmers|acs|acsr|amri|ipgme|pgi|ruhs|bjs|kle|aig|ent|icu|ivf|kem|ii|iii|ucms|amu|bhu|au|ap|up)$/i;

function inTitleCase(name: string): string {
  const hasOwnCase = name !== name.toUpperCase();
  return name.replace(WORD, (word, at: number) => {
    if (at > 0 && SMALL_WORD.test(word) && (word.length > 1 || name[at - 1] === "'")) {
      return word.toLowerCase();
    }
    const isCapitals = word === word.toUpperCase();
    const isInitials = INITIALS.test(word) || (isCapitals && hasOwnCase && word.length <= 4);
    if (isInitials && !SHORT_FORM.test(word)) return word.toUpperCase();
    const rest = isCapitals ? word.slice(1).toLowerCase() : word.slice(1);
    return word.charAt(0).toUpperCase() + rest;
  });
}

const tidied = (part = '') =>
  part
    .replace(/\(\s*(formerly|a unit|unit of|attached|associated|managed).*|\([^)]*$/i, '')
    .replace(/\b(khasra|plot|door|survey) no\b.*|\d{6}.*/i, '')
    .replaceAll('`', "'")
    .replace(/\bgovt\b\.?/gi, ' Government ')
    .replace(/\bpvt\b\W*ltd\b|\bprivate limited\b/gi, '')
    .replace(/ & |(?<=\p{L}{4})&(?=\p{L}{3})/gu, ' and ')
    .replace(/([(-]) (?=\p{L})/gu, '$1')
    .replace(/(?<=\p{L})\(/gu, ' (')
    .replace(/(?<=\p{L}\.)(?=\p{L}{3})/gu, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[\s.-]+|[\s.-]+$/g, '');

const KIND_OF_PLACE =
  /hospital|ims|college|institut|cent(re|er)|universit|clinic|school|home|care/i;

/** What stands before the first comma, with the next part if that is its university or its only noun. */
export function readableName(text: string): string {
  const [first = '', second = ''] = text.split(',').map(tidied);
  const isRepeated = spelledForComparing(second).includes(spelledForComparing(first));
  const namesPlace = KIND_OF_PLACE.test(second) && !isRepeated && !/\d/.test(second);
  const [university] = /^[\p{L} ]{5,30} university\b/iu.exec(second) ?? [];
  if (university && namesPlace && !/\b(deemed|state university|constituent)/i.test(university)) {
    return inTitleCase(`${first}, ${university}`);
  }
  const needsSecond = !KIND_OF_PLACE.test(first) && namesPlace;
  return inTitleCase(needsSecond ? `${first}, ${second}` : first || second || text.slice(0, 60));
}

export const isGenericName = (name: string): boolean =>
  withoutCommonWords(spelledForComparing(name)).length < 3;

const NOT_A_PLACE =
  /\b(near|opp|opposite|behind|beside|adjacent|road|rd|street|marg|lane|floor|block|sector|plot|office|officer|director|superintendent|principal|dist|district|india)\b/i;

/** The parts of the address that are a place's name and no more, without the town and the state. */
function localitiesOf({ text, town, state }: Institute): string[] {
  const wider = [state, town && `new ${town}`, town].flatMap((place) => place ?? []);
  const ending = new RegExp(`((^| )(${wider.join('|')}))+$`, 'i');
  // MCC cuts a long address short, so the start of the town's or the state's name counts as it.
  const isWider = (part: string) =>
    stateOf(part) !== undefined ||
    presentTownName(part, state ?? '') === town ||
    wider.some((place) => fold(place).startsWith(fold(part)));
  return text
    .split(',')
    .slice(1)
    .map((part) => tidied(part).replace(ending, ''))
    .filter((part) => /^[\p{L} .]{3,25}$/u.test(part) && !isWider(part))
    .filter((part) => !KIND_OF_PLACE.test(part) && !NOT_A_PLACE.test(part))
    .map(inTitleCase);
}

/** The quarter of its town, which an address gives last before the town. */
export const quarterOf = (institute: Institute): string | undefined =>
  localitiesOf(institute).at(-1);

/** Where the address repeats a plain name with its place, as in "General Hospital Kadur". */
function placeAfterName({ text }: Institute): string | undefined {
  const [, word] = /,[^,]*?hospital (?!and\b|campus\b)(\p{L}{4,})/iu.exec(text) ?? [];
  return word && !NOT_A_PLACE.test(word) && !isGenericName(word) ? inTitleCase(word) : undefined;
}

/** What tells an institute from its namesakes elsewhere. */
export function placeOf(institute: Institute): string | undefined {
  const { text, town, city } = institute;
  if (town && town === city) return town;
  const own = isGenericName(readableName(text)) ? placeAfterName(institute) : undefined;
  return own ?? town ?? localitiesOf(institute)[0] ?? city;
}

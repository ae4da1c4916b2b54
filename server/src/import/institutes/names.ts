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

/** The town, or else the first part of the address that is a place's name and no more. */
export function placeOf({ text, town, state }: Institute): string | undefined {
  const isPlace = (part: string) =>
    /^[\p{L} .]{3,25}$/u.test(part) &&
    !KIND_OF_PLACE.test(part) &&
    !/\b(near|opp|road|office|officer|superintendent|principal)\b/i.test(part) &&
    !spelledForComparing(state ?? '').startsWith(spelledForComparing(part));
  const part = text.split(',').slice(1).map(tidied).find(isPlace);
  return town ?? (part && inTitleCase(part.replace(new RegExp(` ${state}$`, 'i'), '')));
}

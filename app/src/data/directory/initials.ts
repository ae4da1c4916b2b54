/** People leave these out of initials as often as not: BJMC is "B.J. Government Medical College". */
const OPTIONAL_WORDS =
  'of and the for to i dr sri shri sree shree smt pt pandit late lal sir government govt memorial';

const KNOWN_WORDS = new Map([
  ...OPTIONAL_WORDS.split(' ').map((word) => [word, word.charAt(0)] as const),
  ['postgraduate', 'Pg'],
  // A medical college has a hospital, and its initials often say so: PMCH.
  ['college', 'Ch'],
  [',', ','],
  ['(', ','],
]);

const LONGEST_ACRONYM = 6;

function initialsOfWord(word: string, mayBeAcronym: boolean): string {
  const isAcronym = mayBeAcronym && word.length <= LONGEST_ACRONYM && !/[a-z]/.test(word);
  return KNOWN_WORDS.get(word.toLowerCase()) ?? (isAcronym ? word : word.charAt(0).toUpperCase());
}

/**
 * A name's initials, in lower case where they may be left out, and with the name's commas:
 * "Institute of Medical Sciences, BHU" gives `IoMS,BHU`.
 */
export function initialsOf(name: string): string {
  const hasSmallLetters = /[a-z]/.test(name);
  const words = name.match(/[a-z][a-z'’`]*|[,(]/gi) ?? [];
  return words.map((word) => initialsOfWord(word, hasSmallLetters)).join('');
}

/** Tests of `initialsOf` a name: `whole` from one comma or end to another, and `part` anywhere. */
export function initialsPatterns(typed: string): { whole: RegExp; part: RegExp } | null {
  if (!/^[a-z]{2,12}$/.test(typed)) return null;
  const letters = [...typed].map((letter) => `[${letter}${letter.toUpperCase()}]`).join('[a-z,]*');
  return { whole: new RegExp(`(?:^|,)[a-z]*${letters}[a-z]*(?:,|$)`), part: new RegExp(letters) };
}

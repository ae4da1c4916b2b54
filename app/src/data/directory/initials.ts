/** People leave these out of initials as often as not: BJMC is "B.J. Government Medical College". */
const OPTIONAL_WORDS =
  /^(of|and|the|for|to|dr|sh?r(i|ee)|smt|pt|pandit|late|lal|sir|government|govt|memorial)$/i;
const ACRONYM = /^[A-Z]{2,6}$/;

/** `mixedCase` is false for a name typed all in one case, where case tells nothing. */
function initialsOfWord(word: string, mixedCase: boolean): string {
  const first = word.charAt(0);
  if (OPTIONAL_WORDS.test(word) || (mixedCase && /^[a-z]$/.test(word))) return first.toLowerCase();
  if (mixedCase && ACRONYM.test(word)) return first + word.slice(1).toLowerCase();
  if (/^postgraduate$/i.test(word)) return 'Pg';
  // A medical college has a hospital, and its initials often say so: PMCH.
  return /^college$/i.test(word) ? 'Ch' : first.toUpperCase();
}

/**
 * A name's initials, in lower case where they may be left out, and with the name's commas:
 * "Institute of Medical Sciences, BHU" gives `IoMS,Bhu`.
 */
export function initialsOf(name: string): string {
  const mixedCase = /[a-z]/.test(name) && /[A-Z]/.test(name);
  const words = name.replace(/['’`]/g, '').match(/[a-z]+|[,(]/gi) ?? [];
  return words.map((word) => (/^[,(]/.test(word) ? ',' : initialsOfWord(word, mixedCase))).join('');
}

/** Tests of `initialsOf` a name: `whole` from one comma or end to another, and `part` anywhere. */
export function initialsPatterns(typed: string): { whole: RegExp; part: RegExp } | null {
  if (!/^[a-z]{2,12}$/.test(typed)) return null;
  const letters = [...typed].map((letter) => `[${letter}${letter.toUpperCase()}]`).join('[a-z,]*');
  return { whole: new RegExp(`(?:^|,)[a-z]*${letters}[a-z]*(?:,|$)`), part: new RegExp(letters) };
}

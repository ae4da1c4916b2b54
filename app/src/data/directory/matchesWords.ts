/** "St. John's" and "A.J." become "st johns" and "aj". */
export const foldText = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.'’]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}%_]+/gu, ' ')
    .trim();

/** `matchesWords` for a long list, whose texts are folded once and not at every keystroke. */
export function matchesFoldedWords(search: string): (folded: string) => boolean {
  const patterns = foldText(search)
    .split(' ')
    // Names are spaced unevenly, so "rn" also finds "R. N." Folding leaves nothing to escape.
    .map((word) => new RegExp(`${word}|(?:^| )${[...word].join(' ?')}`));
  return (folded) => patterns.every((pattern) => pattern.test(folded));
}

/** A test for texts that hold every word of `search`, in any case, punctuation and order. */
export function matchesWords(search: string): (text: string) => boolean {
  const matches = matchesFoldedWords(search);
  return (text) => matches(foldText(text));
}

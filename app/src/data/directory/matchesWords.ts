/** "St. John's" and "A.J." become "st johns" and "aj". */
export const foldText = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.'’`]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}%_]+/gu, ' ')
    .trim();

/**
 * Finds a folded word in a folded text. Names are spaced unevenly, so "rn" also finds "R. N."
 * Folding leaves nothing to escape.
 */
export const wordPattern = (word: string): RegExp =>
  new RegExp(`${word}|(?:^| )${[...word].join(' ?')}`);

/** A test for texts that hold every word of `search`, in any case, punctuation and order. */
export function matchesWords(search: string): (text: string) => boolean {
  const patterns = foldText(search).split(' ').map(wordPattern);
  return (text) => {
    const folded = foldText(text);
    return patterns.every((pattern) => pattern.test(folded));
  };
}

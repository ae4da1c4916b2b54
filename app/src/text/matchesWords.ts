/** "St. John's" and "A.J." become "st johns" and "aj". */
export const foldText = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.'’]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}%_]+/gu, ' ')
    .trim();

/** A test for texts that hold every word of `search`, in any case, punctuation and order. */
export function matchesWords(search: string): (text: string) => boolean {
  const words = foldText(search).split(' ');
  return (text) => {
    const folded = foldText(text);
    return words.every((word) => folded.includes(word));
  };
}

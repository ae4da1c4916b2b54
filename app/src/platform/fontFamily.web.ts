/** A browser would otherwise draw the characters that the font lacks in Times. */
export const fontFamily = (name: string): string => `${name}, sans-serif`;

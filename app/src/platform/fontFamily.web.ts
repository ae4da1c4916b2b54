/** Without a second family, a browser falls back to Times for a character that Ubuntu lacks. */
export const fontFamily = (name: string): string => `${name}, sans-serif`;

export const fontFamily = (name: string): string => name;

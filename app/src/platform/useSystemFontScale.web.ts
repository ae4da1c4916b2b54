import { useState } from 'react';

const USUAL_ROOT_SIZE = 16;

/** The browser's text size setting, which React Native for Web does not read. */
export function useSystemFontScale(): number {
  const [scale] = useState(
    () => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE
  );
  return scale;
}

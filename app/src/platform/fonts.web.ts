import Feather from '@expo/vector-icons/Feather';
import latinRegular from '@fontsource/ubuntu/files/ubuntu-latin-400-normal.woff2';
import latinMedium from '@fontsource/ubuntu/files/ubuntu-latin-500-normal.woff2';
import latinBold from '@fontsource/ubuntu/files/ubuntu-latin-700-normal.woff2';
import extendedRegular from '@fontsource/ubuntu/files/ubuntu-latin-ext-400-normal.woff2';
import extendedMedium from '@fontsource/ubuntu/files/ubuntu-latin-ext-500-normal.woff2';
import extendedBold from '@fontsource/ubuntu/files/ubuntu-latin-ext-700-normal.woff2';
import ranges from '@fontsource/ubuntu/unicode.json';

const FILES = [
  ['Ubuntu_400Regular', latinRegular, extendedRegular],
  ['Ubuntu_500Medium', latinMedium, extendedMedium],
  ['Ubuntu_700Bold', latinBold, extendedBold],
] as const;

function addFace(family: string, url: string, unicodeRange: string): FontFace {
  const face = new FontFace(family, `url("${url}")`, { unicodeRange, display: 'swap' });
  document.fonts.add(face);
  return face;
}

/**
 * Waits only for basic Latin, an eighth of the whole font. The browser fetches the extended cut
 * when a screen first shows ₹ or a name such as Śrī, and draws other scripts in its own fonts.
 */
export function loadFonts(): Promise<unknown> {
  const latin = FILES.map(([family, basic, extended]) => {
    addFace(family, extended, ranges['latin-ext']);
    return addFace(family, basic, ranges.latin).load();
  });
  return Promise.all([...latin, Feather.loadFont()]);
}

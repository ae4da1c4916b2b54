import { darkTheme, lightTheme } from '~/styles/theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [dark, light] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const TONES = ['quiet', 'accent', 'good', 'caution', 'info'];
const PAIRS = [
  ['onPrimary', 'primary'],
  ...['text', ...TONES].flatMap((text) => [
    [text, 'background'],
    [text, 'card'],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
  ]),
];

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('every text colour of the %s theme has a contrast of 4.5 on its grounds', (_, { colors }) => {
  expect(
    PAIRS.filter(([text, ground]) => !(contrast(colors[text], colors[ground]) >= 4.5))
  ).toEqual([]);
});

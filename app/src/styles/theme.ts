import { fontFamily } from '~/platform/fontFamily';

const lightColors = {
  primary: '#C62E3E',
  onPrimary: '#FFFFFF',
  background: '#FFFFFF',
  card: '#F9F9F9',
  border: '#EAEAEA',
  /** The edge of a field or an unticked box, which must stand out from the ground. */
  outline: '#8A8A8E',
  scrim: 'rgba(0, 0, 0, 0.5)',
  text: '#2C2C2C',
  quiet: '#66666B',
  accent: '#B92837',
  accentTint: '#F9F0F1',
  good: '#17683A',
  goodTint: '#E4F4EA',
  caution: '#7F5200',
  cautionTint: '#FDF1D6',
  info: '#1F5A9E',
  infoTint: '#E8F1FB',
  quietTint: '#EFEFF0',
};

export type Colors = typeof lightColors;
/** Each tone is a text colour with a ground of its own, `${tone}Tint`. */
export type Tone = 'quiet' | 'accent' | 'good' | 'caution' | 'info';

export interface Theme {
  dark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = { dark: false, colors: lightColors };

export const darkTheme: Theme = {
  dark: true,
  colors: {
    ...lightColors,
    background: '#141313',
    card: '#222222',
    border: '#383636',
    outline: '#7C7A7C',
    scrim: 'rgba(0, 0, 0, 0.7)',
    text: '#EFEBEB',
    quiet: '#ADABAE',
    accent: '#FF8E98',
    accentTint: '#351D20',
    good: '#7BD69E',
    goodTint: '#173023',
    caution: '#F2C25F',
    cautionTint: '#362A10',
    info: '#8FC0F7',
    infoTint: '#18293C',
    quietTint: '#302F30',
  },
};

export const fonts = {
  regular: fontFamily('Ubuntu_400Regular'),
  medium: fontFamily('Ubuntu_500Medium'),
  bold: fontFamily('Ubuntu_700Bold'),
};

export const textSizes = { tiny: 12, small: 14, body: 16, large: 18, title: 22, display: 26 };

export const metrics = {
  gap: 8,
  margin: '4%',
  target: 44,
  border: 2,
  tagRadius: 5,
  cardRadius: 10,
  containerRadius: 20,
  pillRadius: 999,
  /** Keeps lines readable on a tablet or in a desktop browser. */
  maxWidth: 640,
} as const;

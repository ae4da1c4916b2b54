import { weakMapMemoize } from '@reduxjs/toolkit';
import { type ReactNode, createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { useSystemFontScale } from '~/platform/useSystemFontScale';

import { type Colors, type Theme, darkTheme, lightTheme } from './theme';

const MAX_FONT_SCALE = 2;

/** A style for each colour. A browser applies a style sheet much faster than inline styles. */
function stylesOf<Property extends string>(property: Property, colors: Colors) {
  const styles = Object.entries(colors).map(([name, color]) => [name, { [property]: color }]);
  return StyleSheet.create(Object.fromEntries(styles)) as Record<
    keyof Colors,
    Record<Property, string>
  >;
}

const appearanceOf = weakMapMemoize((theme: Theme, fontScale: number) => ({
  ...theme,
  fontScale,
  inks: stylesOf('color', theme.colors),
  grounds: stylesOf('backgroundColor', theme.colors),
  edges: stylesOf('borderColor', theme.colors),
}));

const AppearanceContext = createContext(appearanceOf(lightTheme, 1));

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const fontScale = Math.min(useSystemFontScale(), MAX_FONT_SCALE);
  return <AppearanceContext value={appearanceOf(theme, fontScale)}>{children}</AppearanceContext>;
}

export const useAppearance = () => use(AppearanceContext);

export interface Paint {
  ground?: keyof Colors | false;
  /** The colour of whichever borders the style draws. */
  edge?: keyof Colors;
}

export function usePaint(ground: Paint['ground'], edge: Paint['edge']) {
  const { grounds, edges } = useAppearance();
  return [ground && grounds[ground], edge && edges[edge]];
}

import { type ReactNode, createContext, use, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useSystemFontScale } from '~/platform/useSystemFontScale';

import { type Theme, darkTheme, lightTheme } from './theme';

const MAX_FONT_SCALE = 2;

const AppearanceContext = createContext({ ...lightTheme, fontScale: 1 });

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const fontScale = Math.min(useSystemFontScale(), MAX_FONT_SCALE);
  const appearance = useMemo(() => ({ ...theme, fontScale }), [theme, fontScale]);
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

export const useAppearance = (): Theme & { fontScale: number } => use(AppearanceContext);

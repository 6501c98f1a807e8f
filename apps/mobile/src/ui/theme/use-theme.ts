import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { THEMES, type ColorScheme, type Theme } from './tokens.ts';

/** Forces a color scheme on a subtree: `<ColorSchemeOverride value="dark">`. */
export const ColorSchemeOverride = createContext<ColorScheme | null>(null);

export function useTheme(): Theme {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[use(ColorSchemeOverride) ?? systemColorScheme];
}

import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import type { ColorScheme, Theme } from './tokens.ts';
import { useTheme } from './use-theme.ts';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook for the current theme's styles. `buildStyles` runs once per color scheme. */
export function createThemedStyles<const Styles extends NamedStyles>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByColorScheme: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (theme: Theme): Styles =>
    (stylesByColorScheme[theme.colorScheme] ??= buildStyles(theme));

  return function useStyles() {
    return getStyles(useTheme());
  };
}

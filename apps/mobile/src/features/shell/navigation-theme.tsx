import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTheme } from '../../ui/theme/use-theme.ts';

/** Applies the theme to what the platform draws: the status bar, the window and the navigators. */
export function NavigationTheme({ children }: PropsWithChildren): ReactElement {
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    primary: colors.accent,
    background: colors.background,
  };

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}

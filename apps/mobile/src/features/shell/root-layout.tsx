import { useFonts } from 'expo-font';
import { useSegments } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_SOURCES } from '../../ui/theme/typography.ts';
import { ToastProvider } from '../../ui/toast/toast-provider.tsx';
import { NavigationTheme } from './navigation-theme.tsx';
import { RootStack } from './root-stack.tsx';

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <NavigationTheme>
            <RouteToastProvider>
              <RootStack />
            </RouteToastProvider>
          </NavigationTheme>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** A component of its own, so that a route change does not render `RootLayout` again. */
function RouteToastProvider({ children }: PropsWithChildren): ReactElement {
  const hasTabBar = useSegments().includes('(tabs)');
  return <ToastProvider hasTabBar={hasTabBar}>{children}</ToastProvider>;
}

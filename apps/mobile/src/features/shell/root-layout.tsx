import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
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
            <ToastProvider>
              <RootStack />
            </ToastProvider>
          </NavigationTheme>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

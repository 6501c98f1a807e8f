import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { THEMES } from './theme/tokens.ts';
import { ColorSchemeOverride } from './theme/use-theme.ts';

/** Keeps a whole screen dark, the status bar included, whatever the system's color scheme. */
export function DarkScreen({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ColorSchemeOverride value="dark">
      {isFocused && <StatusBar style="light" />}
      <View style={styles.screen}>{children}</View>
    </ColorSchemeOverride>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: THEMES.dark.colors.background },
});

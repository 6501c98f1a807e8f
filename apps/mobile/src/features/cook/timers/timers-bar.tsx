import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { ColorSchemeOverride } from '../../../ui/theme/use-theme.ts';
import { useCookSession } from '../session/use-cook-session.ts';
import { TimerChips } from './timer-chips.tsx';

/** The active timers above the tab bar. Each tab mounts one, and only the focused tab's renders. */
export function TimersBar(): ReactElement | null {
  const session = useCookSession();
  const isFocused = useIsFocused();
  if (!session || !isFocused) return null;
  return (
    <ColorSchemeOverride value="dark">
      <TimerChips timers={session.timers} style={styles.bar} />
    </ColorSchemeOverride>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
});

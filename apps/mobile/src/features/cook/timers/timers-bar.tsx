import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { ColorSchemeOverride } from '../../../ui/theme/use-theme.ts';
import { useCookValue } from '../session/use-cook-session.ts';
import { TimerChips } from './timer-chips.tsx';

/** The active timers above the tab bar. Each tab mounts one, and only the focused tab's renders. */
export function TimersBar(): ReactElement | null {
  const timers = useCookValue(({ context }) => context.timers);
  const isFocused = useIsFocused();
  if (!timers || !isFocused) return null;
  return (
    <ColorSchemeOverride value="dark">
      <TimerChips timers={timers} style={styles.bar} />
    </ColorSchemeOverride>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
});

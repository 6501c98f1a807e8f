import { isTimerActive, type StepTimer } from '@weeknight/core/cooking/step-timer.ts';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TimerChip } from './timer-chip.tsx';

interface TimerChipsProps {
  timers: StepTimer[];
  style?: StyleProp<ViewStyle>;
}

/** Shows those of `timers` that are active. */
export function TimerChips({ timers, style }: TimerChipsProps): ReactElement | null {
  const activeTimers = timers.filter(isTimerActive);
  if (activeTimers.length === 0) return null;
  return (
    <View style={[styles.chips, style]}>
      {activeTimers.map((timer) => (
        <TimerChip key={timer.stepIndex} timer={timer} isNarrow={activeTimers.length > 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });

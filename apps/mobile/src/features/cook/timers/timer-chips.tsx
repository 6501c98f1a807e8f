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
  const expiredTimers = activeTimers.filter((timer) => timer.state.status === 'expired');
  const unexpiredTimers = activeTimers.filter((timer) => timer.state.status !== 'expired');
  return (
    <View style={[styles.chips, style]}>
      {[...expiredTimers, ...unexpiredTimers].map((timer) => (
        <TimerChip key={timer.stepIndex} timer={timer} isNarrow={unexpiredTimers.length > 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });

import type { StepTimer, TimerCommand } from '@weeknight/core/cooking/step-timer.ts';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { playSelectionHaptic } from '../../../ui/haptics.ts';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Pressable } from '../../../ui/pressable.tsx';
import { Text } from '../../../ui/text.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';
import { useCookStore } from '../session/use-cook-session.ts';
import { COMPACT_TIMER_HEIGHT, TimerButton } from './timer-button.tsx';

export const MIN_TIMER_PANEL_HEIGHT = COMPACT_TIMER_HEIGHT + SPACING.sm;
const SIDE_BUTTON_SIZE = 52;
const MIN_RING_DIAMETER = 160;
const MAX_RING_DIAMETER = 208;

/** Returns null if a ring does not fit in `layout`. */
function getRingDiameter({ width, height }: LayoutRectangle): number | null {
  const diameter = Math.min(
    MAX_RING_DIAMETER,
    height - SPACING.screen,
    width - 2 * (SIDE_BUTTON_SIZE + SPACING.sm),
  );
  return diameter >= MIN_RING_DIAMETER ? Math.floor(diameter) : null;
}

/** The current step's timer. It fills the height that the step's text leaves free. */
export function TimerPanel({ timer }: { timer: StepTimer }): ReactElement {
  const styles = useStyles();
  const store = useCookStore();
  const [ringDiameter, setRingDiameter] = useState<number | null>(null);

  function sendCommand(command: TimerCommand): void {
    playSelectionHaptic();
    store.sendEvent({ type: 'commandTimer', stepIndex: timer.stepIndex, command });
  }

  return (
    <View
      style={styles.panel}
      onLayout={(event) => setRingDiameter(getRingDiameter(event.nativeEvent.layout))}
    >
      <IconButton
        icon={RotateCcw}
        label="Reset timer"
        size={SIDE_BUTTON_SIZE}
        onPress={() => sendCommand('reset')}
      />
      <TimerButton timer={timer} ringDiameter={ringDiameter} onCommand={sendCommand} />
      <Pressable
        aria-label="Add 1 minute"
        onPress={() => sendCommand('extend')}
        style={styles.extendButton}
      >
        <Text variant="button" maxFontSizeMultiplier={1.4}>
          +1
        </Text>
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexGrow: 1,
    flexBasis: MIN_TIMER_PANEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginHorizontal: SPACING.screen,
  },
  extendButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIDE_BUTTON_SIZE,
    height: SIDE_BUTTON_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
}));

import { formatCountdown } from '@weeknight/core/cooking/format-countdown.ts';
import type { StepTimer, TimerCommand, TimerStatus } from '@weeknight/core/cooking/step-timer.ts';
import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useClockValue } from '../../../hooks/use-clock-value.ts';
import { Icon } from '../../../ui/icon.tsx';
import { Pressable } from '../../../ui/pressable.tsx';
import { Text } from '../../../ui/text.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';
import { ProgressBar, ProgressRing } from './timer-progress.tsx';
import { useRemainingSeconds } from './use-remaining-seconds.ts';

export const COMPACT_TIMER_HEIGHT = 72;
const COMPACT_FONT_SIZE = 36;
const MAX_CAPTION_SCALE = 1.15;

interface Presentation {
  command: TimerCommand;
  label: string;
  caption: string;
  icon?: LucideIcon;
}

const PRESENTATIONS: Record<TimerStatus, Presentation> = {
  unstarted: { command: 'start', label: 'Start timer', caption: 'Start', icon: Play },
  reset: { command: 'start', label: 'Start timer', caption: 'Start', icon: Play },
  scheduled: { command: 'start', label: 'Start timer now', caption: 'Timer starts in' },
  running: { command: 'pause', label: 'Pause timer', caption: 'Pause', icon: Pause },
  paused: { command: 'start', label: 'Resume timer', caption: 'Resume', icon: Play },
  expired: { command: 'dismiss', label: 'Dismiss timer', caption: 'Time’s up', icon: BellRing },
  dismissed: { command: 'reset', label: 'Set timer again', caption: 'Done', icon: Check },
};

function getCaption({ state }: StepTimer, currentTime: number): string {
  const { caption } = PRESENTATIONS[state.status];
  if (state.status !== 'scheduled') return caption;
  return `${caption} ${formatCountdown(Math.max(0, Math.ceil((state.startTime - currentTime) / SECOND_MS)))}`;
}

/** Fits the longest countdown that `timer` shows inside a ring of `diameter`. */
function getRingFontSize(timer: StepTimer, diameter: number): number {
  const characterCount = formatCountdown(Math.ceil(timer.durationMs / SECOND_MS)).length;
  return Math.round(diameter * Math.min(0.3, 1.3 / characterCount));
}

interface TimerButtonProps {
  timer: StepTimer;
  /** Null selects the compact bar. */
  ringDiameter: number | null;
  onCommand: (command: TimerCommand) => void;
}

/** The countdown, which is also the button for the timer's main command. */
export function TimerButton({ timer, ringDiameter, onCommand }: TimerButtonProps): ReactElement {
  const styles = useStyles();
  const remainingSeconds = useRemainingSeconds(timer);
  const caption = useClockValue((currentTime) => getCaption(timer, currentTime));
  const { status } = timer.state;
  const { command, label, icon } = PRESENTATIONS[status];
  const countdown = formatCountdown(remainingSeconds);
  const progress = {
    fraction: (remainingSeconds * SECOND_MS) / timer.durationMs,
    isRunning: status === 'running',
  };
  const fontSize = ringDiameter ? getRingFontSize(timer, ringDiameter) : COMPACT_FONT_SIZE;
  const isExpired = status === 'expired';
  const commandColor = command === 'start' ? 'accent' : 'textSecondary';
  const captionColor = isExpired ? 'onAccent' : commandColor;

  return (
    <Pressable
      aria-label={label}
      aria-valuetext={countdown}
      onPress={() => onCommand(command)}
      style={[
        styles.button,
        ringDiameter ? { width: ringDiameter, height: ringDiameter } : styles.compact,
        isExpired && styles.expired,
      ]}
    >
      {!isExpired &&
        (ringDiameter ? (
          <ProgressRing {...progress} diameter={ringDiameter} />
        ) : (
          <ProgressBar {...progress} />
        ))}
      <Text
        variant="bodyStrong"
        color={isExpired ? 'onAccent' : 'textPrimary'}
        hasTabularDigits
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.12) }}
      >
        {countdown}
      </Text>
      <View style={styles.caption}>
        {icon && <Icon icon={icon} size={15} color={captionColor} />}
        <Text
          variant={icon ? 'bodyStrong' : 'smallStrong'}
          color={captionColor}
          hasTabularDigits
          maxFontSizeMultiplier={MAX_CAPTION_SCALE}
        >
          {caption}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  compact: {
    flex: 1,
    height: COMPACT_TIMER_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  expired: { backgroundColor: colors.highlight },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));

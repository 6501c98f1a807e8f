import { formatCountdown } from '@weeknight/core/cooking/format-countdown.ts';
import type { StepTimer, TimerStatus } from '@weeknight/core/cooking/step-timer.ts';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Pressable } from '../../../ui/pressable.tsx';
import { Text } from '../../../ui/text.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';
import { MAX_CONTROL_FONT_SCALE } from '../../../ui/theme/typography.ts';
import { useCookStore } from '../session/use-cook-session.ts';
import { useRemainingSeconds } from './use-remaining-seconds.ts';

const STATUS_ICONS: Partial<Record<TimerStatus, LucideIcon>> = {
  scheduled: Hourglass,
  paused: Pause,
  expired: BellRing,
};

interface TimerChipProps {
  timer: StepTimer;
  /** Stacks the name on the countdown, so that three chips share a row. An expired timer keeps a full row. */
  isNarrow: boolean;
}

/** A timer outside its own step. It opens the timer's sheet. */
export function TimerChip({ timer, isNarrow }: TimerChipProps): ReactElement {
  const styles = useStyles();
  const store = useCookStore();
  const remainingSeconds = useRemainingSeconds(timer);
  const { name, stepIndex, state } = timer;
  const isExpired = state.status === 'expired';
  const isStacked = isNarrow && !isExpired;
  const value = isExpired ? 'Time’s up' : formatCountdown(remainingSeconds);
  const color = isExpired ? 'onAccent' : 'highlight';

  return (
    <View style={[styles.chip, isExpired && styles.expired]}>
      <Pressable
        aria-label={`${name} timer, ${value}${state.status === 'paused' ? ', paused' : ''}`}
        onPress={() => router.navigate({ pathname: '/cook-timer', params: { stepIndex } })}
        style={[styles.content, isStacked && styles.stacked]}
      >
        <View style={styles.label}>
          <Icon
            icon={STATUS_ICONS[state.status] ?? Timer}
            size={isStacked ? 13 : 18}
            color={color}
          />
          <Text
            variant={isStacked ? 'smallStrong' : 'bodyStrong'}
            color={isExpired ? 'onAccent' : 'textPrimary'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.name}
          >
            {name}
          </Text>
        </View>
        <Text
          variant="button"
          color={color}
          hasTabularDigits
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={!isExpired && styles.countdown}
        >
          {value}
        </Text>
      </Pressable>
      {isExpired && (
        <IconButton
          icon={X}
          label={`Dismiss ${name} timer`}
          tone="plain"
          color="onAccent"
          onPress={() => store.sendEvent({ type: 'commandTimer', stepIndex, command: 'dismiss' })}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexGrow: 1,
    flexBasis: '30%',
    flexDirection: 'row',
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  expired: { flexBasis: '100%', backgroundColor: colors.highlight },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 52,
    paddingHorizontal: 14,
  },
  stacked: { flexDirection: 'column', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xs },
  label: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
  },
  name: { flexShrink: 1 },
  countdown: { fontSize: 24, lineHeight: 28 },
  dismiss: { marginLeft: -SPACING.md },
}));

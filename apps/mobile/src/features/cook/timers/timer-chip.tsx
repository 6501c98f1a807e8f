import { formatCountdown } from '@weeknight/core/cooking/format-countdown.ts';
import type { StepTimer, TimerStatus } from '@weeknight/core/cooking/step-timer.ts';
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
import { useOpenStep } from '../session/use-open-step.ts';
import { useRemainingSeconds } from './use-remaining-seconds.ts';

const STATUS_ICONS: Partial<Record<TimerStatus, LucideIcon>> = {
  scheduled: Hourglass,
  paused: Pause,
  expired: BellRing,
};

/** A timer outside its own step. It opens that step. */
export function TimerChip({ timer }: { timer: StepTimer }): ReactElement {
  const styles = useStyles();
  const store = useCookStore();
  const openStep = useOpenStep();
  const remainingSeconds = useRemainingSeconds(timer);
  const { name, stepIndex, state } = timer;
  const isExpired = state.status === 'expired';
  const value = isExpired ? 'Time’s up' : formatCountdown(remainingSeconds);
  const color = isExpired ? 'onAccent' : 'highlight';

  return (
    <View style={[styles.chip, isExpired && styles.expired]}>
      <Pressable
        aria-label={`${name} timer, ${value}${state.status === 'paused' ? ', paused' : ''}`}
        onPress={() => openStep(stepIndex)}
        style={[styles.content, isExpired && styles.expiredContent]}
      >
        <Icon icon={STATUS_ICONS[state.status] ?? Timer} size={18} color={color} />
        <Text
          variant="bodyStrong"
          color={isExpired ? 'onAccent' : 'textPrimary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </Text>
        <Text
          variant="button"
          color={color}
          hasTabularDigits
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.value}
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
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  expired: { flexBasis: '100%', backgroundColor: colors.highlight },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
  },
  expiredContent: { paddingRight: 0 },
  name: { flexGrow: 1, flexShrink: 1 },
  value: { fontSize: 20, lineHeight: 26 },
}));

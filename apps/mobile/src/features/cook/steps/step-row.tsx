import { formatCountdown } from '@weeknight/core/cooking/format-countdown.ts';
import { isTimerActive, type StepTimer } from '@weeknight/core/cooking/step-timer.ts';
import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../ui/badge.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Pressable } from '../../../ui/pressable.tsx';
import { Text } from '../../../ui/text.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';
import { MAX_CONTROL_FONT_SCALE } from '../../../ui/theme/typography.ts';
import { useRemainingSeconds } from '../timers/use-remaining-seconds.ts';

interface StepRowProps {
  stepIndex: number;
  currentStepIndex: number;
  text: string;
  timer: StepTimer | undefined;
  onPress: () => void;
}

function TimerBadge({ timer }: { timer: StepTimer }): ReactElement {
  const remainingSeconds = useRemainingSeconds(timer);
  const label = `${timer.name} · ${remainingSeconds === 0 ? 'done' : formatCountdown(remainingSeconds)}`;
  return <Badge icon={Timer} label={label} tone={isTimerActive(timer) ? 'highlight' : 'neutral'} />;
}

export function StepRow({
  stepIndex,
  currentStepIndex,
  text,
  timer,
  onPress,
}: StepRowProps): ReactElement {
  const styles = useStyles();
  const isCurrent = stepIndex === currentStepIndex;
  const isPast = stepIndex < currentStepIndex;
  return (
    <Pressable
      aria-label={`Step ${stepIndex + 1}. ${text}`}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <View style={[styles.marker, isCurrent && styles.currentMarker]}>
        {isPast ? (
          <Icon icon={Check} size={16} color="success" strokeWidth={3} />
        ) : (
          <Text
            variant="smallStrong"
            color={isCurrent ? 'onAccent' : 'textPrimary'}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {stepIndex + 1}
          </Text>
        )}
      </View>
      <View style={styles.content}>
        <Text color={isPast ? 'textSecondary' : 'textPrimary'}>{text}</Text>
        {timer && <TimerBadge timer={timer} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    marginHorizontal: -10,
    padding: 10,
    borderRadius: RADII.field,
  },
  currentRow: { backgroundColor: colors.surface },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  currentMarker: { backgroundColor: colors.accent },
  content: { flex: 1, alignItems: 'flex-start', gap: 6, paddingTop: SPACING.xs },
}));

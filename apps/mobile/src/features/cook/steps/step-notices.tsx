import { findTimer, type CookSession } from '@weeknight/core/cooking/cook-session.ts';
import { findBlockingTimer } from '@weeknight/core/cooking/find-blocking-timer.ts';
import { findSkippedTimer } from '@weeknight/core/cooking/hands-free-timers.ts';
import { isTimerPending } from '@weeknight/core/cooking/step-timer.ts';
import { describeCleanup } from '@weeknight/core/recipes/format-step.ts';
import Droplets from 'lucide-react-native/icons/droplets';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../ui/banner.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Text } from '../../../ui/text.tsx';
import { createThemedStyles } from '../../../ui/theme/create-themed-styles.ts';
import { RADII, SPACING } from '../../../ui/theme/tokens.ts';

const MAX_NOTICE_FONT_SCALE = 1.1;

/** Says why the page at `pageIndex` cannot be done yet: a skipped timer or an unfinished one. */
export function WaitNotice({
  session,
  pageIndex,
}: {
  session: CookSession;
  pageIndex: number;
}): ReactElement | null {
  const styles = useStyles();
  const skippedTimer = findSkippedTimer(session, pageIndex);
  const timer = skippedTimer ?? findBlockingTimer(session, pageIndex);
  if (!timer) return null;
  const message = skippedTimer
    ? `Reading ahead. The ${timer.name} timer in step ${timer.stepIndex + 1} hasn’t started.`
    : `Wait for the ${timer.name} timer first.`;
  return (
    <View style={styles.wait}>
      <Icon icon={skippedTimer ? Eye : Hourglass} size={20} color="highlight" />
      <Text
        variant="button"
        color="highlight"
        maxFontSizeMultiplier={MAX_NOTICE_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

/** Says what to wash in the wait before the current step while that lasts, or in the one after it. */
export function CleanupNotice({
  session,
  isPinned = false,
}: {
  session: CookSession;
  isPinned?: boolean;
}): ReactElement | null {
  const styles = useStyles();
  const isWaiting = findBlockingTimer(session, session.stepIndex) !== undefined;
  const waitStepIndex = isWaiting ? session.stepIndex - 1 : session.stepIndex;
  const cleanup = session.strategy.cleanups.find(({ stepIndex }) => stepIndex === waitStepIndex);
  const isWaitOver =
    !session.timers.some(isTimerPending) &&
    findTimer(session, session.stepIndex)?.state.status !== 'unstarted';
  if (!cleanup || isWaitOver) return null;
  return (
    <Banner
      isPinned={isPinned}
      tone="success"
      icon={Droplets}
      message={describeCleanup(cleanup)}
      style={isPinned && styles.cleanup}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  wait: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADII.control,
    borderColor: colors.highlight,
    backgroundColor: colors.highlightSubtle,
  },
  message: { flex: 1 },
  cleanup: { marginHorizontal: SPACING.screen, marginTop: SPACING.xs },
}));

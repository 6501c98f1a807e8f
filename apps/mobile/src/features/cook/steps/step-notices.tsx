import type { CookSession } from '@weeknight/core/cooking/cook-session.ts';
import { findBlockingTimer } from '@weeknight/core/cooking/find-blocking-timer.ts';
import { findSkippedTimer } from '@weeknight/core/cooking/hands-free-timers.ts';
import { describeCleanup } from '@weeknight/core/recipes/format-step.ts';
import Droplets from 'lucide-react-native/icons/droplets';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../ui/banner.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';

/** Says why the page at `pageIndex` cannot be done yet: a skipped timer or an unfinished one. */
export function WaitNotice({
  session,
  pageIndex,
}: {
  session: CookSession;
  pageIndex: number;
}): ReactElement | null {
  const skippedTimer = findSkippedTimer(session, pageIndex);
  const timer = skippedTimer ?? findBlockingTimer(session, pageIndex);
  if (!timer) return null;
  const message = skippedTimer
    ? `Reading ahead. The ${timer.name} timer in step ${timer.stepIndex + 1} hasn’t started.`
    : `Wait for the ${timer.name} timer first.`;
  return (
    <Banner isPinned icon={skippedTimer ? Eye : Hourglass} message={message} style={styles.wait} />
  );
}

/** Says what to wash in the wait before the current step while that lasts, or in the one after it. */
export function CleanupNotice({ session }: { session: CookSession }): ReactElement | null {
  const isWaiting = findBlockingTimer(session, session.stepIndex) !== undefined;
  const waitStepIndex = isWaiting ? session.stepIndex - 1 : session.stepIndex;
  const cleanup = session.strategy.cleanups.find(({ stepIndex }) => stepIndex === waitStepIndex);
  if (!cleanup) return null;
  return (
    <Banner
      isPinned
      tone="success"
      icon={Droplets}
      message={describeCleanup(cleanup)}
      style={styles.cleanup}
    />
  );
}

const styles = StyleSheet.create({
  wait: { alignSelf: 'stretch' },
  cleanup: { marginHorizontal: SPACING.screen, marginTop: SPACING.xs },
});

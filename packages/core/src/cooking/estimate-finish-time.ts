import { buildTimeline } from '../recipes/timeline.ts';
import { SECOND_MS } from '../time/durations.ts';
import { findTimer, getSteps, type CookSession } from './cook-session.ts';
import { findSkippedTimer } from './hands-free-timers.ts';
import { getPendingEndTime, getRemainingMs, isTimerActive } from './step-timer.ts';

/** The stated total over the timeline's: a rounding for the library, the source's time for an import. */
function getStatedTimeFactor({ strategy }: CookSession): number {
  const { totalSeconds } = buildTimeline(strategy.steps);
  return strategy.totalMinutes === null ? 1 : (strategy.totalMinutes * 60) / totalSeconds;
}

/** Returns when the last step ends if the remaining work starts at `time`. */
export function estimateFinishTime(session: CookSession, time: number): number {
  // A hands-free cook who reads ahead is still at the step of the skipped timer.
  const workIndex = findSkippedTimer(session, session.stepIndex)?.stepIndex ?? session.stepIndex;
  const remainingSteps = getSteps(session).flatMap((step, stepIndex) => {
    const timer = findTimer(session, stepIndex);
    const isPastStep = stepIndex < workIndex;
    if (!timer) return isPastStep ? [] : step;
    const timerSeconds = getRemainingMs(timer, time) / SECOND_MS;
    if (timerSeconds === 0) return [];
    if (!isTimerActive(timer)) return isPastStep ? [] : { ...step, timerSeconds };
    const delayMs = timer.state.status === 'scheduled' ? timer.state.startTime - time : 0;
    return { ...step, activeSeconds: delayMs / SECOND_MS, timerSeconds, dependsOn: [] };
  });
  const endTime = time + buildTimeline(remainingSteps).totalSeconds * SECOND_MS;
  // A running timer is exact, so only the work after the last one is corrected.
  const timersEndTime = Math.max(
    time,
    ...session.timers.map((timer) => getPendingEndTime(timer) ?? 0),
  );
  return timersEndTime + Math.round((endTime - timersEndTime) * getStatedTimeFactor(session));
}

import { buildTimeline } from '../recipes/timeline.ts';
import { SECOND_MS } from '../time/durations.ts';
import { findTimer, getSteps, type CookSession } from './cook-session.ts';
import { getRemainingMs, isTimerActive } from './step-timer.ts';

/** Returns when the last step ends if the remaining work starts at `time`. */
export function estimateFinishTime(session: CookSession, time: number): number {
  const remainingSteps = getSteps(session).flatMap((step, stepIndex) => {
    const timer = findTimer(session, stepIndex);
    const isPastStep = stepIndex < session.stepIndex;
    if (!timer) return isPastStep ? [] : step;
    const timerSeconds = getRemainingMs(timer, time) / SECOND_MS;
    if (timerSeconds === 0) return [];
    if (!isTimerActive(timer)) return isPastStep ? [] : { ...step, timerSeconds };
    const delayMs = timer.state.status === 'scheduled' ? timer.state.startTime - time : 0;
    return { ...step, activeSeconds: delayMs / SECOND_MS, timerSeconds, dependsOn: [] };
  });
  return time + buildTimeline(remainingSteps).totalSeconds * SECOND_MS;
}

import { isPrerequisite } from '../recipes/timeline.ts';
import { findTimer, getSteps, type CookSession } from './cook-session.ts';
import {
  getPendingEndTime,
  isTimerPending,
  type StepTimer,
  wasTimerStarted,
} from './step-timer.ts';

function hasStartedTimer(session: CookSession, stepIndex: number): boolean {
  const timer = findTimer(session, stepIndex);
  return timer !== undefined && wasTimerStarted(timer);
}

/**
 * Returns the unfinished timer that the step at `stepIndex` waits for: one that it, or a step before
 * it, depends on or shares equipment with. Of several, it returns the last to end.
 */
export function findBlockingTimer(session: CookSession, stepIndex: number): StepTimer | undefined {
  const steps = getSteps(session).slice(0, stepIndex + 1);
  if (stepIndex >= steps.length || hasStartedTimer(session, stepIndex)) return undefined;
  const isAwaited = (timer: StepTimer): boolean => {
    const [timerStep, ...laterSteps] = steps.slice(timer.stepIndex);
    return laterSteps.some(
      (step) =>
        timerStep && isPrerequisite(timerStep, step) && !hasStartedTimer(session, step.order - 1),
    );
  };
  return session.timers
    .filter(
      (timer) => (isTimerPending(timer) || timer.state.status === 'paused') && isAwaited(timer),
    )
    .sort((first, second) => (getPendingEndTime(first) ?? 0) - (getPendingEndTime(second) ?? 0))
    .at(-1);
}

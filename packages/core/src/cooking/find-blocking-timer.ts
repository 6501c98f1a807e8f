import { isPrerequisite } from '../recipes/timeline.ts';
import { findTimer, getSteps, type CookSession } from './cook-session.ts';
import {
  getPendingEndTime,
  isTimerActive,
  isTimerPending,
  type StepTimer,
  wasTimerStarted,
} from './step-timer.ts';

function hasStartedTimer(session: CookSession, stepIndex: number): boolean {
  const timer = findTimer(session, stepIndex);
  return timer !== undefined && wasTimerStarted(timer);
}

/** Lists the timers that the step at `stepIndex`, or one before it, depends on or shares equipment with. */
function listAwaitedTimers(session: CookSession, stepIndex: number): StepTimer[] {
  const steps = getSteps(session).slice(0, stepIndex + 1);
  if (stepIndex >= steps.length || hasStartedTimer(session, stepIndex)) return [];
  return session.timers.filter((timer) => {
    const [timerStep, ...laterSteps] = steps.slice(timer.stepIndex);
    return laterSteps.some(
      (step) =>
        timerStep && isPrerequisite(timerStep, step) && !hasStartedTimer(session, step.order - 1),
    );
  });
}

/** Returns the unfinished timer that the step at `stepIndex` waits for. Of several, the last to end. */
export function findBlockingTimer(session: CookSession, stepIndex: number): StepTimer | undefined {
  return listAwaitedTimers(session, stepIndex)
    .filter((timer) => isTimerPending(timer) || timer.state.status === 'paused')
    .sort((first, second) => (getPendingEndTime(first) ?? 0) - (getPendingEndTime(second) ?? 0))
    .at(-1);
}

/** Whether a timer that the step at `stepIndex` waits for is unfinished, or expired and not dismissed. */
export function isStepWaiting(session: CookSession, stepIndex: number): boolean {
  return listAwaitedTimers(session, stepIndex).some(isTimerActive);
}

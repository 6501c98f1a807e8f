import { getSteps, type CookSession } from './cook-session.ts';
import { getPendingEndTime, isTimerPending, type StepTimer } from './step-timer.ts';

/**
 * Returns the pending timer that the step after the current one must wait for: that of a step which
 * it depends on or shares equipment with. Of several, it returns the last to end.
 */
export function findBlockingTimer(session: CookSession): StepTimer | undefined {
  const steps = getSteps(session);
  const nextStep = steps[session.stepIndex + 1];
  if (!nextStep) return undefined;
  const isPrerequisite = steps.map(
    ({ order, equipment }) =>
      order < nextStep.order &&
      (nextStep.dependsOn.includes(order) ||
        equipment.some((name) => nextStep.equipment.includes(name))),
  );
  return session.timers
    .filter((timer) => isPrerequisite[timer.stepIndex] && isTimerPending(timer))
    .sort((first, second) => (getPendingEndTime(first) ?? 0) - (getPendingEndTime(second) ?? 0))
    .at(-1);
}

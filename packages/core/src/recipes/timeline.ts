import { countEquipmentByKind, type EquipmentName } from './equipment.ts';
import type { Step, Strategy } from './recipe.ts';

export interface TimelineEntry {
  step: Step;
  startSeconds: number;
  /** When the cook's hands are free and the step's timer starts. */
  activeEndSeconds: number;
  /** When the timer ends and the step's equipment is free. */
  endSeconds: number;
}

export interface Timeline {
  /** One entry per step, in the order of the steps. */
  entries: TimelineEntry[];
  totalSeconds: number;
}

/**
 * Schedules `steps` in order for one cook. A step starts when the cook and its equipment are free
 * and its `dependsOn` steps have finished.
 */
export function buildTimeline(steps: Step[]): Timeline {
  const entries: TimelineEntry[] = [];
  const endSecondsByOrder = new Map<number, number>();
  const endSecondsByEquipment = new Map<EquipmentName, number>();
  for (const step of steps) {
    const startSeconds = Math.max(
      entries.at(-1)?.activeEndSeconds ?? 0,
      ...step.equipment.map((name) => endSecondsByEquipment.get(name) ?? 0),
      ...step.dependsOn.map((order) => endSecondsByOrder.get(order) ?? 0),
    );
    const activeEndSeconds = startSeconds + step.activeSeconds;
    const endSeconds = activeEndSeconds + (step.timerSeconds ?? 0);
    entries.push({ step, startSeconds, activeEndSeconds, endSeconds });
    endSecondsByOrder.set(step.order, endSeconds);
    for (const name of step.equipment) endSecondsByEquipment.set(name, endSeconds);
  }
  return { entries, totalSeconds: Math.max(0, ...entries.map((entry) => entry.endSeconds)) };
}

/** Derives the total time, rounded up to a minute, and the equipment counts from `steps`. */
export function buildStrategy(steps: Step[]): Strategy & { totalMinutes: number } {
  return {
    steps,
    totalMinutes: Math.ceil(buildTimeline(steps).totalSeconds / 60),
    equipment: countEquipmentByKind(steps.flatMap((step) => step.equipment)),
  };
}

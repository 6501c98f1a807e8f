import { countEquipmentByKind, getEquipment } from './equipment.ts';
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

/** Returns the title of the chart row that shows `step`. */
export function getRowTitle({ equipment: [name] }: Step): string {
  return name ? getEquipment(name).shortLabel : 'Counter';
}

/** Whether `step` cannot start until `earlierStep` has finished, its timer included. */
export function isPrerequisite(earlierStep: Step, step: Step): boolean {
  return (
    step.dependsOn.includes(earlierStep.order) ||
    step.equipment.some((name) => earlierStep.equipment.includes(name))
  );
}

/** Schedules `step` after `entries`, for when the cook is free and its prerequisites have ended. */
export function scheduleStep(step: Step, entries: TimelineEntry[]): TimelineEntry {
  let startSeconds = entries.at(-1)?.activeEndSeconds ?? 0;
  for (const entry of entries) {
    if (entry.endSeconds > startSeconds && isPrerequisite(entry.step, step))
      startSeconds = entry.endSeconds;
  }
  const activeEndSeconds = startSeconds + step.activeSeconds;
  const endSeconds = activeEndSeconds + (step.timerSeconds ?? 0);
  return { step, startSeconds, activeEndSeconds, endSeconds };
}

/** Schedules `steps` in order for one cook. */
export function buildTimeline(steps: Step[]): Timeline {
  const entries: TimelineEntry[] = [];
  for (const step of steps) entries.push(scheduleStep(step, entries));
  return { entries, totalSeconds: Math.max(0, ...entries.map((entry) => entry.endSeconds)) };
}

/** Returns the duration of the timeline of `steps`, rounded up to a minute. */
export function getTimelineMinutes(steps: Step[]): number {
  return Math.ceil(buildTimeline(steps).totalSeconds / 60);
}

/** Derives the total time and the equipment counts from `steps`. */
export function buildStrategy(steps: Step[]): Strategy & { totalMinutes: number } {
  return {
    steps,
    totalMinutes: getTimelineMinutes(steps),
    equipment: countEquipmentByKind(steps.flatMap((step) => step.equipment)),
  };
}

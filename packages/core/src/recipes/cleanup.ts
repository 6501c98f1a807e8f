import { buildWordPattern } from '../text/word-lists.ts';
import type { EquipmentRelease } from './equipment-release.ts';
import type { EquipmentName } from './equipment.ts';
import type { ScaledStep } from './scale-steps.ts';
import { buildTimeline, type Timeline, type TimelineEntry } from './timeline.ts';

/** Washing that fits in the wait after a step's hands-on time. */
export interface Cleanup {
  stepIndex: number;
  equipment: EquipmentName[];
  /** Names of the foods that still lie on a board among `equipment`. */
  remainingFoods: string[];
  startSeconds: number;
  endSeconds: number;
}

const WASH_SECONDS_PER_ITEM = 45;
/** The part of a wait that is kept for drying hands and returning to the stove. */
const MARGIN_SECONDS = 15;
/** A timer during which the cook cannot leave for the sink. */
const ATTENTION_PATTERN = buildWordPattern(`
  watch watching stay-beside in-sight constantly continuously (?:stirring|turning-it)-often`);

function needsAttention(entries: TimelineEntry[], seconds: number): boolean {
  return entries.some(
    ({ step, endSeconds }) => endSeconds > seconds && ATTENTION_PATTERN.test(step.text),
  );
}

/** Assigns each item to the first long enough wait after its release. */
export function planCleanups(steps: ScaledStep[], releases: EquipmentRelease[]): Cleanup[] {
  const { entries, totalSeconds } = buildTimeline(steps);
  const washedNames = new Set<EquipmentName>();
  return entries.flatMap(({ activeEndSeconds: startSeconds }, stepIndex) => {
    const waitSeconds = (entries[stepIndex + 1]?.startSeconds ?? totalSeconds) - startSeconds;
    const maxItemCount = Math.floor((waitSeconds - MARGIN_SECONDS) / WASH_SECONDS_PER_ITEM);
    if (maxItemCount < 1 || needsAttention(entries.slice(0, stepIndex + 1), startSeconds))
      return [];
    const nextOrder = Math.min(...steps.slice(stepIndex + 1).map(({ sourceOrder }) => sourceOrder));
    const isNextStepTimed = Boolean(steps[stepIndex + 1]?.timerSeconds);
    const isOccupied = (name: EquipmentName): boolean =>
      entries.some(
        ({ step, endSeconds }) => endSeconds > startSeconds && step.equipment.includes(name),
      );
    const dueReleases = releases
      .filter(({ name, order }) => order < nextOrder && !washedNames.has(name) && !isOccupied(name))
      // Food that the next step takes is not moved for the sake of a wait that follows anyway.
      .filter(
        ({ garnishes }) => !isNextStepTimed || garnishes.every(({ order }) => order !== nextOrder),
      )
      .slice(0, maxItemCount);
    if (dueReleases.length === 0) return [];
    for (const { name } of dueReleases) washedNames.add(name);
    return {
      stepIndex,
      equipment: dueReleases.map(({ name }) => name),
      remainingFoods: dueReleases
        .flatMap(({ garnishes }) => garnishes)
        .flatMap(({ name, order }) => (order >= nextOrder ? [name] : [])),
      startSeconds,
      endSeconds: startSeconds + dueReleases.length * WASH_SECONDS_PER_ITEM,
    };
  });
}

/** Returns `timeline` with a step at the sink for each of `cleanups`, for the chart. */
export function addCleanupEntries(timeline: Timeline, cleanups: Cleanup[]): Timeline {
  const cleanupEntries = cleanups.map(({ startSeconds, endSeconds }, index): TimelineEntry => ({
    step: {
      order: timeline.entries.length + index + 1,
      label: 'Wash up',
      text: '',
      activeSeconds: endSeconds - startSeconds,
      timerSeconds: null,
      equipment: ['sink'],
      ingredients: [],
      dependsOn: [],
    },
    startSeconds,
    activeEndSeconds: endSeconds,
    endSeconds,
  }));
  return { ...timeline, entries: [...timeline.entries, ...cleanupEntries] };
}

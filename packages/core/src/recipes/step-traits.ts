import { getEquipment, isOvenPan } from './equipment.ts';
import type { Step } from './recipe.ts';
import { buildWordPattern } from '../text/word-lists.ts';

/** How a step responds to a change of servings. */
export interface StepTraits {
  /** The part of `activeSeconds` that is proportional to the servings. */
  prepSeconds: number;
  /** Whether the timer heats a quantity that grows with the servings. */
  isTimerProportional: boolean;
  /** Whether the food cooks in a single layer, so that the pan's area limits it. */
  needsSingleLayer: boolean;
  /** The count in "sear in two batches", or 1. */
  statedBatchCount: number;
}

/** The proportional share of `activeSeconds`, by the kind of step. The rest is setup and cooking. */
const PREP_SHARES = { boardWork: 0.8, otherPiecework: 0.5, handling: 0.25 };
const BATCH_COUNTS: Record<string, number> = { two: 2, three: 3, four: 4 };

export const STATED_BATCHES_PATTERN = /\b(?<=in )(two|three|four|[2-4]) batches\b/i;

/** Work that is repeated for each piece of food. */
const PIECEWORK_PATTERN = buildWordPattern(`
  chop crack cube cut devein dice dip dredge grate halve mince peel pick pound prick pull quarter
  roll sandwich scrub shape shave shingle shred slice sliver smash snap snip stem string strip stuff
  tear thread trim weave per-person fill-each fold-each spread-each fill-the-tortillas`);
/** Phrases in which a piecework verb is a noun or means something else. */
const NON_PIECEWORK_PATTERN = buildWordPattern(
  `a-quarter a-thread a-cube cut-side cut-faces each-chop each-slice orange-peel pick-out pull-out
  snap-peas strip-steak the-peel`,
  'gi',
);
const ONE_BY_ONE_PATTERN = buildWordPattern(`
  one-at-a-time two-at-a-time a-few-at-a-time in-batches in-half-full-batches repeat-for-each`);
const COOKING_PATTERN = buildWordPattern('until (?:on|over)-(?:low|medium|high)');
const SINGLE_LAYER_PATTERN = buildWordPattern(`
  sear broil (?<=^|[.,]-|and-)grill deep-fry pan-fry stir-fry single-layer one-layer skin-down skin-side-down
  (?:per|each|(?<!to-)one|both|all|two)-sides? (?:gold|golden|brown|browned|crusty)-underneath`);
const HEATING_PATTERN = buildWordPattern('sear broil grill fry brown cook saute toast until');
/** The step ends when its liquid boils: no cooking time follows. */
const BRING_TO_BOIL_PATTERN =
  /\bto (?:a |the )?(?:\w+ )?(?:boil|simmer)\b(?!.*\b(?:cook|simmer|boil|until|for|min))/i;
/** A pot that is filled to a level holds the same water at any servings. */
const UNMEASURED_WATER_PATTERN =
  /(?:pot|pan|depth|inch|inches) of [a-z, -]{0,20}water|\bwith (?:\w+ )?water/i;

function getPrepShare({ text, equipment, timerSeconds }: Step): number {
  if (ONE_BY_ONE_PATTERN.test(text) || equipment[0] === 'toaster') return PREP_SHARES.boardWork;
  const kinds = equipment.map((name) => getEquipment(name).kind);
  const isCooking = kinds[0] === 'pan' && timerSeconds === null && COOKING_PATTERN.test(text);
  if (!PIECEWORK_PATTERN.test(text.replace(NON_PIECEWORK_PATTERN, '')))
    return isCooking || kinds[0] === 'appliance' ? 0 : PREP_SHARES.handling;
  if (isCooking) return PREP_SHARES.handling;
  return kinds.includes('board') ? PREP_SHARES.boardWork : PREP_SHARES.otherPiecework;
}

function isTimerProportional({ text, equipment }: Step): boolean {
  // A timer must agree with a duration that the text states.
  if (/\d ?(?:sec|min)/i.test(text)) return false;
  if (equipment.includes('microwave') || equipment.includes('toaster')) return true;
  if (equipment.includes('kettle')) return equipment.length === 1 && /\d/.test(text);
  return BRING_TO_BOIL_PATTERN.test(text) && !UNMEASURED_WATER_PATTERN.test(text);
}

function needsSingleLayer({ text, equipment: [mainEquipment] }: Step): boolean {
  if (!mainEquipment || getEquipment(mainEquipment).kind !== 'pan') return false;
  // An oven takes several pans at once, but a broiler only one.
  if (isOvenPan(mainEquipment)) return /\bbroil\b/i.test(text);
  return SINGLE_LAYER_PATTERN.test(text) && HEATING_PATTERN.test(text);
}

function readBatchCount({ text, equipment }: Step): number {
  // In a bowl, "in two batches" is a way of mixing.
  if (!equipment.some((name) => getEquipment(name).kind === 'pan')) return 1;
  const count = STATED_BATCHES_PATTERN.exec(text)?.[1]?.toLowerCase();
  return count ? (BATCH_COUNTS[count] ?? Number(count)) : 1;
}

const traitsByStep = new WeakMap<Step, StepTraits>();

/** Derives the traits from the text and equipment of `step`, so that imports have them too. */
export function getStepTraits(step: Step): StepTraits {
  const traits = traitsByStep.get(step) ?? {
    prepSeconds: step.prepSeconds ?? step.activeSeconds * getPrepShare(step),
    isTimerProportional: isTimerProportional(step),
    needsSingleLayer: needsSingleLayer(step),
    statedBatchCount: readBatchCount(step),
  };
  traitsByStep.set(step, traits);
  return traits;
}

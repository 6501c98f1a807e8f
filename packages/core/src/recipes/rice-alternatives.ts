import { formatIngredient } from '../ingredients/format-ingredient.ts';
import { getFoodMeasure } from '../ingredients/get-food-measure.ts';
import type { Ingredient } from '../ingredients/ingredient.ts';
import type { UnitSystem } from '../quantities/amount.ts';
import { formatAmount } from '../quantities/format-amount.ts';
import { getScaleFactor } from '../quantities/scale.ts';
import { buildWordPattern } from '../text/word-lists.ts';
import type { Recipe, Step, StrategyName } from './recipe.ts';
import { scaleSteps } from './scale-steps.ts';
import { buildTimeline } from './timeline.ts';

export interface RiceRequest {
  recipe: Recipe;
  strategyName: StrategyName;
  servings: number;
}

const COOKED_CUPS_PER_RAW_CUP = 3;
const WATER_CUPS_PER_RAW_CUP = 1.25;
/** The water that a covered saucepan loses, whatever the amount of rice. */
const BOIL_OFF_CUPS = 1 / 3;
const RICE_MINUTES = { boil: 5, simmer: 15, rest: 5, cool: 15 };
const LEAD_INTERVAL_MINUTES = 5;

const POUCH_PATTERN = buildWordPattern('pouch pouches');
const RICE_PATTERN = buildWordPattern('rice(?!-(?:vinegar|wine))');
const FRYING_PATTERN = buildWordPattern('fry toss unheated');

function isPouchRice({ key, unit, note }: Ingredient): boolean {
  return key === 'cooked rice' && unit === 'cup' && POUCH_PATTERN.test(note ?? '');
}

function usesMicrowave({ equipment }: Step): boolean {
  return equipment.includes('microwave');
}

/** Returns when `steps` first cook or serve the rice, and whether they fry it cold. */
function getRiceUsage(steps: Step[]): { startMinutes: number; isFried: boolean } {
  const { entries, totalSeconds } = buildTimeline(steps);
  const riceEntries = entries.filter(({ step }) => RICE_PATTERN.test(step.text));
  const entry = riceEntries.find(({ step }) => !usesMicrowave(step));
  return {
    startMinutes: (entry?.startSeconds ?? totalSeconds) / 60,
    isFried: entry === riceEntries[0] && FRYING_PATTERN.test(entry?.step.text ?? ''),
  };
}

function describeStart(leadMinutes: number): string {
  if (leadMinutes <= 0) return 'just before step 1';
  const minutes = Math.ceil(leadMinutes / LEAD_INTERVAL_MINUTES) * LEAD_INTERVAL_MINUTES;
  return `${minutes} minutes before step 1`;
}

/** Says how to replace the recipe's rice pouches with leftover or raw rice. Null if it has none. */
export function describeRiceAlternatives(
  { recipe, strategyName, servings }: RiceRequest,
  unitSystem: UnitSystem,
): string | null {
  const rice = recipe.ingredients.find(isPouchRice);
  if (!rice?.quantity) return null;
  const scaleFactor = getScaleFactor(recipe.servings, servings);
  const rawCups = (rice.quantity * scaleFactor) / COOKED_CUPS_PER_RAW_CUP;
  const waterCups = rawCups * WATER_CUPS_PER_RAW_CUP + BOIL_OFF_CUPS;
  const formatCups = (quantity: number, name: string): string =>
    `${formatAmount({ quantity, unit: 'cup' }, unitSystem, getFoodMeasure(name))} ${name}`;

  const steps = scaleSteps(recipe.strategies[strategyName].steps, recipe.servings, servings);
  const { startMinutes, isFried } = getRiceUsage(steps);
  const { boil, simmer, rest, cool } = RICE_MINUTES;
  const startText = describeStart(boil + simmer + (isFried ? cool : rest) - startMinutes);
  const { amountText } = formatIngredient(rice, { scaleFactor, unitSystem });
  return [
    `Use ${amountText} leftover rice, ${isFried ? 'cold from the fridge' : 'heated until steaming'}.`,
    `Or start ${formatCups(rawCups, 'white rice')} ${startText}:`,
    `bring it to a boil in ${formatCups(waterCups, 'water')}, cover, cook on low for ${simmer} minutes`,
    isFried ? `and spread it out to cool for ${cool}.` : `and let it rest for ${rest}.`,
  ].join(' ');
}

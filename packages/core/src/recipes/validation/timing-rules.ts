import type { Ingredient } from '../../ingredients/ingredient.ts';
import type { Step } from '../recipe.ts';
import { buildTimeline } from '../timeline.ts';
import { describeStep, usesIngredient } from './strategy-rule.ts';

const OVEN_HEATING_SECONDS = 600;
const BROILER_HEATING_SECONDS = 240;
const KETTLE_BOILING_SECONDS = 240;
const POT_BOILING_SECONDS = 480;
const RICE_COOKING_SECONDS = 900;
const ONION_DICING_SECONDS = 120;

const QUICK_RICE_PATTERN =
  /\b(?:cooked|precooked|microwav|instant|frozen|cauliflower|leftover|ready)/i;

function checkDuration(step: Step, minSeconds: number, activity: string): string[] {
  const seconds = step.activeSeconds + (step.timerSeconds ?? 0);
  if (seconds >= minSeconds) return [];
  return [`${describeStep(step)}: ${activity} takes at least ${minSeconds} s, not ${seconds} s`];
}

/** The oven and the broiler share a chamber, so only the first use of either starts cold. */
export function checkPreheatingTime(steps: Step[]): string[] {
  const step = steps.find(
    ({ equipment }) => equipment.includes('oven') || equipment.includes('broiler'),
  );
  if (!step) return [];
  return step.equipment.includes('oven')
    ? checkDuration(step, OVEN_HEATING_SECONDS, 'heating the oven')
    : checkDuration(step, BROILER_HEATING_SECONDS, 'heating the broiler');
}

export function checkKettleTime(steps: Step[]): string[] {
  const step = steps.find(({ equipment }) => equipment.includes('kettle'));
  return step ? checkDuration(step, KETTLE_BOILING_SECONDS, 'boiling the kettle') : [];
}

/** Applies to a full pot of cold water, not to a measured amount or to water from the kettle. */
export function checkBoilingTime(steps: Step[]): string[] {
  const step = steps.find(({ equipment }) => equipment.includes('large pot'));
  if (!step || !/\bpot of [a-z -]{0,20}water/i.test(step.text) || /kettle/i.test(step.text))
    return [];
  return checkDuration(step, POT_BOILING_SECONDS, 'boiling a large pot of water');
}

/** A spoonful of raw rice is a seasoning, toasted and ground rather than simmered. */
function isRawRice({ name, note, unit }: Ingredient): boolean {
  const isSpoonful = unit === 'tbsp' || unit === 'tsp';
  return /\brice$/i.test(name) && !isSpoonful && !QUICK_RICE_PATTERN.test(`${name} ${note ?? ''}`);
}

export function checkRiceTime(steps: Step[], ingredients: Ingredient[]): string[] {
  const rice = ingredients.find(isRawRice);
  const { entries, totalSeconds } = buildTimeline(steps);
  const entry = rice && entries.find(({ step }) => usesIngredient(step, rice));
  if (!entry || totalSeconds - entry.startSeconds >= RICE_COOKING_SECONDS) return [];
  return [
    `${describeStep(entry.step)}: raw "${rice.name}" needs at least ${RICE_COOKING_SECONDS} s before serving`,
  ];
}

export function checkDicingTime(steps: Step[], ingredients: Ingredient[]): string[] {
  const onion = ingredients.find(
    ({ key, quantity }) => /\bonions?$/.test(key) && (quantity ?? 0) >= 1,
  );
  const step = onion && steps.find((candidate) => usesIngredient(candidate, onion));
  if (!step || !/\bdice the (?:[a-z]+ )?onion/i.test(step.text)) return [];
  return checkDuration(step, ONION_DICING_SECONDS, 'dicing an onion');
}

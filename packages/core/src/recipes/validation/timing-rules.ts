import type { Ingredient } from '../../ingredients/ingredient.ts';
import type { EquipmentName } from '../equipment.ts';
import type { Step } from '../recipe.ts';
import { buildTimeline } from '../timeline.ts';
import { describeStep, usesIngredient } from './strategy-rule.ts';

const APPLIANCE_HEATING_SECONDS: [EquipmentName, number][] = [
  ['oven', 600],
  ['broiler', 240],
  ['kettle', 240],
];
const POT_BOILING_SECONDS = 480;
const RICE_COOKING_SECONDS = 900;
const ONION_DICING_SECONDS = 120;

function checkDuration(step: Step, minSeconds: number, activity: string): string[] {
  const seconds = step.activeSeconds + (step.timerSeconds ?? 0);
  if (seconds >= minSeconds) return [];
  return [`${describeStep(step)}: ${activity} takes at least ${minSeconds} s, not ${seconds} s`];
}

export function checkHeatingTimes(steps: Step[]): string[] {
  return APPLIANCE_HEATING_SECONDS.flatMap(([appliance, minSeconds]) => {
    const step = steps.find(({ equipment }) => equipment.includes(appliance));
    const isPreheated =
      appliance === 'broiler' && steps.some(({ equipment }) => equipment.includes('oven'));
    return step && !isPreheated ? checkDuration(step, minSeconds, `heating the ${appliance}`) : [];
  });
}

/** Applies to a full pot of cold water, not to a measured amount or to water from the kettle. */
export function checkBoilingTime(steps: Step[]): string[] {
  const step = steps.find(({ equipment }) => equipment.includes('large pot'));
  if (!step || !/\bpot of [a-z -]{0,20}water/i.test(step.text) || /kettle/i.test(step.text))
    return [];
  return checkDuration(step, POT_BOILING_SECONDS, 'boiling a large pot of water');
}

export function checkRiceTime(steps: Step[], ingredients: Ingredient[]): string[] {
  const rice = ingredients.find(
    ({ name, note }) =>
      /\brice$/i.test(name) &&
      !/\b(?:cooked|precooked|microwav|instant|frozen|cauliflower|leftover|ready)/i.test(
        `${name} ${note ?? ''}`,
      ),
  );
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

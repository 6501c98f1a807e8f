import type { Ingredient } from '../../ingredients/ingredient.ts';
import { EQUIPMENT, type EquipmentName } from '../../recipes/equipment.ts';
import {
  describeWashing,
  findContaminations,
} from '../../recipes/validation/contamination-rule.ts';
import { type EquippedStep, usesEquipment } from './link-equipment.ts';
import { hasVerb, MIXING_VERBS } from '../steps/step-verbs.ts';
import { buildHandlingSteps } from './track-raw-protein.ts';
import { BOWLS } from './vessel-mentions.ts';

/** A bowl that was only implied gives way to a clean one, or to none. Any other item is washed. */
function avoidEquipment(
  step: EquippedStep,
  name: EquipmentName,
  cleanBowl?: EquipmentName,
): EquippedStep {
  const otherUses = step.equipmentUses.filter((use) => use.name !== name);
  const isNamed = step.equipmentUses.some((use) => use.name === name && use.mentionText !== null);
  if (isNamed || EQUIPMENT[name].kind === 'board')
    return {
      ...step,
      text: `${describeWashing(name)} first if it has held raw meat, fish or egg. ${step.text}`,
    };
  const cleanUses =
    cleanBowl && hasVerb(step, MIXING_VERBS) ? [{ name: cleanBowl, mentionText: null }] : [];
  return { ...step, equipmentUses: [...cleanUses, ...otherUses] };
}

/**
 * Changes `steps` until they pass the rule that library recipes must pass: with the food that they
 * imply, and with only the food that Cook Mode lists for them.
 */
export function preventContamination(
  steps: EquippedStep[],
  ingredients: Ingredient[],
): EquippedStep[] {
  if (steps.every(({ rawFoods }) => rawFoods.length === 0)) return steps;
  const impliedSteps = buildHandlingSteps(steps);
  const listedSteps = impliedSteps.map((step, index) => ({
    ...step,
    text: steps[index]?.text ?? '',
    ingredients: steps[index]?.ingredients ?? [],
  }));
  const contamination =
    findContaminations(impliedSteps, ingredients)[0] ??
    findContaminations(listedSteps, ingredients)[0];
  if (!contamination) return steps;
  const cleanBowl = BOWLS.find((name) => !steps.some((step) => usesEquipment(step, name)));
  const saferSteps = steps.map((step, index) => {
    if (contamination.step === impliedSteps[index])
      return avoidEquipment(step, contamination.equipmentName, cleanBowl);
    return contamination.step === listedSteps[index]
      ? avoidEquipment(step, contamination.equipmentName)
      : step;
  });
  return preventContamination(saferSteps, ingredients);
}

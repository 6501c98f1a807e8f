import type { Ingredient } from '../../ingredients/ingredient.ts';
import type { EquipmentName } from '../../recipes/equipment.ts';
import {
  type HandlingStep,
  isCookingStep,
  listRawProteins,
} from '../../recipes/validation/raw-protein.ts';
import { removeHeadings } from '../steps/list-instructions.ts';
import type { EquippedStep } from './link-equipment.ts';
import { hasVerb, OVEN_VERBS } from '../steps/step-verbs.ts';

const PRONOUN_PATTERN = /\b(?:it|them|mixture|batter|dough)\b/i;

/**
 * Describes `steps` as the food-safety rules read them. Authors name a food once and then imply it,
 * so a step also handles what its bowl still holds, what "it" refers to, and all that it bakes.
 */
export function buildHandlingSteps(steps: EquippedStep[]): HandlingStep[] {
  const namedFoods = new Set<Ingredient>();
  const cookedFoods = new Set<Ingredient>();
  const foodsByEquipment = new Map<EquipmentName, Ingredient[]>();
  let foods: Ingredient[] = [];
  return steps.map((step) => {
    const { timerSeconds, mentions } = step;
    const text = removeHeadings(step.text);
    const equipment = [...new Set(step.equipmentUses.map(({ name }) => name))];
    if (step.warmUpKind) return { text, timerSeconds, equipment, ingredients: [] };

    mentions.forEach((food) => namedFoods.add(food));
    const vessels = equipment.filter((name) => !name.endsWith('board'));
    const heldFoods = vessels.flatMap((name) => foodsByEquipment.get(name) ?? []);
    const isContinuation = mentions.length === 0 || PRONOUN_PATTERN.test(text);
    const bakesDish = mentions.length === 0 && hasVerb(step, OVEN_VERBS);
    foods = [
      ...new Set([
        ...(bakesDish ? namedFoods : mentions),
        ...(isContinuation ? foods : []),
        ...heldFoods.filter((food) => !cookedFoods.has(food)),
      ]),
    ];
    for (const name of vessels) foodsByEquipment.set(name, foods);

    const ingredients = foods.map(({ key }) => ({ key, fraction: 1 }));
    const handlingStep = { text, timerSeconds, equipment, ingredients };
    if (isCookingStep(handlingStep)) foods.forEach((food) => cookedFoods.add(food));
    return handlingStep;
  });
}

export function trackRawProtein(steps: EquippedStep[], ingredients: Ingredient[]): EquippedStep[] {
  const rawProteins = listRawProteins(buildHandlingSteps(steps), ingredients);
  return steps.map((step, index) => ({ ...step, rawFoods: rawProteins[index] ?? [] }));
}

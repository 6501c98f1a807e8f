import { findFood } from '../../foods/find-food.ts';
import type { Ingredient } from '../../ingredients/ingredient.ts';
import { buildAlternation, buildWordPattern } from '../../text/word-lists.ts';
import { EQUIPMENT, type EquipmentName } from '../equipment.ts';
import type { MainProtein } from '../../foods/main-protein.ts';
import type { Step } from '../recipe.ts';
import { usesIngredient } from './strategy-rule.ts';

/** What the food-safety rules read of a step. `ingredients` has all the food that it handles. */
export type HandlingStep = Pick<Step, 'text' | 'timerSeconds' | 'equipment' | 'ingredients'>;

const ANIMAL_PROTEINS = new Set<MainProtein | null>([
  'chicken',
  'turkey',
  'beef',
  'pork',
  'lamb',
  'game',
  'fish',
  'shellfish',
  'egg',
]);
const RAW_AISLES = new Set(['Meat and Seafood', 'Dairy and Eggs', 'Frozen']);
const COOKED_OR_CURED_PATTERN = buildWordPattern(`
  cooked precooked boiled rotisserie pulled leftover roast-beef smoked cured deli bacon pancetta
  guanciale prosciutto ham salami soppressata pepperoni mortadella pastrami kielbasa andouille
  spanish-chorizo nduja hot-dogs? lox crab-meat crabmeat confit
`);

const COOKING_VERB = buildAlternation(`
  bake barbecue blanch blister boil braise broil brown(?!-(?:sugar|rice)) char cook fry grill
  microwave poach roast saut[eé]e? scramble sear simmer sizzle steam toast wilt
`);
/** A verb that cooks food, but not its noun: "preheat the grill". */
export const COOKING_VERB_PATTERN = new RegExp(
  String.raw`(?<!\b(?:the|a|your|preheat|heat|to) )\b${COOKING_VERB}(?![a-z])`,
  'i',
);
/** The step heats a pan or its oil, and no food yet. */
const PREHEATING_PATTERN = /^(?:meanwhile,? )?(?:pre)?heat\b(?!.*\b(?:add|put|place|through)\b)/i;

/** Returns the kind of raw meat, seafood or egg that `ingredient` is, or null for any other food. */
export function getRawProtein({ name, aisle, note }: Ingredient): MainProtein | null {
  const food = findFood(name);
  if (!food || !ANIMAL_PROTEINS.has(food.mainProtein) || !RAW_AISLES.has(aisle)) return null;
  const description = `${food.name}, ${name}, ${note ?? ''}`;
  return COOKED_OR_CURED_PATTERN.test(description) ? null : food.mainProtein;
}

export function isRawMeat(ingredient: Ingredient): boolean {
  return ![null, 'egg'].includes(getRawProtein(ingredient));
}

export function isBoardOrBowl(name: EquipmentName): boolean {
  return EQUIPMENT[name].kind === 'board' || EQUIPMENT[name].kind === 'bowl';
}

/** A pan step without a cooking verb, a timer or an end point only garnishes or serves. */
export function isCookingStep({ text, timerSeconds, equipment }: HandlingStep): boolean {
  if (equipment.length === 0) return COOKING_VERB_PATTERN.test(text);
  const hasEndPoint = timerSeconds !== null || /\buntil\b/i.test(text);
  return (
    !equipment.every(isBoardOrBowl) &&
    (COOKING_VERB_PATTERN.test(text) || (hasEndPoint && !PREHEATING_PATTERN.test(text)))
  );
}

/** Returns, for each step, the meat, seafood and egg that it handles and no earlier step cooked. */
export function listRawProteins(steps: HandlingStep[], ingredients: Ingredient[]): Ingredient[][] {
  let rawProteins = ingredients.filter((ingredient) => getRawProtein(ingredient) !== null);
  return steps.map((step) => {
    const handledProteins = rawProteins.filter((ingredient) => usesIngredient(step, ingredient));
    if (handledProteins.length > 0 && isCookingStep(step))
      rawProteins = rawProteins.filter((ingredient) => !handledProteins.includes(ingredient));
    return handledProteins;
  });
}

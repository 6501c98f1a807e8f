import { analyzeIngredient } from '../diets/analyze-ingredient.ts';
import type { FoodMention } from '../diets/diets.ts';
import { findFood } from '../foods/find-food.ts';
import { getFoodKey } from '../foods/get-food-key.ts';
import { inflectName } from '../ingredients/inflect-name.ts';
import type { Ingredient } from '../ingredients/ingredient.ts';
import { buildWordPattern } from '../text/word-lists.ts';

export interface SubstituteFood extends Pick<Ingredient, 'key' | 'aisle'> {
  mention: FoodMention;
}

/** A note that offers other foods or a brand is about the original food only. */
const ADVICE_PATTERN = buildWordPattern('or use used using sub substitute like such-as preferably');

const foodsByName = new Map<string, SubstituteFood>();

export function getSubstituteFood(name: string): SubstituteFood {
  const food = foodsByName.get(name) ?? {
    key: getFoodKey(name),
    aisle: findFood(name)?.aisle ?? 'Other',
    mention: { name, ...analyzeIngredient(name), isOptional: false },
  };
  foodsByName.set(name, food);
  return food;
}

/** The result starts with the substitute's food key, and is unique if `ingredientKey` is. */
export function getSubstituteKey(ingredientKey: string, name: string): string {
  return `${getSubstituteFood(name).key}#${ingredientKey}`;
}

/** Returns the same amount of the food called `name`. */
export function substituteIngredient(ingredient: Ingredient, name: string): Ingredient {
  const { substitutes, ...fields } = ingredient;
  const count = ingredient.unit === null ? (ingredient.quantityMax ?? ingredient.quantity) : null;
  return {
    ...fields,
    key: getSubstituteKey(ingredient.key, name),
    name: count === null ? name : inflectName(name, count),
    note: ADVICE_PATTERN.test(ingredient.note ?? '') ? null : ingredient.note,
    aisle: getSubstituteFood(name).aisle,
  };
}

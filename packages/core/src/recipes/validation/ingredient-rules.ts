import { deriveDietaryProfile } from '../../diets/derive-dietary-profile.ts';
import { findFood } from '../../foods/find-food.ts';
import { getFoodKey } from '../../foods/get-food-key.ts';
import type { Ingredient } from '../../ingredients/ingredient.ts';
import { isFoodName } from '../../ingredients/is-food-name.ts';
import { isServedSeparately } from '../../ingredients/serving-notes.ts';
import { findProduct } from '../../products/find-product.ts';
import { isPungent } from '../../spice/derive-spice-level.ts';
import { getSubstituteFood } from '../../substitutions/substitute-ingredient.ts';
import type { Step } from '../recipe.ts';

/** Forms in which any food of the lookup may be bought. */
const PRODUCT_FORM_PATTERN = /^(?:frozen|canned|jarred|cooked) /;

export function checkIngredientList(ingredients: Ingredient[]): string[] {
  return ingredients.flatMap(({ name, note, key }) => {
    if (!isFoodName(name.replace(PRODUCT_FORM_PATTERN, '')))
      return [`ingredient "${name}" is not a name or alias in the food lookup`];
    if (key !== getFoodKey(name))
      return [`ingredient "${name}" repeats the food "${getFoodKey(name)}"`];
    if (findFood(name)?.isNeverListed)
      return [`ingredient "${name}" belongs in the step text only`];
    return deriveDietaryProfile([{ name, note }]).unknownIngredientNames.map(
      (unknownName) => `the food lookup cannot label the ingredient "${unknownName}"`,
    );
  });
}

export function checkSubstitutes(ingredients: Ingredient[]): string[] {
  return ingredients.flatMap((ingredient) =>
    (ingredient.substitutes ?? []).flatMap((name) => {
      if (name === null) return [];
      const food = getSubstituteFood(name);
      if (!food.mention.isKnown) return [`substitute "${name}" is not in the food lookup`];
      if (!findProduct(name)) return [`substitute "${name}" has no product data`];
      if (isPungent(food) && !isPungent(ingredient))
        return [`substitute "${name}" is hotter than "${ingredient.name}"`];
      return [];
    }),
  );
}

/** An ingredient that is served separately counts as mild, so a step must keep it out of the dish. */
export function checkSeparateServing(steps: Step[], ingredients: Ingredient[]): string[] {
  return ingredients.filter(isServedSeparately).flatMap(({ name, key }) => {
    const lastStep = steps.findLast((step) => step.ingredients.some((part) => part.key === key));
    if (lastStep?.text.includes('at the table')) return [];
    return [`the last step that uses "${name}" must say "at the table"`];
  });
}

/** A reference without an amount may repeat, since a food is chopped and later cooked. */
export function checkIngredientUsage(steps: Step[], ingredients: Ingredient[]): string[] {
  const references = steps.flatMap((step) => step.ingredients);
  return ingredients.flatMap(({ name, key }) => {
    const fractions = references
      .filter((reference) => reference.key === key)
      .map(({ fraction }) => fraction);
    if (fractions.length === 0) return [`no step uses "${name}"`];
    const percentage = Math.round(100 * fractions.reduce((sum, fraction) => sum + fraction));
    if (fractions.includes(1) || percentage === 100) return [];
    return [`the steps use ${percentage}% of the listed quantity of "${name}"`];
  });
}

import type { Ingredient } from './ingredient.ts';

interface IngredientGroup {
  heading: string | undefined;
  ingredients: Ingredient[];
}

/** Splits `ingredients` into runs with the same `group`, keeping their order. */
export function groupIngredients(ingredients: Ingredient[]): IngredientGroup[] {
  const groups: IngredientGroup[] = [];
  for (const ingredient of ingredients) {
    const lastGroup = groups.at(-1);
    if (lastGroup && lastGroup.heading === ingredient.group) lastGroup.ingredients.push(ingredient);
    else groups.push({ heading: ingredient.group, ingredients: [ingredient] });
  }
  return groups;
}

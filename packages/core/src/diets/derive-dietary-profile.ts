import { analyzeIngredient } from './analyze-ingredient.ts';
import { ALLERGENS, type DietaryProfile, DIETS } from './diets.ts';

export function deriveDietaryProfile(ingredients: readonly { name: string }[]): DietaryProfile {
  const analyses = ingredients.map(({ name }) => ({ name, ...analyzeIngredient(name) }));
  const allergens = new Set(analyses.flatMap((analysis) => analysis.allergens));
  const violatedDiets = new Set(analyses.flatMap((analysis) => analysis.violatedDiets));
  const unknownNames = new Set(analyses.filter(({ isKnown }) => !isKnown).map(({ name }) => name));
  return {
    diets: unknownNames.size > 0 ? [] : DIETS.filter((diet) => !violatedDiets.has(diet)),
    allergens: ALLERGENS.filter((allergen) => allergens.has(allergen)),
    unknownIngredientNames: [...unknownNames],
  };
}

import { ALLERGENS, type Allergen, type Diet } from '../diets/diets.ts';
import { satisfiesRestrictions } from '../diets/restrictions.ts';
import { findFamilyName, isInFamily } from '../foods/food-families.ts';
import { normalizeWords } from '../foods/normalize-words.ts';
import { listIngredientFoods } from '../ingredients/list-ingredient-foods.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';

type RecipePredicate = (recipe: CatalogRecipe) => boolean;

export const DIETS_BY_EXCLUDED_PHRASE = new Map<string, Diet>([
  ['dairy', 'dairy-free'],
  ['gluten', 'gluten-free'],
  ['lactose', 'dairy-free'],
  ['meat', 'vegetarian'],
  ['pork', 'no-pork'],
]);

function requireDiet(diet: Diet): RecipePredicate {
  return ({ dietaryProfile }) => dietaryProfile.diets.includes(diet);
}

/** An optional ingredient counts too, since the query asks for no trace of the allergen. */
function excludeAllergens(...allergens: Allergen[]): RecipePredicate {
  return ({ dietaryProfile }) =>
    satisfiesRestrictions(dietaryProfile, { diets: [], allergens }) &&
    !dietaryProfile.mentions.some(({ components }) =>
      allergens.some((allergen) => components.includes(allergen)),
    );
}

export function isMild({ spiceLevel }: CatalogRecipe): boolean {
  return spiceLevel === 0;
}

/** The singular phrases that a recipe's labels decide, compound foods included. */
const PREDICATES_BY_PHRASE = new Map<string, RecipePredicate>([
  ...ALLERGENS.map((allergen) => [allergen.replace('-', ' '), excludeAllergens(allergen)] as const),
  ['nut', excludeAllergens('peanut', 'tree-nut')],
  ['seafood', excludeAllergens('fish', 'shellfish')],
  ['soya', excludeAllergens('soy')],
  ...Array.from(DIETS_BY_EXCLUDED_PHRASE, ([phrase, diet]) => [phrase, requireDiet(diet)] as const),
  ...['heat', 'hot', 'spice', 'spicy'].map((phrase) => [phrase, isMild] as const),
]);

export const LABEL_PHRASES = [...PREDICATES_BY_PHRASE.keys()];

/** Returns the test for a recipe without `phrase`, if that names an allergen, a diet's food or spice. */
export function findLabelPredicate(phrase: string): RecipePredicate | undefined {
  return PREDICATES_BY_PHRASE.get(normalizeWords(phrase).join(' '));
}

export function isFoodPhrase(phrase: string): boolean {
  return findLabelPredicate(phrase) !== undefined || findFamilyName(phrase) !== null;
}

export function hasFamilyIngredient(recipe: CatalogRecipe, familyName: string): boolean {
  return (
    !recipe.requiresEntitlement &&
    recipe.ingredients.some((ingredient) =>
      listIngredientFoods(ingredient).some((food) => isInFamily(food, familyName)),
    )
  );
}

import { deriveDietaryProfile } from '../diets/derive-dietary-profile.ts';
import { findFood } from '../foods/find-food.ts';
import { assignIngredientKeys } from '../ingredients/assign-ingredient-keys.ts';
import type { ParsedIngredient } from '../ingredients/ingredient.ts';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line.ts';
import { MAIN_PROTEINS, type MainProtein, type Recipe } from '../recipes/recipe.ts';
import type { RecipeDraft } from './recipe-draft.ts';
import { buildStrategies } from './strategies/build-strategies.ts';

/** Parses a draft's line. A line with an amount only, such as "2 cups", is its own name. */
export function parseDraftIngredient(line: string): ParsedIngredient {
  const ingredient = parseIngredientLine(line);
  return ingredient.name === '' ? { ...parseIngredientLine(''), name: line } : ingredient;
}

/** `MAIN_PROTEINS` lists meat first and cheese last, so a garnish never outranks the main food. */
function findMainProtein(ingredients: ParsedIngredient[]): MainProtein | null {
  const proteins = new Set(ingredients.map(({ name }) => findFood(name)?.mainProtein));
  return MAIN_PROTEINS.find((protein) => proteins.has(protein)) ?? null;
}

/** Derives a full recipe from a valid draft. */
export function buildImportedRecipe(
  draft: RecipeDraft,
  identity: Pick<Recipe, 'id' | 'ownerId'>,
): Recipe {
  const ingredients = assignIngredientKeys(draft.ingredients.map(parseDraftIngredient));
  return {
    ...identity,
    source: 'import',
    title: draft.title,
    description: null,
    cuisine: null,
    form: null,
    mainProtein: findMainProtein(ingredients),
    servings: draft.servings,
    dietaryProfile: deriveDietaryProfile(ingredients),
    flavorTags: [],
    flavorProfile: null,
    technique: null,
    image: draft.imagePath ? { smallPath: draft.imagePath, largePath: draft.imagePath } : null,
    sourceUrl: draft.sourceUrl,
    requiresEntitlement: false,
    ingredients,
    strategies: buildStrategies(draft, ingredients),
  };
}

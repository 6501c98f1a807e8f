import { deriveDietaryProfile } from '../diets/derive-dietary-profile.ts';
import { findFood } from '../foods/find-food.ts';
import { assignIngredientKeys } from '../ingredients/assign-ingredient-keys.ts';
import type { ParsedIngredient } from '../ingredients/ingredient.ts';
import { MAIN_PROTEINS, type MainProtein } from '../foods/main-protein.ts';
import { attachScaledTotals } from '../recipes/attach-scaled-totals.ts';
import type { Recipe } from '../recipes/recipe.ts';
import { deriveSpiceLevel } from '../spice/derive-spice-level.ts';
import { attachSubstitutes } from '../substitutions/attach-substitutes.ts';
import { parseIngredientList } from './ingredient-groups.ts';
import type { RecipeContent } from './recipe-content.ts';
import { buildRecipeImage } from './recipe-image.ts';
import { listTimedSteps } from './steps/timed-steps.ts';
import { buildStrategies } from './strategies/build-strategies.ts';

/** `MAIN_PROTEINS` lists meat first and cheese last, so a garnish never outranks the main food. */
function findMainProtein(ingredients: ParsedIngredient[]): MainProtein | null {
  const proteins = new Set(ingredients.map(({ name }) => findFood(name)?.mainProtein));
  return MAIN_PROTEINS.find((protein) => proteins.has(protein)) ?? null;
}

/** Derives a full recipe from valid content, whether that was typed, pasted or fetched. */
export function buildImportedRecipe(
  content: RecipeContent & Pick<Recipe, 'id' | 'ownerId'>,
): Recipe {
  const lines = content.ingredients.map(({ text }) => text);
  const ingredients = attachSubstitutes(assignIngredientKeys(parseIngredientList(lines)), content);
  const steps = content.steps.flatMap(listTimedSteps);
  return attachScaledTotals({
    id: content.id,
    ownerId: content.ownerId,
    source: 'import',
    title: content.title,
    description: content.description || null,
    cuisine: null,
    form: null,
    mainProtein: findMainProtein(ingredients),
    servings: content.servings,
    dietaryProfile: deriveDietaryProfile(ingredients, {
      title: content.title,
      stepTexts: content.steps.map(({ text }) => text),
    }),
    spiceLevel: deriveSpiceLevel({ ingredients, servings: content.servings }),
    flavorTags: [],
    flavorProfile: null,
    technique: null,
    image: buildRecipeImage(content),
    sourceUrl: content.sourceUrl,
    sourceName: content.sourceName,
    notes: content.notes,
    yieldText: content.yieldText,
    requiresEntitlement: false,
    ingredients,
    strategies: buildStrategies(steps, ingredients, content.totalMinutes),
  });
}

import { ValidationError } from 'yup';

import { deriveDietaryProfile } from '../diets/derive-dietary-profile.ts';
import { getFoodKey } from '../foods/get-food-key.ts';
import { assignIngredientKeys } from '../ingredients/assign-ingredient-keys.ts';
import type { Ingredient } from '../ingredients/ingredient.ts';
import { parseIngredientLine } from '../ingredients/parse-ingredient-line.ts';
import { deriveSpiceLevel } from '../spice/derive-spice-level.ts';
import { attachSubstitutes } from '../substitutions/attach-substitutes.ts';
import { attachScaledTotals } from './attach-scaled-totals.ts';
import { compileSteps } from './compile-steps.ts';
import { type RecipeFile, recipeFileSchema } from './recipe-file-schema.ts';
import type { Recipe } from './recipe.ts';
import { buildStrategy } from './timeline.ts';

/** The substitute by which a recipe file says that an ingredient can be left out. */
const OMISSION_KEYWORD = 'nothing';

export class RecipeFileError extends Error {
  override readonly name = 'RecipeFileError';

  constructor(slug: string, problems: string[]) {
    super([`Invalid recipe file ${slug}.yaml:`, ...problems].join('\n  - '));
  }
}

function describeSchemaError({ message, params }: ValidationError): string {
  const value = params?.value;
  const isScalar = typeof value === 'string' || typeof value === 'number';
  return isScalar ? `${message} (received ${JSON.stringify(value)})` : message;
}

function validateStructure(slug: string, data: unknown): RecipeFile {
  try {
    return recipeFileSchema.validateSync(data, { abortEarly: false });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new RecipeFileError(slug, error.inner.map(describeSchemaError));
  }
}

function compileIngredients(file: RecipeFile): { ingredients: Ingredient[]; problems: string[] } {
  const { substitutions = [] } = file;
  const ingredients = assignIngredientKeys(file.ingredients.map(parseIngredientLine));
  const overrides = new Map(
    substitutions.map((substitution) => [
      getFoodKey(substitution.replace),
      substitution.with.map((name) => (name === OMISSION_KEYWORD ? null : name)),
    ]),
  );
  const problems = substitutions
    .filter(({ replace }) => !ingredients.some(({ key }) => key === getFoodKey(replace)))
    .map(({ replace }) => `substitutions: "${replace}" is not in ingredients`);
  return { ingredients: attachSubstitutes(ingredients, file, overrides), problems };
}

/**
 * Builds a recipe, without an image, from the parsed YAML `data` of `<slug>.yaml`.
 * Throws a `RecipeFileError` that lists the invalid fields.
 */
export function compileRecipe(slug: string, data: unknown): Recipe {
  const { signature, ...file } = validateStructure(slug, data);
  const { ingredients, problems: ingredientProblems } = compileIngredients(file);
  const quickest = compileSteps('quickest', file.quickest, ingredients);
  const dishSaver = compileSteps('dishSaver', file.dishSaver, ingredients);
  const problems = [...ingredientProblems, ...quickest.problems, ...dishSaver.problems];
  if (problems.length > 0) throw new RecipeFileError(slug, problems);
  return attachScaledTotals({
    id: slug,
    source: signature ? 'signature' : 'library',
    ownerId: null,
    title: file.title,
    description: file.description,
    cuisine: file.cuisine,
    form: file.form,
    mainProtein: file.mainProtein,
    servings: file.servings,
    dietaryProfile: deriveDietaryProfile(ingredients),
    spiceLevel: deriveSpiceLevel({ ingredients, servings: file.servings }),
    flavorTags: signature?.flavorTags ?? [],
    flavorProfile: signature?.flavorProfile ?? null,
    technique: signature ? { name: signature.technique, whyItWorks: signature.whyItWorks } : null,
    image: null,
    sourceUrl: null,
    requiresEntitlement: false,
    ingredients,
    strategies: {
      quickest: buildStrategy(quickest.steps),
      dishSaver: buildStrategy(dishSaver.steps),
    },
    dishSaverNote: file.dishSaverNote,
  });
}

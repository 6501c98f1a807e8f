import { buildDietaryProfile } from '../diets/derive-labels.ts';
import type { DietaryProfile } from '../diets/diets.ts';
import { splitAlternatives } from '../diets/split-alternatives.ts';
import type { Ingredient } from '../ingredients/ingredient.ts';
import type { CatalogRecipe, Recipe, Step, Strategy } from '../recipes/recipe.ts';
import { estimateGrams } from '../recipes/step-ingredients.ts';
import { deriveSpiceLevel, isPungent } from '../spice/derive-spice-level.ts';
import {
  rewriteDescription,
  rewritePastaShape,
  rewriteStepLabel,
  rewriteStepText,
} from '../substitutions/rewrite-step-text.ts';
import {
  getSubstituteFood,
  getSubstituteKey,
  substituteIngredient,
} from '../substitutions/substitute-ingredient.ts';
import { serializeSubstitutions, type Substitution } from '../substitutions/substitution.ts';
import { describeAdaptation } from './describe-adaptation.ts';

type SubstitutesByKey = ReadonlyMap<string, string | null>;

const originalsByRecipe = new WeakMap<CatalogRecipe, Recipe>();
const variantsByOriginal = new WeakMap<Recipe, Map<string, Recipe>>();

/** Returns the recipe that `recipe` was adapted from, or `recipe` itself. */
export function getOriginalRecipe<Input extends CatalogRecipe>(recipe: Input): Input | Recipe {
  return originalsByRecipe.get(recipe) ?? recipe;
}

/** Returns the profile of `recipe` after the changes. It keeps the household's declarations. */
export function adaptDietaryProfile(
  recipe: Recipe,
  substitutesByKey: SubstitutesByKey,
): DietaryProfile {
  const removedNames = new Set<string>();
  const addedMentions = [];
  for (const { key, name, isOptional } of recipe.ingredients) {
    const substitute = substitutesByKey.get(key);
    if (substitute === undefined) continue;
    // Only an omitted ingredient can have alternatives.
    for (const text of substitute ? [name] : splitAlternatives(name))
      removedNames.add(text.toLowerCase());
    if (substitute) addedMentions.push({ ...getSubstituteFood(substitute).mention, isOptional });
  }
  const keptIngredients = recipe.ingredients.filter(({ key }) => !substitutesByKey.has(key));
  const keptMentions = recipe.dietaryProfile.mentions.filter(
    ({ name }) => !removedNames.has(name.toLowerCase()) || isListed(name, keptIngredients),
  );
  return buildDietaryProfile([...keptMentions, ...addedMentions]);
}

/** One mention stands for every line that has its name, also as an alternative. */
function isListed(mentionName: string, ingredients: Ingredient[]): boolean {
  const text = mentionName.toLowerCase();
  return ingredients
    .map(({ name }) => name.toLowerCase())
    .some(
      (name) =>
        name.includes(text.split(' ', 1)[0] ?? text) && splitAlternatives(name).includes(text),
    );
}

function adaptStep(
  step: Step,
  ingredients: Ingredient[],
  substitutesByKey: SubstitutesByKey,
): Step {
  const context = {
    ingredients,
    substitutesByKey,
    usedKeys: step.ingredients.map(({ key }) => key),
  };
  return {
    ...step,
    label: rewriteStepLabel(step.label, context),
    text: rewriteStepText(step.text, context),
    ingredients: step.ingredients.flatMap(({ key, fraction }) => {
      const substitute = substitutesByKey.get(key);
      if (substitute === null) return [];
      return { key: substitute ? getSubstituteKey(key, substitute) : key, fraction };
    }),
  };
}

/** Rewriting text takes milliseconds, and lists never read it, so `compute` runs on first access. */
function defineLazyField<Target, Key extends keyof Target>(
  target: Target,
  key: Key,
  compute: () => Target[Key],
): Target {
  let value: Target[Key] | undefined;
  // Babel compiles a spread beside a getter into a copy, which would call the getter.
  return Object.defineProperty(target, key, { get: () => (value ??= compute()) });
}

function adaptStrategy(
  strategy: Strategy,
  ingredients: Ingredient[],
  substitutesByKey: SubstitutesByKey,
): Strategy {
  return defineLazyField({ ...strategy }, 'steps', () =>
    strategy.steps.map((step) => adaptStep(step, ingredients, substitutesByKey)),
  );
}

/** The precomputed pans of `original` hold only if `ingredients` weigh the same as its own. */
function omitOutdatedPans(original: Recipe, ingredients: Ingredient[]): Recipe['strategies'] {
  const removedIngredients = original.ingredients.filter((item) => !ingredients.includes(item));
  const addedIngredients = ingredients.filter((item) => !original.ingredients.includes(item));
  if (estimateGrams(removedIngredients) === estimateGrams(addedIngredients))
    return original.strategies;
  const { quickest, dishSaver } = original.strategies;
  return {
    quickest: { ...quickest, pansByServings: undefined },
    dishSaver: { ...dishSaver, pansByServings: undefined },
  };
}

function buildVariant(original: Recipe, substitutions: Substitution[]): Recipe {
  const substitutesByKey = new Map(
    substitutions.map(({ ingredientKey, substitute }) => [ingredientKey, substitute]),
  );
  const ingredients = original.ingredients.flatMap((ingredient) => {
    const substitute = substitutesByKey.get(ingredient.key);
    if (substitute === null) return [];
    return substitute ? substituteIngredient(ingredient, substitute) : ingredient;
  });
  const dietaryProfile = adaptDietaryProfile(original, substitutesByKey);
  const changesSpice = substitutions.some(({ ingredientKey }) => isPungent({ key: ingredientKey }));
  const { quickest, dishSaver } = omitOutdatedPans(original, ingredients);
  const { title, description, dishSaverNote } = original;
  const context = { ingredients: original.ingredients, substitutesByKey, usedKeys: [] };
  const variant: Recipe = {
    ...original,
    // A household knows its own recipe by the title that it gave it.
    title: original.source === 'import' ? title : rewritePastaShape(title, context),
    ingredients,
    dietaryProfile,
    spiceLevel: changesSpice
      ? deriveSpiceLevel({ ingredients, servings: original.servings })
      : original.spiceLevel,
    strategies: {
      quickest: adaptStrategy(quickest, original.ingredients, substitutesByKey),
      dishSaver: adaptStrategy(dishSaver, original.ingredients, substitutesByKey),
    },
    adaptation: {
      substitutions,
      summary: describeAdaptation(original, dietaryProfile, substitutions),
    },
  };
  if (description)
    defineLazyField(variant, 'description', () => rewriteDescription(description, context) || null);
  if (dishSaverNote)
    defineLazyField(
      variant,
      'dishSaverNote',
      () => rewriteDescription(dishSaverNote, context) || undefined,
    );
  return variant;
}

/**
 * Returns the original of `recipe` with `substitutions` in its ingredients, text and labels. It
 * ignores those of an ingredient that the recipe no longer has. Equal arguments return one object.
 */
export function applySubstitutions<Input extends CatalogRecipe>(
  recipe: Input,
  substitutions: readonly Substitution[],
): Input | Recipe {
  const original: CatalogRecipe = getOriginalRecipe(recipe);
  if (original.requiresEntitlement) return recipe;
  const applicable = substitutions.filter(({ ingredientKey }) =>
    original.ingredients.some(({ key }) => key === ingredientKey),
  );
  if (applicable.length === 0) return original;

  const variants = variantsByOriginal.get(original) ?? new Map<string, Recipe>();
  const variantKey = serializeSubstitutions(applicable);
  const variant = variants.get(variantKey) ?? buildVariant(original, applicable);
  variantsByOriginal.set(original, variants.set(variantKey, variant));
  originalsByRecipe.set(variant, original);
  return variant;
}

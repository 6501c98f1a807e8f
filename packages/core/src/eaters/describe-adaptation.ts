import { violatesDiet } from '../diets/derive-labels.ts';
import { type Diet, DIET_LABELS, type DietaryLabels } from '../diets/diets.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import { getSubstituteKey } from '../substitutions/substitute-ingredient.ts';
import type { Substitution } from '../substitutions/substitution.ts';
import { capitalizeText, formatList } from '../text/format-text.ts';

/** A summary names the first of these that the recipe gains. */
const NAMED_DIETS: Diet[] = ['gluten-free', 'dairy-free', 'vegetarian', 'vegan'];
/** The characters of food names that fit on a card. */
const MAX_NAMES_LENGTH = 32;

function listOmittedNames(
  original: CatalogRecipe,
  substitutions: readonly Substitution[],
): string[] {
  return substitutions
    .filter(({ substitute }) => substitute === null)
    .map((substitution) => getIngredientName(original, substitution));
}

function getIngredientName(original: CatalogRecipe, { ingredientKey }: Substitution): string {
  const ingredients = original.requiresEntitlement ? [] : original.ingredients;
  return ingredients.find(({ key }) => key === ingredientKey)?.name ?? ingredientKey;
}

/** Produces "with tamari", "without cilantro" or "with 3 swaps". */
function describeChanges(original: CatalogRecipe, substitutions: readonly Substitution[]): string {
  const addedNames = [...new Set(substitutions.flatMap(({ substitute }) => substitute ?? []))];
  const omittedNames = [...new Set(listOmittedNames(original, substitutions))];
  const names = [...addedNames, ...omittedNames];
  if (names.length === 0) return 'with swaps';
  const isShort = names.length === 1 || formatList(names).length <= MAX_NAMES_LENGTH;
  if (isShort && omittedNames.length === 0) return `with ${formatList(addedNames)}`;
  if (isShort && addedNames.length === 0) return `without ${formatList(omittedNames, 'or')}`;
  return `with ${names.length} ${omittedNames.length === 0 ? 'swaps' : 'changes'}`;
}

/** Finds a diet that only `adapted` satisfies and that accounts for every removed allergen. */
function findGainedDiet(original: DietaryLabels, adapted: DietaryLabels): Diet | undefined {
  const removedAllergens = original.allergens.filter((name) => !adapted.allergens.includes(name));
  return NAMED_DIETS.find(
    (diet) =>
      adapted.diets.includes(diet) &&
      !original.diets.includes(diet) &&
      removedAllergens.every((allergen) => violatesDiet([allergen], diet)),
  );
}

/** Produces "Gluten-free with tamari" or "With gluten-free penne". `labels` are the adapted ones. */
export function describeAdaptation(
  original: CatalogRecipe,
  labels: DietaryLabels,
  substitutions: readonly Substitution[],
): string {
  const changes = describeChanges(original, substitutions);
  const gainedDiet = findGainedDiet(original.dietaryProfile, labels);
  return gainedDiet && !changes.includes(gainedDiet)
    ? `${DIET_LABELS[gainedDiet]} ${changes}`
    : capitalizeText(changes);
}

/** True for "vegan butter" and "butter", where naming both would say nothing more. */
function isVarietyName(substitute: string, name: string): boolean {
  return substitute.toLowerCase().includes(name.toLowerCase());
}

/** Returns the name of the ingredient of `original` whose substitute has `key`. */
export function findReplacedName(
  original: CatalogRecipe,
  substitutions: readonly Substitution[],
  key: string,
): string | undefined {
  const substitution = substitutions.find(
    ({ ingredientKey, substitute }) =>
      substitute && getSubstituteKey(ingredientKey, substitute) === key,
  );
  return substitution && getIngredientName(original, substitution);
}

/** Produces "tamari instead of soy sauce, vegan butter and no peanuts". */
export function describeSubstitutions(
  original: CatalogRecipe,
  substitutions: readonly Substitution[],
): string {
  const phrases = substitutions.map((substitution) => {
    const name = getIngredientName(original, substitution);
    const { substitute } = substitution;
    if (substitute === null) return `no ${name}`;
    return isVarietyName(substitute, name) ? substitute : `${substitute} instead of ${name}`;
  });
  return formatList([...new Set(phrases)]);
}

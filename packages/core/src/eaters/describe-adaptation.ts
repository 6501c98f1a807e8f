import { type Diet, DIET_LABELS, type DietaryLabels } from '../diets/diets.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import type { Substitution } from '../substitutions/substitution.ts';
import { formatList } from '../text/format-text.ts';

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

/** Produces "Gluten-free with tamari" or "With gluten-free penne". `labels` are the adapted ones. */
export function describeAdaptation(
  original: CatalogRecipe,
  labels: DietaryLabels,
  substitutions: readonly Substitution[],
): string {
  const changes = describeChanges(original, substitutions);
  const gainedDiet = NAMED_DIETS.find(
    (diet) => labels.diets.includes(diet) && !original.dietaryProfile.diets.includes(diet),
  );
  return gainedDiet && !changes.includes(gainedDiet)
    ? `${DIET_LABELS[gainedDiet]} ${changes}`
    : changes.replace('w', 'W');
}

/** Produces "tamari instead of soy sauce and no peanuts". */
export function describeSubstitutions(
  original: CatalogRecipe,
  substitutions: readonly Substitution[],
): string {
  const phrases = substitutions.map((substitution) => {
    const name = getIngredientName(original, substitution);
    return substitution.substitute ? `${substitution.substitute} instead of ${name}` : `no ${name}`;
  });
  return formatList([...new Set(phrases)]);
}

import { FOOD_COMPONENTS, type FoodComponent } from '../foods/food.ts';
import { formatList } from '../text/format-text.ts';
import { deriveLabels } from './derive-labels.ts';
import {
  COMPONENT_LABELS,
  type FoodMention,
  type Allergen,
  type Diet,
  type DietaryProfile,
  getAllergenLabel,
  getDietLabel,
} from './diets.ts';

const MAX_LISTED_FOOD_COUNT = 3;

const STRICTER_DIETS: Partial<Record<Diet, Diet>> = {
  vegetarian: 'vegan',
  'dairy-free': 'vegan',
  pescatarian: 'vegetarian',
  'no-pork': 'pescatarian',
};

/** Produces "peanuts, egg and milk", for use inside a sentence. */
export function formatAllergens(
  allergens: readonly Allergen[],
  conjunction?: 'and' | 'or',
): string {
  return formatList(
    allergens.map((allergen) => getAllergenLabel(allergen).toLowerCase()),
    conjunction,
  );
}

/** Produces "Optional bread would add wheat", or nothing if no optional food adds an allergen. */
function describeOptionalAllergens({ allergens, mentions }: DietaryProfile): string {
  const addedAllergens = deriveLabels(mentions).allergens.filter(
    (allergen) => !allergens.includes(allergen),
  );
  const names = mentions
    .filter(({ components }) => addedAllergens.some((allergen) => components.includes(allergen)))
    .map(({ name }) => name);
  if (names.length === 0) return '';
  return `Optional ${formatList(names)} would add ${formatAllergens(addedAllergens)}`;
}

/** Produces "Vegan · Contains wheat", without the diets that a stricter one implies. */
export function describeDietaryProfile(profile: DietaryProfile): string {
  const { diets, allergens } = profile;
  const phrases = diets
    .filter((diet) => !diets.some((otherDiet) => otherDiet === STRICTER_DIETS[diet]))
    .map(getDietLabel);
  if (allergens.length > 0) phrases.push(`Contains ${formatAllergens(allergens)}`);
  return [phrases.join(' · '), describeOptionalAllergens(profile)].filter(Boolean).join('\n');
}

export function describeUnknownIngredients(names: readonly string[]): string {
  const quotedNames = names.slice(0, MAX_LISTED_FOOD_COUNT).map((name) => `“${name}”`);
  if (names.length > quotedNames.length)
    quotedNames.push(`${names.length - quotedNames.length} more`);
  return `We can’t check ${formatList(quotedNames, 'or')} for diets or allergens. Read the label.`;
}

/** Produces "contains soy and honey" or "suits every diet". */
export function describeComponents(components: readonly FoodComponent[]): string {
  const labels = FOOD_COMPONENTS.filter((component) => components.includes(component)).map(
    (component) => COMPONENT_LABELS[component].toLowerCase(),
  );
  // A component from a newer server is shown by its name.
  labels.push(...components.filter((component) => !FOOD_COMPONENTS.includes(component)));
  return labels.length > 0 ? `contains ${formatList(labels)}` : 'suits every diet';
}

/** Produces "You said “house rub” contains soy." `mentions` must not be empty. */
export function describeDeclaredFoods(mentions: readonly FoodMention[]): string {
  if (mentions.length > MAX_LISTED_FOOD_COUNT)
    return `You said what ${mentions.length} ingredients contain.`;
  const clauses = mentions.map(
    ({ name, components }) => `“${name}” ${describeComponents(components)}`,
  );
  return `You said ${clauses.join('; ')}.`;
}

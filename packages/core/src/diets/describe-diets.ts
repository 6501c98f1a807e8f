import { formatList } from '../text/format-text.ts';
import {
  type Allergen,
  type Diet,
  type DietaryLabels,
  type DietaryRestrictions,
  getAllergenLabel,
  getDietLabel,
} from './diets.ts';
import type { DietaryConflict } from './find-dietary-conflicts.ts';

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

/** Produces "Vegan · Contains wheat", without the diets that a stricter one implies. */
export function describeDietaryProfile({ diets, allergens }: DietaryLabels): string {
  const phrases = diets
    .filter((diet) => !diets.some((otherDiet) => otherDiet === STRICTER_DIETS[diet]))
    .map(getDietLabel);
  if (allergens.length > 0) phrases.push(`Contains ${formatAllergens(allergens)}`);
  return phrases.join(' · ');
}

/** Produces "Vegan · Avoids sesame" for a person. */
export function describeRestrictions({ diets, allergens }: DietaryRestrictions): string {
  const phrases = diets.map(getDietLabel);
  if (allergens.length > 0) phrases.push(`Avoids ${formatAllergens(allergens)}`);
  return phrases.join(' · ') || 'No diets or allergies';
}

/** Returns one sentence per member, restriction and `isOptional`. Unknown foods are omitted. */
export function describeDietaryConflicts(conflicts: readonly DietaryConflict[]): string[] {
  const namesByPrefix = new Map<string, Set<string>>();
  for (const conflict of conflicts) {
    if (conflict.kind === 'unknown') continue;
    const restriction =
      conflict.kind === 'allergen'
        ? `${conflict.memberName} avoids ${formatAllergens([conflict.allergen])}`
        : `${conflict.memberName} eats ${getDietLabel(conflict.diet).toLowerCase()}`;
    const prefix = `${restriction}: ${conflict.isOptional ? 'skip the optional' : 'this has'}`;
    const names = namesByPrefix.get(prefix) ?? new Set();
    namesByPrefix.set(prefix, names.add(conflict.ingredientName));
  }
  return Array.from(namesByPrefix, ([prefix, names]) => `${prefix} ${formatList([...names])}.`);
}

export function describeUnknownIngredients(names: readonly string[]): string {
  const quotedNames = names.map((name) => `“${name}”`);
  return `We can’t check ${formatList(quotedNames, 'or')} for diets or allergens. Read the label.`;
}

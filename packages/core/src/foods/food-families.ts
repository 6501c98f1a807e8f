import { FOOD_FAMILIES } from './data/families.ts';
import { findFood } from './find-food.ts';
import type { Food } from './food.ts';
import { getFoodKey } from './get-food-key.ts';
import { normalizeWords, splitWords } from './normalize-words.ts';
import { suggestFoods } from './suggest-foods.ts';

/** A name that ends in one of these is a form of the food before it: lime juice, coconut milk. */
const FORM_SUFFIX_PATTERN =
  / (?:butter|cream|flake|heart|juice|milk|paste|puree|steak|water|zest)$/;

const suffixesByNames = new Map<string, string[]>();
const resultsByFamily = new Map<string, Map<string, boolean>>();

/** Returns the comma-separated `names`, normalized and each preceded by a space. */
function listSuffixes(names: string): string[] {
  const suffixes =
    suffixesByNames.get(names) ??
    names.split(',').map((name) => ` ${normalizeWords(name).join(' ')}`);
  suffixesByNames.set(names, suffixes);
  return suffixes;
}

/** True if `food` is one of the comma-separated `names`, a variety of it or a form of it. */
function matchesAnyName(food: Food, names: string | undefined): boolean {
  if (names === undefined) return false;
  const [phrase = ''] = listSuffixes(food.name);
  const basePhrase = phrase.replace(FORM_SUFFIX_PATTERN, '');
  return listSuffixes(names).some(
    (suffix) => phrase.endsWith(suffix) || basePhrase.endsWith(suffix),
  );
}

function computeMembership(food: Food, familyName: string): boolean {
  const family = FOOD_FAMILIES.get(familyName);
  if (family) {
    const isIncluded = family.matches?.(food) === true || matchesAnyName(food, family.foods);
    return isIncluded && !matchesAnyName(food, family.exceptions);
  }
  if (!matchesAnyName(food, familyName)) return false;
  // Peanut butter is no variety of butter, since they share no component.
  const components = findFood(familyName)?.contains ?? [];
  return (
    components.length === 0 || components.some((component) => food.contains.includes(component))
  );
}

/**
 * `familyName` is a key of `FOOD_FAMILIES`, or the canonical name of a food, whose family is its
 * varieties and forms: "olives" has kalamata olives, but not olive oil.
 */
export function isInFamily(food: Food, familyName: string): boolean {
  const results = resultsByFamily.get(familyName) ?? new Map<string, boolean>();
  const cachedResult = results.get(food.name);
  if (cachedResult !== undefined) return cachedResult;
  const isMember = computeMembership(food, familyName);
  resultsByFamily.set(familyName, results.set(food.name, isMember));
  return isMember;
}

/** Returns the family that `text` names ("Mushroom", "courgette"), or null if it names none. */
export function findFamilyName(text: string): string | null {
  const phrase = normalizeWords(text).join(' ');
  const familyName = [...FOOD_FAMILIES.keys()].find(
    (name) => normalizeWords(name).join(' ') === phrase,
  );
  const foodName = findFood(text)?.name;
  return familyName ?? (foodName === getFoodKey(text) ? foodName : null);
}

/** Returns at most `limit` family names for a typed `prefix`, the listed families first. */
export function suggestFamilyNames(prefix: string, limit: number): string[] {
  const query = splitWords(prefix).join(' ');
  if (query === '') return [];
  const listedNames = [...FOOD_FAMILIES.keys()].filter((name) => ` ${name}`.includes(` ${query}`));
  const foodNames = suggestFoods(prefix, 2 * limit)
    .filter(({ aisle }) => aisle !== 'Household')
    .flatMap(({ name }) => findFamilyName(name) ?? []);
  return [...new Set([...listedNames, ...foodNames])].slice(0, limit);
}

import { DERIVED_FOOD_WORDS } from '../foods/data/compound-words.ts';
import { normalizeWords } from '../foods/normalize-words.ts';
import { hasOnlyModifiers, listFoodTokens, tokenizeName } from '../foods/tokenize-name.ts';
import type { Aisle } from '../foods/aisles.ts';
import { analyzeIngredient } from './analyze-ingredient.ts';

/** The slashes of "80/20" and "w/" separate no alternatives. */
const SEPARATOR_PATTERN = /,? (?:and\/)?or |(?<!\d|\bw) ?\/ ?/i;
const FLAVORING_AISLES: Aisle[] = ['Produce', 'Meat and Seafood'];

/** True if a name of the lookup starts in `start` and ends in `ending`: "chicken" and "stock". */
function formsFoodName(start: string, ending: string): boolean {
  const lastToken = tokenizeName(`${start} ${ending}`).findLast(({ words }) => words.length > 0);
  return lastToken?.kind === 'food' && lastToken.words.length > normalizeWords(ending).length;
}

/** True for the "mushroom" of "mushroom or cheese ravioli", whose `noun` is "ravioli". */
function isFlavorOf(start: string, noun: string, lastAlternative: string): boolean {
  const { components } = analyzeIngredient(lastAlternative);
  return (
    !start.endsWith('s') &&
    DERIVED_FOOD_WORDS.has(normalizeWords(noun).join(' ')) &&
    listFoodTokens(start).some(({ food }) => FLAVORING_AISLES.includes(food.aisle)) &&
    analyzeIngredient(noun).components.some((component) => components.includes(component))
  );
}

/** Appends the words that `start` shares with `lastAlternative`, if it shares any. */
function completeAlternative(start: string, lastAlternative: string): string {
  const words = lastAlternative.split(' ');
  const endings = words.slice(1).map((_, index) => words.slice(index + 1).join(' '));
  const sharedEnding = hasOnlyModifiers(start)
    ? [...endings, lastAlternative].find((ending) => analyzeIngredient(ending).isKnown)
    : endings.find(
        (ending) => formsFoodName(start, ending) || isFlavorOf(start, ending, lastAlternative),
      );
  return sharedEnding ? `${start} ${sharedEnding}` : start;
}

/** Splits "whole or almond milk" into "whole milk" and "almond milk". The result is never empty. */
export function splitAlternatives(name: string): string[] {
  const starts = name.split(SEPARATOR_PATTERN);
  const lastAlternative = starts.pop() ?? name;
  if (starts.length === 0) return [name];
  const alternatives = starts
    .map((start) => completeAlternative(start, lastAlternative))
    .concat(lastAlternative)
    .filter((alternative) => !hasOnlyModifiers(alternative));
  return alternatives.length > 0 ? alternatives : [name];
}

import { SUBSTITUTE_COMPONENTS } from '../foods/data/dietary-claims.ts';
import type { FoodComponent } from '../foods/food.ts';
import { type NameToken, tokenizeName } from '../foods/tokenize-name.ts';
import type { FoodMention } from './diets.ts';

const NUMBER_PATTERN = /^\d+$/;

function applyClaims(components: FoodComponent[], removed: FoodComponent[]): FoodComponent[] {
  const substitutes = components
    .filter((component) => removed.includes(component))
    .flatMap((component) => SUBSTITUTE_COMPONENTS[component] ?? []);
  return [...components, ...substitutes].filter((component) => !removed.includes(component));
}

/** A claim applies up to the next conjunction or boundary: "vegan butter or ghee" has milk. */
function collectComponents(tokens: NameToken[]): Set<FoodComponent> {
  const components: FoodComponent[] = [];
  let removed: FoodComponent[] = [];
  for (const token of tokens) {
    if (token.kind === 'claim') removed = [...new Set([...removed, ...token.claim.removes])];
    if (token.kind === 'conjunction' || token.kind === 'boundary') removed = [];
    if (token.kind === 'food') components.push(...applyClaims(token.food.contains, removed));
  }
  return new Set(components);
}

function isRecognized(token: NameToken): boolean {
  return token.kind !== 'unknown' || NUMBER_PATTERN.test(token.words.join(''));
}

/**
 * Detects an alternative that may share only the final noun of the next one: "whole or almond
 * milk" may be whole milk, whose components are missing from `components`.
 */
function hasAmbiguousAlternative(tokens: NameToken[], components: Set<FoodComponent>): boolean {
  const foodIndex = tokens.findIndex((token) => token.kind === 'food');
  const finalNoun = tokens[foodIndex]?.words.at(-1);
  if (!finalNoun || !tokens.slice(0, foodIndex).some((token) => token.kind === 'conjunction')) {
    return false;
  }
  return [...collectComponents(tokenizeName(finalNoun))].some(
    (component) => !components.has(component),
  );
}

/**
 * Takes the union of every food in `name`. One unrecognized word makes the ingredient unknown,
 * because it may imply further allergens: "chicken kiev" is more than chicken.
 */
export function analyzeIngredient(name: string): Pick<FoodMention, 'components' | 'isKnown'> {
  const tokens = tokenizeName(name);
  const components = collectComponents(tokens);
  return {
    components: [...components],
    isKnown:
      tokens.some((token) => token.kind === 'food') &&
      tokens.every(isRecognized) &&
      !hasAmbiguousAlternative(tokens, components),
  };
}

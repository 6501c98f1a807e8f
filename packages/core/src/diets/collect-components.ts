import { DIETARY_CLAIMS, SUBSTITUTE_COMPONENTS } from '../foods/data/dietary-claims.ts';
import type { FoodComponent } from '../foods/food.ts';
import type { NameToken } from '../foods/tokenize-name.ts';
import { buildAlternation, splitWordList } from '../text/word-lists.ts';

const CUT_WORDS = splitWordList('kidney liver meat mince rib steak tenderloin');
const CLAIM_PATTERNS = DIETARY_CLAIMS.map(({ phrases, removes }) => ({
  pattern: new RegExp(String.raw`\b${buildAlternation(phrases.join(' '))}\b`, 'i'),
  removes,
}));

/** Lists what the claims in `text` rule out, also one inside a name such as "gluten-free pasta". */
export function listRemovedComponents(text: string): FoodComponent[] {
  return CLAIM_PATTERNS.flatMap(({ pattern, removes }) => (pattern.test(text) ? removes : []));
}

/** Replaces the `removed` ones of `components` with their usual substitutes. */
export function applyClaims(
  components: FoodComponent[],
  removed: FoodComponent[],
): FoodComponent[] {
  if (removed.length === 0) return components;
  const substitutes = components
    .filter((component) => removed.includes(component))
    .flatMap((component) => SUBSTITUTE_COMPONENTS[component] ?? []);
  return [...components, ...substitutes].filter((component) => !removed.includes(component));
}

/** True for the "meat" of "chicken meat", which alone could be any animal's. */
function isCutOf(token: NameToken, previousToken: NameToken | undefined): boolean {
  return (
    previousToken?.kind === 'food' &&
    previousToken.food.aisle === 'Meat and Seafood' &&
    CUT_WORDS.includes(token.words.join(' '))
  );
}

/**
 * Returns the distinct components of the foods in `tokens`. A claim applies up to the next
 * conjunction or boundary after a food: "vegan butter and ghee" has milk.
 */
export function collectComponents(tokens: readonly NameToken[]): FoodComponent[] {
  const components: FoodComponent[] = [];
  let removed: FoodComponent[] = [];
  let followsFood = false;
  for (const [index, token] of tokens.entries()) {
    if (isCutOf(token, tokens[index - 1])) continue;
    if (token.kind === 'claim') {
      removed = [...new Set([...removed, ...token.claim.removes])];
    } else if (token.kind === 'food') {
      components.push(...applyClaims(token.food.contains, removed));
      followsFood = true;
    } else if (followsFood && (token.kind === 'conjunction' || token.kind === 'boundary')) {
      removed = [];
      followsFood = false;
    }
  }
  return [...new Set(components)];
}

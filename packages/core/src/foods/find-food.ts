import type { Aisle } from './aisles.ts';
import type { Food } from './food.ts';
import { type NameToken, tokenizeName } from './tokenize-name.ts';

const AISLE_BY_QUALIFIER = new Map<string, Aisle>([
  ['frozen', 'Frozen'],
  ['canned', 'Cans and Jars'],
  ['jarred', 'Cans and Jars'],
  ['pickled', 'Cans and Jars'],
]);

/** The longest match of the first clause that has one. On a tie the last is the head noun. */
function selectMainFood(tokens: NameToken[]): Food | null {
  let food: Food | null = null;
  let maxWordCount = 0;
  for (const token of tokens) {
    if (token.kind === 'boundary' && food) break;
    if (token.kind === 'food' && token.words.length >= maxWordCount) {
      food = token.food;
      maxWordCount = token.words.length;
    }
  }
  return food;
}

function findQualifierAisle(tokens: NameToken[]): Aisle | undefined {
  return tokens.map((token) => AISLE_BY_QUALIFIER.get(token.words.join(' '))).find(Boolean);
}

/** False as well when a token is unknown or a claim, since either can name another product. */
function hasOnlyNeverListedFoods(tokens: NameToken[]): boolean {
  return tokens.every((token) =>
    token.kind === 'food'
      ? token.food.isNeverListed
      : token.kind !== 'unknown' && token.kind !== 'claim',
  );
}

/**
 * Returns the main food of `name` ("tuna in spring water" is tuna), adjusted for the rest of the
 * name: "frozen mango" is in the Frozen aisle, and "vegan
 * sausages" have no main protein.
 *
 * The match may be partial, so allergens must come from `deriveDietaryProfile`.
 */
export function findFood(name: string): Food | null {
  const tokens = tokenizeName(name);
  const food = selectMainFood(tokens);
  if (!food) return null;

  const isMeatFree = tokens.some(
    (token) => token.kind === 'claim' && token.claim.removes.includes('meat'),
  );
  return {
    ...food,
    aisle: findQualifierAisle(tokens) ?? food.aisle,
    mainProtein: isMeatFree ? null : food.mainProtein,
    isNeverListed: hasOnlyNeverListedFoods(tokens),
  };
}

import type { Aisle } from '../foods/aisles.ts';
import {
  ANIMAL_CUT_WORDS,
  BAKED_FORM_WORDS,
  DISH_BASE_WORDS,
  DISH_NAMES,
  DISH_STYLE_PHRASES,
} from '../foods/data/compound-words.ts';
import type { FoodComponent } from '../foods/food.ts';
import type { FoodToken, NameToken } from '../foods/tokenize-name.ts';
import { buildWordPattern } from '../text/word-lists.ts';
import { violatesDiet } from './derive-labels.ts';

const DISH_NAME_PATTERN = buildWordPattern(DISH_NAMES);
const CREAMY_COMPONENTS: FoodComponent[] = ['milk', 'peanut', 'tree-nut', 'sesame'];
/** The aisles of the foods that name a baked good's flavor. */
const FLAVOR_AISLES: Aisle[] = [
  'Produce',
  'Snacks and Nuts',
  'Spices',
  'Drinks',
  'Pasta and Grains',
];

/** Lists the tokens before `tokens[index]`, back to the start of its clause. */
function listPrecedingTokens(tokens: NameToken[], index: number): NameToken[] {
  const earlierTokens = tokens.slice(0, index);
  return earlierTokens.slice(earlierTokens.findLastIndex(({ kind }) => kind === 'boundary') + 1);
}

/** True for "rice" and "chicken wings", but not for "rice vinegar" or "chicken sausages". */
function isDishBase({ food, words }: FoodToken): boolean {
  const isCut = food.mainProtein !== null && words.at(-1) !== 'sausage';
  return DISH_BASE_WORDS.has(isCut ? (words[0] ?? '') : words.join('-'));
}

/** True if `token` names the sauce or the coating of `base`: "sesame noodles", "Korean beef". */
function isStyleOf(base: FoodToken, token: NameToken): boolean {
  return token.kind === 'food'
    ? token.food.aisle !== base.food.aisle && token.food.mainProtein === null
    : DISH_STYLE_PHRASES.has(token.words.join('-'));
}

/** True for a cheese or a nut butter, whereas "creamy mushrooms" have cream added. */
function isNaturallyCreamy({ food }: FoodToken): boolean {
  return CREAMY_COMPONENTS.some((component) => food.contains.includes(component));
}

function completesDish(token: NameToken, precedingTokens: NameToken[]): boolean {
  const previousToken = precedingTokens.at(-1);
  if (token.kind !== 'food') {
    const followsFlavor =
      previousToken?.kind === 'food' && FLAVOR_AISLES.includes(previousToken.food.aisle);
    return followsFlavor && BAKED_FORM_WORDS.has(token.words.join(' '));
  }
  if (previousToken?.words.join(' ') === 'creamy') return !isNaturallyCreamy(token);
  const isListItem = previousToken?.kind === 'conjunction';
  return (
    !isListItem && isDishBase(token) && precedingTokens.some((other) => isStyleOf(token, other))
  );
}

function hasCutWithoutAnimal(tokens: NameToken[]): boolean {
  return (
    tokens.some(({ words }) => ANIMAL_CUT_WORDS.has(words.join(' '))) &&
    !tokens.some(
      (token) => token.kind === 'food' && violatesDiet(token.food.contains, 'vegetarian'),
    )
  );
}

/** True if the known words of `name` together name a dish, which has more ingredients than they do. */
export function isPreparedDish(name: string, tokens: NameToken[]): boolean {
  return (
    DISH_NAME_PATTERN.test(name) ||
    hasCutWithoutAnimal(tokens) ||
    tokens.some((token, index) => completesDish(token, listPrecedingTokens(tokens, index)))
  );
}

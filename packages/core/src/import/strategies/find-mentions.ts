import { findFood } from '../../foods/find-food.ts';
import type { Food } from '../../foods/food.ts';
import { normalizeWords } from '../../foods/normalize-words.ts';
import { type NameToken, tokenizeName } from '../../foods/tokenize-name.ts';
import type { Ingredient } from '../../ingredients/ingredient.ts';

interface Candidate {
  ingredient: Ingredient;
  food: Food | null;
  words: string[];
}

/** Returns, for each food that `text` names, the ingredients that it may refer to. */
export type MentionFinder = (text: string) => Ingredient[][];

/** Words with which steps refer to a whole class of food. */
const CLASS_WORDS: [RegExp, (food: Food) => boolean][] = [
  [
    /^(?:meat|meatball|patty|burger|cutlet|fillet|steak|breast|thigh|wing|fish|seafood)$/,
    (food) => food.aisle === 'Meat and Seafood',
  ],
  [
    /^(?:pasta|noodle)$/,
    (food) => food.aisle === 'Pasta and Grains' && food.contains.includes('wheat'),
  ],
  [/^cheese$/, (food) => food.mainProtein === 'cheese'],
  [/^yolk$/, (food) => food.mainProtein === 'egg'],
];

/**
 * Tries the same food, the end of a name, any word of it, a class word, the animal ("beef"
 * for chuck roast), the whole fruit ("lime juice" for limes) and a first alternative, in this order.
 */
function matchToken(token: NameToken, candidates: Candidate[]): Candidate[] {
  const phrase = token.words.join(' ');
  const tokenFood = token.kind === 'food' ? token.food : null;
  const isInClass = CLASS_WORDS.find(([pattern]) => pattern.test(phrase))?.[1];
  const rules: ((candidate: Candidate) => boolean)[] = [
    ({ food }) => food !== null && food.name === tokenFood?.name,
    ({ food, words }) =>
      (tokenFood !== null || food === null) && ` ${words.join(' ')}`.endsWith(` ${phrase}`),
    ({ food, words }) =>
      food?.aisle === tokenFood?.aisle && food !== null && words.includes(phrase),
    ({ food }) => food !== null && isInClass !== undefined && isInClass(food),
    ({ food }) => food?.aisle === 'Meat and Seafood' && food.mainProtein === phrase,
    ({ words }) => words.at(-1) === phrase.replace(/ (?:juice|zest)$/, ''),
    ({ words }) => tokenFood !== null && words.join(' ').startsWith(`${phrase} or `),
  ];
  const rule = rules.find((candidateRule) => candidates.some(candidateRule));
  return rule ? candidates.filter(rule) : [];
}

export function createMentionFinder(ingredients: Ingredient[]): MentionFinder {
  const candidates = ingredients.map((ingredient) => ({
    ingredient,
    food: findFood(ingredient.name),
    words: normalizeWords(ingredient.name),
  }));
  const matchesByPhrase = new Map<string, Ingredient[]>();
  return (text) =>
    tokenizeName(text.replace(/\bsalt (?:and|&) /gi, 'salt, '))
      .map((token) => {
        const phrase = token.words.join(' ');
        const matches =
          matchesByPhrase.get(phrase) ??
          matchToken(token, candidates).map(({ ingredient }) => ingredient);
        matchesByPhrase.set(phrase, matches);
        return matches;
      })
      .filter((matches) => matches.length > 0);
}

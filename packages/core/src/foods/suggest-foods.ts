import { COMMON_PURCHASES } from './data/common-purchases.ts';
import type { Food } from './food.ts';
import { listFoods } from './list-foods.ts';
import { normalizeWords, splitWords } from './normalize-words.ts';

/** Most names have none of these characters, and skipping `splitWords` for them keeps a keystroke short. */
const UNNORMALIZED_CHARACTER_PATTERN = /[^a-z ]/;

export type FoodSuggestion = Pick<Food, 'name' | 'aisle'>;

interface IndexEntry {
  name: string;
  food: Food;
  /** The words of `name`, each preceded by a space, so that a search matches at word starts only. */
  searchText: string;
}

let indexEntries: IndexEntry[] | undefined;

function joinWords(words: string[]): string {
  return ` ${words.join(' ')}`;
}

function buildIndex(): IndexEntry[] {
  return listFoods()
    .filter((food) => !food.isNeverListed)
    .flatMap((food) =>
      [food.name, ...food.aliases].map((name) => ({
        name,
        food,
        searchText: UNNORMALIZED_CHARACTER_PATTERN.test(name)
          ? joinWords(splitWords(name))
          : ` ${name}`,
      })),
    );
}

/** Lower is better. In order of weight: exact match, first word, canonical name, common purchase. */
function rankEntry(entry: IndexEntry, queries: string[]): number {
  if (queries.includes(entry.searchText)) return -1;

  const rarityPenalty = COMMON_PURCHASES.has(entry.food.name) ? 0 : 1;
  const aliasPenalty = entry.name === entry.food.name ? 0 : 2;
  const positionPenalty = queries.some((query) => entry.searchText.startsWith(query)) ? 0 : 4;
  return rarityPenalty + aliasPenalty + positionPenalty;
}

/** Returns at most `limit` foods with a word that starts with `prefix`, under the matching name. */
export function suggestFoods(prefix: string, limit: number): FoodSuggestion[] {
  const words = splitWords(prefix);
  if (words.length === 0) return [];

  indexEntries ??= buildIndex();
  const typedQuery = joinWords(words);
  const singularQuery = joinWords(normalizeWords(prefix));
  const matches = indexEntries
    .filter(
      ({ searchText }) => searchText.includes(typedQuery) || searchText.endsWith(singularQuery),
    )
    .map((entry) => ({ entry, rank: rankEntry(entry, [typedQuery, singularQuery]) }))
    .sort(
      (left, right) => left.rank - right.rank || left.entry.name.length - right.entry.name.length,
    );

  const suggestions = new Map<Food, FoodSuggestion>();
  for (const {
    entry: { food, name },
  } of matches) {
    if (suggestions.size >= limit) break;
    if (!suggestions.has(food)) suggestions.set(food, { name, aisle: food.aisle });
  }
  return [...suggestions.values()];
}

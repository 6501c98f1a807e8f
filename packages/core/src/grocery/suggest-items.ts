import { LIMITS } from '../api/limits.ts';
import { splitWords } from '../foods/normalize-words.ts';
import { suggestFoods, type FoodSuggestion } from '../foods/suggest-foods.ts';
import type { Aisle } from '../foods/aisles.ts';
import { parseItemsInput } from './parse-grocery-input.ts';

const SUGGESTION_COUNT = 6;

export interface ItemSuggestion {
  completedText: string;
  aisle: Aisle;
}

function getSearchText(name: string): string {
  return ` ${splitWords(name).join(' ')}`;
}

/** Completes the last name in `text` and keeps the rest: "2 lem" becomes "2 lemons". `pastItems` rank first. */
export function suggestItems(text: string, pastItems: FoodSuggestion[]): ItemSuggestion[] {
  if (text.length > LIMITS.itemNameLength) return [];
  const result = parseItemsInput(text);
  const typedName = result.error === undefined ? result.value.at(-1)?.name : undefined;
  if (!typedName || !text.includes(typedName)) return [];

  const query = getSearchText(typedName);
  const matches = [
    ...pastItems.filter(({ name }) => getSearchText(name).includes(query)),
    ...suggestFoods(typedName, SUGGESTION_COUNT),
  ];
  const searchTexts = matches.map(({ name }) => getSearchText(name));
  const nameIndex = text.lastIndexOf(typedName);
  return matches
    .filter(({ name }, index) => searchTexts.indexOf(getSearchText(name)) === index)
    .slice(0, SUGGESTION_COUNT)
    .map(({ name, aisle }) => ({
      completedText: text.slice(0, nameIndex) + name + text.slice(nameIndex + typedName.length),
      aisle,
    }));
}

import { getOriginalRecipe } from '../eaters/apply-substitutions.ts';
import type { Food } from '../foods/food.ts';
import { singularizeWord, splitWords } from '../foods/normalize-words.ts';
import { tokenizeName } from '../foods/tokenize-name.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import { isMild } from './exclusions.ts';

export const FIELD_WEIGHTS = { title: 10, category: 6, ingredient: 3, tag: 2 };

interface Posting {
  recipeIndex: number;
  weight: number;
}

/** An inverted index from each word to the recipes that contain it. */
export interface SearchIndex {
  recipes: readonly CatalogRecipe[];
  postingsByWord: ReadonlyMap<string, Posting[]>;
  words: string[];
}

/** Lists the searchable fields of `recipe` in order of descending weight. */
function listFields(recipe: CatalogRecipe): { texts: (string | null)[]; weight: number }[] {
  const ingredients = recipe.requiresEntitlement ? [] : recipe.ingredients;
  // The words of `no-pork` would match a query for pork.
  const diets = recipe.dietaryProfile.diets.filter((diet) => diet !== 'no-pork');
  return [
    { texts: [recipe.title, getOriginalRecipe(recipe).title], weight: FIELD_WEIGHTS.title },
    { texts: [recipe.cuisine, recipe.form, recipe.mainProtein], weight: FIELD_WEIGHTS.category },
    { texts: ingredients.map(({ name }) => name), weight: FIELD_WEIGHTS.ingredient },
    {
      texts: [...recipe.flavorTags, ...diets, isMild(recipe) ? 'mild' : 'spicy'],
      weight: FIELD_WEIGHTS.tag,
    },
  ];
}

/**
 * Aliases of several words are resolved in the query instead, because the separate words of
 * "green onion" and "garbanzo beans" would match "green beans".
 */
function listSynonyms({ name, aliases, mainProtein }: Food): string[] {
  const synonyms = [name, ...aliases.filter((alias) => !alias.includes(' '))];
  if (mainProtein) synonyms.push(mainProtein);
  if (mainProtein === 'fish' || mainProtein === 'shellfish') synonyms.push('seafood');
  return synonyms;
}

/** Lists the words of `text` and of its foods' synonyms, as written and in the singular. */
function listSearchableWords(text: string, isTitle: boolean): string[] {
  const synonyms = tokenizeName(text)
    .flatMap((token) => (token.kind === 'food' ? listSynonyms(token.food) : []))
    // One word of a title is weak evidence of a longer name: Bun Cha has no hamburger buns.
    .filter((synonym) => !(isTitle && synonym.includes(' ')));
  const words = splitWords([text, text.replaceAll('-', ''), ...synonyms].join(' '));
  return [...new Set([...words, ...words.map(singularizeWord)])];
}

export function buildSearchIndex(recipes: readonly CatalogRecipe[]): SearchIndex {
  const postingsByWord = new Map<string, Posting[]>();
  const wordsByText = new Map<string, string[]>();

  function addText(text: string, posting: Posting): void {
    const words =
      wordsByText.get(text) ?? listSearchableWords(text, posting.weight === FIELD_WEIGHTS.title);
    wordsByText.set(text, words);
    for (const word of words) {
      const postings = postingsByWord.get(word) ?? [];
      if (postings.at(-1)?.recipeIndex !== posting.recipeIndex) postings.push(posting);
      postingsByWord.set(word, postings);
    }
  }

  recipes.forEach((recipe, recipeIndex) => {
    for (const { texts, weight } of listFields(recipe)) {
      for (const text of texts) addText(text ?? '', { recipeIndex, weight });
    }
  });
  return { recipes, postingsByWord, words: [...postingsByWord.keys()] };
}

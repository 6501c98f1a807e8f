import { splitWords } from '../foods/normalize-words.ts';
import { tokenizeName, type NameToken } from '../foods/tokenize-name.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import { matchWords } from './match-words.ts';
import type { SearchIndex } from './search-index.ts';

const STOP_WORDS = [
  'a',
  'and',
  'dinner',
  'dinners',
  'food',
  'for',
  'in',
  'of',
  'recipe',
  'recipes',
  'the',
  'with',
];

/** The score of each matching recipe, by recipe index. */
type Scores = Map<number, number>;

function listTerms(query: string): string[] {
  const words = [...new Set(splitWords(query))];
  const terms = words.filter((word) => !STOP_WORDS.includes(word));
  return terms.length > 0 ? terms : words;
}

function getCanonicalPhrase(token: NameToken): string | null {
  return token.kind === 'food' && token.words.length > 1 ? token.food.name : null;
}

/** Rewrites "spring onion soup" as "scallions soup". Empty if `query` names no multi-word food. */
function resolveAliases(query: string): string {
  const tokens = tokenizeName(query);
  if (!tokens.some(getCanonicalPhrase)) return '';
  return tokens.map((token) => getCanonicalPhrase(token) ?? token.words.join(' ')).join(' ');
}

function raiseScore(scores: Scores, recipeIndex: number, score: number): void {
  if (score > (scores.get(recipeIndex) ?? 0)) scores.set(recipeIndex, score);
}

function scoreTerm(index: SearchIndex, term: string): Scores {
  const scores: Scores = new Map();
  for (const { word, relevance } of matchWords(index, term)) {
    index.postingsByWord
      .get(word)
      ?.forEach(({ recipeIndex, weight }) => raiseScore(scores, recipeIndex, weight * relevance));
  }
  return scores;
}

/** Gives each recipe that matches all of `terms` the mean of their scores. */
function scoreTerms(index: SearchIndex, terms: string[]): Scores {
  let scores: Scores = new Map();
  for (const [termIndex, term] of terms.entries()) {
    const previousScores = scores;
    scores = new Map();
    scoreTerm(index, term).forEach((score, recipeIndex) => {
      const previousScore = termIndex === 0 ? 0 : previousScores.get(recipeIndex);
      if (previousScore !== undefined)
        scores.set(recipeIndex, previousScore + score / terms.length);
    });
    if (scores.size === 0) break;
  }
  return scores;
}

/** Returns the recipes that match every word of `query`, best first. A blank query matches all. */
export function searchRecipes(index: SearchIndex, query: string): CatalogRecipe[] {
  const terms = listTerms(query);
  if (terms.length === 0) return [...index.recipes];

  const scores = scoreTerms(index, terms);
  scoreTerms(index, listTerms(resolveAliases(query))).forEach((score, recipeIndex) =>
    raiseScore(scores, recipeIndex, score),
  );
  return index.recipes
    .map((recipe, recipeIndex) => ({ recipe, score: scores.get(recipeIndex) ?? 0 }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ recipe }) => recipe);
}

import { findFamilyName } from '../foods/food-families.ts';
import { splitWords } from '../foods/normalize-words.ts';
import { tokenizeName, type NameToken } from '../foods/tokenize-name.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import { splitWordList } from '../text/word-lists.ts';
import {
  findLabelPredicate,
  hasFamilyIngredient,
  isFoodPhrase,
  LABEL_PHRASES,
} from './exclusions.ts';
import { matchWords } from './match-words.ts';
import { parseQuery } from './parse-query.ts';
import { FIELD_WEIGHTS, type SearchIndex } from './search-index.ts';

const STOP_WORDS = splitWordList(`
  a and anything but dinner dinners food for idea ideas in leftover meal meals of or recipe recipes
  something the tonight with without
`);
/** Ranks olives above olive oil, and finds prosciutto for ham. */
const FAMILY_SCORE = 1;
/** Ranks "Turkey Chili" above "Chile-Lime Tacos" for chili. */
const TYPED_SPELLING_SCORE = 2;
const MIN_EXCLUDED_PREFIX_LENGTH = 3;

/** The score of each matching recipe, by recipe index. */
type Scores = Map<number, number>;

function listTerms(query: string): string[] {
  return [...new Set(splitWords(query))].filter((word) => !STOP_WORDS.includes(word));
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

function scoreSpelling({ title }: CatalogRecipe, terms: string[]): number {
  const words = title.toLowerCase().split(' ');
  return terms.every((term) => words.includes(term)) ? TYPED_SPELLING_SCORE : 0;
}

function rankRecipes(index: SearchIndex, text: string): CatalogRecipe[] {
  const terms = listTerms(text);
  if (terms.length === 0) return [...index.recipes];

  const scores = scoreTerms(index, terms);
  scoreTerms(index, listTerms(resolveAliases(text))).forEach((score, recipeIndex) =>
    raiseScore(scores, recipeIndex, score),
  );
  const familyName = findFamilyName(terms.join(' '));
  return index.recipes
    .map((recipe, recipeIndex) => {
      const familyScore = familyName && hasFamilyIngredient(recipe, familyName) ? FAMILY_SCORE : 0;
      return { recipe, score: (scores.get(recipeIndex) ?? 0) + familyScore };
    })
    .filter(({ score }) => score > 0)
    .map(({ recipe, score }) => ({ recipe, score: score + scoreSpelling(recipe, terms) }))
    .sort((first, second) => second.score - first.score)
    .map(({ recipe }) => recipe);
}

/** Returns the words that an unfinished or misspelled `phrase` can mean, or `phrase` itself. */
function listIntendedPhrases(index: SearchIndex, phrase: string): string[] {
  if (isFoodPhrase(phrase)) return [phrase];
  if (phrase.length < MIN_EXCLUDED_PREFIX_LENGTH) return [];
  return matchWords({ ...index, words: [...index.words, ...LABEL_PHRASES] }, phrase).map(
    ({ word }) => word,
  );
}

/** Lists the recipes that have `phrase`, and those whose ingredients cannot be checked for it. */
function listExcludedRecipes(index: SearchIndex, phrase: string): CatalogRecipe[] {
  const isAllowed = findLabelPredicate(phrase);
  if (isAllowed) return index.recipes.filter((recipe) => !isAllowed(recipe));

  const scores = scoreTerms(index, splitWords(phrase));
  const familyName = findFamilyName(phrase);
  return index.recipes.filter((recipe, recipeIndex) => {
    const score = scores.get(recipeIndex) ?? 0;
    if (!familyName) return score > 0;
    return (
      recipe.requiresEntitlement ||
      hasFamilyIngredient(recipe, familyName) ||
      score >= FIELD_WEIGHTS.category
    );
  });
}

/** Returns the recipes that satisfy every part of `query`, best first. A blank query matches all. */
export function searchRecipes(index: SearchIndex, query: string): CatalogRecipe[] {
  const { text, excludedPhrases } = parseQuery(query);
  const excludedRecipes = new Set(
    excludedPhrases
      .flatMap((phrase) => listIntendedPhrases(index, phrase))
      .flatMap((phrase) => listExcludedRecipes(index, phrase)),
  );
  return rankRecipes(index, text).filter((recipe) => !excludedRecipes.has(recipe));
}

/** Checks the labels that `query` excludes again, for results that were adapted after the search. */
export function filterByExcludedLabels(
  recipes: readonly CatalogRecipe[],
  query: string,
): CatalogRecipe[] {
  const predicates = parseQuery(query).excludedPhrases.flatMap(
    (phrase) => findLabelPredicate(phrase) ?? [],
  );
  return recipes.filter((recipe) => predicates.every((isAllowed) => isAllowed(recipe)));
}

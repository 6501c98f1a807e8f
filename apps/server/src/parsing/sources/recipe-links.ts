import { normalizeWords } from '@weeknight/core/foods/normalize-words.ts';
import { tokenizeName } from '@weeknight/core/foods/tokenize-name.ts';
import { findLinks } from '@weeknight/core/import/text/find-links.ts';
import { MAX_RECIPE_TEXT_LENGTH } from '@weeknight/core/import/text/parse-recipe-text.ts';
import { findPostSource } from './post-sources.ts';

const MAX_FOLLOWED_LINK_COUNT = 3;

export interface RecipeLink {
  url: string;
  /** Whether the link's line has the word "recipe". */
  isLabeled: boolean;
}

/** Returns the caption's links to other sites' pages, the labeled ones first. */
export function findRecipeLinks(caption: string): RecipeLink[] {
  const lines = caption.slice(0, MAX_RECIPE_TEXT_LENGTH).split('\n');
  const labeledLinks = lines.filter((line) => /\brecipe\b/i.test(line)).flatMap(findLinks);
  return [...new Set([...labeledLinks, ...lines.flatMap(findLinks)])]
    .filter((link) => {
      const url = URL.parse(link);
      return url !== null && url.pathname + url.search !== '/' && !findPostSource(link);
    })
    .slice(0, MAX_FOLLOWED_LINK_COUNT)
    .map((url) => ({ url, isLabeled: labeledLinks.includes(url) }));
}

/** A description also links to its author's other recipes, whose `texts` lack its title's food. */
export function isSameDish(postTitle: string, texts: string[]): boolean {
  const foodWords = tokenizeName(postTitle).flatMap(({ kind, words }) =>
    kind === 'food' ? words : [],
  );
  const words = new Set(texts.flatMap(normalizeWords));
  return foodWords.length === 0 || foodWords.some((word) => words.has(word));
}

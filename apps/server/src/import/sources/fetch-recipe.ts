import { normalizeWords } from '@weeknight/core/foods/normalize-words.ts';
import { tokenizeName } from '@weeknight/core/foods/tokenize-name.ts';
import type { ExtractedRecipe } from '@weeknight/core/import/extracted-recipe.ts';
import { findLinks } from '@weeknight/core/import/text/find-links.ts';
import {
  MAX_RECIPE_TEXT_LENGTH,
  parseRecipeText,
} from '@weeknight/core/import/text/parse-recipe-text.ts';
import { parseTranscript } from '@weeknight/core/import/text/parse-transcript.ts';
import { splitTextLines } from '@weeknight/core/import/text/split-text-lines.ts';
import { extractPageRecipe } from '../extraction/extract-page-recipe.ts';
import { instagramSource } from './instagram.ts';
import { pinterestSource } from './pinterest.ts';
import type { Post, PostSource, TextFetcher, TextResource } from './post.ts';
import { tiktokSource } from './tiktok.ts';
import { youtubeSource } from './youtube.ts';

const POST_SOURCES = [youtubeSource, tiktokSource, instagramSource, pinterestSource];
const MAX_FOLLOWED_LINK_COUNT = 3;
const MAX_TITLE_LENGTH = 300;

function findPostSource(url: URL): PostSource | undefined {
  return POST_SOURCES.find(({ hostPattern }) => hostPattern.test(url.hostname));
}

async function readPageRecipe(page: TextResource | null): Promise<ExtractedRecipe | null> {
  const recipe = page && (await extractPageRecipe(page.text));
  if (!recipe?.imageUrl) return recipe;
  return { ...recipe, imageUrl: URL.parse(recipe.imageUrl, page?.url)?.href ?? null };
}

/** Returns the caption's links to other sites' pages, first those on a line that says "recipe". */
function findRecipeLinks(caption: string): string[] {
  const lines = caption.slice(0, MAX_RECIPE_TEXT_LENGTH).split('\n');
  const links = [...lines.filter((line) => /\brecipe\b/i.test(line)), ...lines].flatMap(findLinks);
  return [...new Set(links)]
    .filter((link) => {
      const url = URL.parse(link);
      return url !== null && url.pathname + url.search !== '/' && !findPostSource(url);
    })
    .slice(0, MAX_FOLLOWED_LINK_COUNT);
}

/** A description also links to its author's other recipes, which lack the food in its title. */
function isSameDish(postTitle: string, recipe: ExtractedRecipe): boolean {
  const foodWords = tokenizeName(postTitle).flatMap(({ kind, words }) =>
    kind === 'food' ? words : [],
  );
  const recipeWords = new Set([recipe.title, ...recipe.ingredientLines].flatMap(normalizeWords));
  return foodWords.length === 0 || foodWords.some((word) => recipeWords.has(word));
}

async function readPostRecipe(post: Post, fetchText: TextFetcher): Promise<ExtractedRecipe | null> {
  const [postTitle] = splitTextLines(post.title.slice(0, MAX_TITLE_LENGTH));
  const addPostDetails = (recipe: ExtractedRecipe | null): ExtractedRecipe | null =>
    recipe && { ...recipe, title: postTitle ?? recipe.title, imageUrl: post.imageUrl };

  const captionRecipe = parseRecipeText(post.caption);
  if (captionRecipe) return addPostDetails(captionRecipe);
  for (const link of findRecipeLinks(post.caption)) {
    const linkedRecipe = await readPageRecipe(await fetchText(link));
    if (linkedRecipe && isSameDish(postTitle ?? '', linkedRecipe))
      return { ...linkedRecipe, imageUrl: linkedRecipe.imageUrl ?? post.imageUrl };
  }
  return addPostDetails(parseTranscript((await post.fetchTranscript?.()) ?? ''));
}

/** Finds the recipe at `link`: on a page, or in a post's caption, its links or its transcript. */
export async function fetchRecipe(
  link: string,
  fetchText: TextFetcher,
): Promise<ExtractedRecipe | null> {
  // A shortened link reveals only after its redirects that it leads to a post.
  const page = findPostSource(new URL(link)) ? null : await fetchText(link);
  const url = new URL(page?.url ?? link);
  const postSource = findPostSource(url);
  if (!postSource) return readPageRecipe(page);
  const post = await postSource.fetchPost(url, fetchText);
  return post && readPostRecipe(post, fetchText);
}

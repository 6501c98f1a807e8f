import type { ExtractedRecipe } from '@weeknight/core/import/extracted-recipe.ts';
import { parseRecipeText } from '@weeknight/core/import/text/parse-recipe-text.ts';
import { parseTranscript } from '@weeknight/core/import/text/parse-transcript.ts';
import { splitTextLines } from '@weeknight/core/import/text/split-text-lines.ts';
import { decodeBuffer } from 'encoding-sniffer';
import { extractPageRecipe } from '../extraction/extract-page-recipe.ts';
import { convertHtmlToText, parsePage } from '../html/parse-page.ts';
import { readOpenGraphPost } from './open-graph.ts';
import { findPostSource } from './post-sources.ts';
import type { Post, PostSource } from './post.ts';
import { findRecipeLinks, isSameDish, type RecipeLink } from './recipe-links.ts';
import { listCaptionCandidates, readTranscriptPanel } from './rendered-post.ts';

const MAX_TITLE_LENGTH = 300;
const MAX_CAPTIONS_LENGTH = 300_000;
const TRUNCATION_PATTERN = /(?:\.{3}|…)\s*(?:(?:see )?more)?\s*$/i;

interface Resource {
  url: string;
  contentType: string;
  body: Uint8Array;
}

/** Where else to look for a post's recipe, and the details that the recipe then takes from it. */
export interface PostSummary extends Omit<Post, 'caption'> {
  links: RecipeLink[];
}

type ResourceContent =
  { recipe: ExtractedRecipe; post?: never } | { recipe: null; post: PostSummary };

function decodeResource({ contentType, body }: Resource): string {
  const transportLayerEncodingLabel = /charset="?([\w-]+)/i.exec(contentType)?.[1];
  const buffer = Buffer.from(body.buffer, body.byteOffset, body.length);
  return decodeBuffer(buffer, { defaultEncoding: 'utf-8', transportLayerEncodingLabel });
}

function resolveImageUrl(imageUrl: string | null, pageUrl: string): string | null {
  return imageUrl ? (URL.parse(imageUrl, pageUrl)?.href ?? null) : null;
}

function summarizePost({ caption, ...post }: Post, pageUrl: string): PostSummary {
  return {
    ...post,
    title: splitTextLines(post.title.slice(0, MAX_TITLE_LENGTH))[0] ?? '',
    imageUrl: resolveImageUrl(post.imageUrl, pageUrl),
    links: findRecipeLinks(caption),
  };
}

function addPostDetails(recipe: ExtractedRecipe, post: PostSummary): ExtractedRecipe {
  return { ...recipe, title: post.title || recipe.title, imageUrl: post.imageUrl };
}

/** A text that the site has truncated would give a recipe with a part missing. */
function parseWholeCaption(caption: string): ExtractedRecipe | null {
  return TRUNCATION_PATTERN.test(caption.slice(-30)) ? null : parseRecipeText(caption);
}

function extractRecipe(html: string, pageUrl: string): ExtractedRecipe | null {
  const recipe = extractPageRecipe(html);
  return recipe && { ...recipe, imageUrl: resolveImageUrl(recipe.imageUrl, pageUrl) };
}

function readWebPage(html: string, url: string): ResourceContent {
  const pageRecipe = extractRecipe(html, url);
  if (pageRecipe) return { recipe: pageRecipe };
  const preview = readOpenGraphPost(parsePage(html));
  const post = summarizePost(preview, url);
  const recipe = parseWholeCaption(preview.caption);
  return recipe ? { recipe: addPostDetails(recipe, post) } : { recipe, post };
}

function readPost(text: string, url: string, source: PostSource): ResourceContent {
  const page = parsePage(text);
  const sourcePost = source.readPost(text, page, new URL(url));
  const preview = readOpenGraphPost(page);
  const post = summarizePost(sourcePost ?? preview, url);
  const recipe =
    parseRecipeText(sourcePost?.caption ?? '') ??
    listCaptionCandidates(page).map(parseWholeCaption).find(Boolean) ??
    parseTranscript(readTranscriptPanel(page)) ??
    (sourcePost ? null : extractPageRecipe(text)) ??
    parseWholeCaption(preview.caption);
  if (!recipe) return { recipe, post };
  // The title of a social site's link preview is often only the author's name.
  const title = sourcePost ? post.title : recipe.title || post.title;
  return { recipe: addPostDetails(recipe, { ...post, title }) };
}

/** Reads a web page, or one of the resources of the post at `postUrl`. */
export function readResource(input: { postUrl: string; resource: Resource }): ResourceContent {
  const { postUrl, resource } = input;
  const text = decodeResource(resource);
  const source = findPostSource(postUrl);
  return source ? readPost(text, postUrl, source) : readWebPage(text, resource.url);
}

/** Reads a page that `post` links to. Returns null for the recipe of another dish. */
export function readLinkedPage(input: {
  resource: Resource;
  post: PostSummary;
}): ExtractedRecipe | null {
  const { resource, post } = input;
  const recipe = extractRecipe(decodeResource(resource), resource.url);
  if (!recipe || !isSameDish(post.title, [recipe.title, ...recipe.ingredientLines])) return null;
  return { ...recipe, imageUrl: recipe.imageUrl ?? post.imageUrl };
}

/** Reads the timed text at `post.captionsUrl`. */
export function readCaptions(input: {
  resource: Resource;
  post: PostSummary;
}): ExtractedRecipe | null {
  const xml = decodeResource(input.resource).slice(0, MAX_CAPTIONS_LENGTH);
  // The text of each cue is escaped twice.
  const transcript = convertHtmlToText(convertHtmlToText(xml.replaceAll('</text>', ' </text>')));
  const recipe = parseTranscript(transcript);
  return recipe && addPostDetails(recipe, input.post);
}

import type { ExtractedRecipe } from '@weeknight/core/import/extracted-recipe.ts';
import type { ImportFailure } from '@weeknight/core/import/import-job.ts';
import type { LoadResult } from './load-resource.ts';
import type { FetchedResource } from '../context/page-fetcher.ts';
import type { ParserPool } from '../parsing/parser-pool.ts';
import { findPostSource } from '../parsing/sources/post-sources.ts';
import type { SourceOptions } from '../parsing/sources/post.ts';
import type { PostSummary } from '../parsing/sources/read-resource.ts';
import { isSameDish } from '../parsing/sources/recipe-links.ts';

export interface SearchContext extends SourceOptions {
  loadResource(url: string): Promise<LoadResult>;
  parserPool: ParserPool;
  signal: AbortSignal;
}

/** `sourceUrl` is the address of the page or post, to which a short link has been resolved. */
type SearchResult =
  { recipe: ExtractedRecipe; sourceUrl: string } | { recipe: null; failure: ImportFailure };

function buildFailure(reason: ImportFailure['reason'], url: string): SearchResult {
  return { recipe: null, failure: { reason, url } };
}

/** Tries the links in a post's caption and then its captions. `postUrl` is the post's address. */
async function searchPost(
  { loadResource, parserPool, signal }: SearchContext,
  post: PostSummary,
  postUrl: string,
): Promise<SearchResult> {
  let rejectedUrl: string | undefined;
  for (const { url, isLabeled } of post.links) {
    const { resource, failureReason, visitedUrls } = await loadResource(url);
    const recipe =
      resource && (await parserPool.runTask('readLinkedPage', { resource, post }, signal));
    if (recipe) return { recipe, sourceUrl: postUrl };
    // The device requests `rejectedUrl`, so it must be this post's recipe and not a sponsor's page.
    if (failureReason === 'rejected' && isLabeled && isSameDish(post.title, visitedUrls))
      rejectedUrl ??= url;
  }
  if (post.captionsUrl) {
    const { resource } = await loadResource(post.captionsUrl);
    const recipe =
      resource && (await parserPool.runTask('readCaptions', { resource, post }, signal));
    if (recipe) return { recipe, sourceUrl: postUrl };
    if (!resource) rejectedUrl ??= postUrl;
  }
  return rejectedUrl ? buildFailure('rejected', rejectedUrl) : buildFailure('no_recipe', postUrl);
}

/** Yields each resource that may hold the recipe, with the address of its page or post. */
async function* loadCandidates(
  context: SearchContext,
  link: string,
  uploadedPage: FetchedResource | undefined,
): AsyncGenerator<Omit<LoadResult, 'visitedUrls'> & { postUrl: string }> {
  const listResourceUrls = (url: string): string[] =>
    findPostSource(url)?.listResourceUrls(new URL(url), context) ?? [];

  if (uploadedPage) yield { postUrl: link, resource: uploadedPage, failureReason: null };
  // A short link reveals its post only in a redirect, which may lead on to a sign-in page.
  const needsPage = !uploadedPage && listResourceUrls(link).length === 0;
  const page = needsPage ? await context.loadResource(link) : null;
  const postUrl = page?.visitedUrls.find((url) => listResourceUrls(url).length > 0) ?? link;
  for (const url of listResourceUrls(postUrl))
    yield { postUrl, ...(await context.loadResource(url)) };
  if (page) yield { postUrl: page.resource?.url ?? postUrl, ...page };
}

/**
 * Finds the recipe at `link`: on a page, or in a post's caption, its links or its captions.
 * `uploadedPage` is the content of `link` as a device received it.
 */
export async function findRecipe(
  context: SearchContext,
  link: string,
  uploadedPage?: FetchedResource,
): Promise<SearchResult> {
  const { parserPool, signal } = context;
  let result = buildFailure('unreachable', link);
  for await (const candidate of loadCandidates(context, link, uploadedPage)) {
    const { postUrl, resource, failureReason } = candidate;
    if (failureReason === 'rejected') result = buildFailure('rejected', link);
    if (!resource) continue;
    const { recipe, post } = await parserPool.runTask(
      'readResource',
      { postUrl, resource },
      signal,
    );
    if (recipe) return { recipe, sourceUrl: postUrl };
    result = await searchPost(context, post, postUrl);
    if (result.recipe || result.failure.reason === 'rejected') return result;
    if (post.isComplete || !findPostSource(postUrl)) break;
    // A social site rejects a request with a sign-in page or a teaser, and a success status.
    result = buildFailure('rejected', link);
  }
  return signal.aborted ? buildFailure('timeout', link) : result;
}

import type { ImportFailure, ImportResult } from '@weeknight/core/import/import-job.ts';
import { MAX_URL_LENGTH } from '@weeknight/core/import/text/find-links.ts';
import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import type { FastifyBaseLogger } from 'fastify';
import type { ServerContext } from '../context/server-context.ts';
import { findRecipe } from './find-recipe.ts';
import { storeImportImage } from './import-images.ts';
import { loadResource, type LoadResult } from './load-resource.ts';
import type { FetchedResource } from '../context/page-fetcher.ts';

const IMPORT_TIMEOUT_MS = 20 * SECOND_MS;
const IMAGE_TIMEOUT_MS = 5 * SECOND_MS;

interface ImportRequest {
  url: string;
  /** The content of `url` as a device received it. */
  uploadedPage?: FetchedResource;
  logger: FastifyBaseLogger;
}

/** Returns the stored image's path, or null: a missing image does not fail the import. */
async function importImage(
  context: ServerContext,
  { url, logger }: ImportRequest,
  importSignal: AbortSignal,
): Promise<string | null> {
  const signal = AbortSignal.any([importSignal, AbortSignal.timeout(IMAGE_TIMEOUT_MS)]);
  const { resource } = await loadResource(context.pageFetcher, url, { signal, logger });
  return resource && storeImportImage(context, resource.body);
}

async function buildResult(
  context: ServerContext,
  { url: link, uploadedPage, logger }: ImportRequest,
  signal: AbortSignal,
): Promise<ImportResult> {
  const { pageFetcher, parserPool, youtubeApiKey } = context;
  // A video's description, and so each of its links, may come from two resources.
  const loadsByUrl = new Map<string, Promise<LoadResult>>();
  function loadOnce(url: string): Promise<LoadResult> {
    const load = loadsByUrl.get(url) ?? loadResource(pageFetcher, url, { signal, logger });
    loadsByUrl.set(url, load);
    return load;
  }

  const result = await findRecipe(
    { youtubeApiKey, loadResource: loadOnce, parserPool, signal },
    link,
    uploadedPage,
  );
  if (!result.recipe) return { draft: null, failure: result.failure };
  const { recipe } = result;
  const sourceUrl = result.sourceUrl.length > MAX_URL_LENGTH ? link : result.sourceUrl;
  const draft = await parserPool.runTask('buildStorableDraft', { recipe, sourceUrl }, signal);
  const imagePath = recipe.imageUrl
    ? await importImage(context, { url: recipe.imageUrl, logger }, signal)
    : null;
  return { draft: { ...draft, imagePath }, failure: null };
}

/** Builds the draft of the recipe at `request.url`, or reports why there is none. Never rejects. */
export async function importRecipe(
  context: ServerContext,
  request: ImportRequest,
): Promise<ImportResult> {
  const { url, uploadedPage, logger } = request;
  const signal = AbortSignal.timeout(context.importTimeoutMs ?? IMPORT_TIMEOUT_MS);
  const reportFailure = (failure: ImportFailure): ImportResult => {
    logger.info({ failureReason: failure.reason }, 'Import failed');
    return { draft: null, failure };
  };
  try {
    const result = await buildResult(context, request, signal);
    if (!result.failure) return result;
    // The device received the page, whatever the same site answers the server.
    const isUploadedUrl = uploadedPage && result.failure.url === url;
    return reportFailure(isUploadedUrl ? { reason: 'no_recipe', url } : result.failure);
  } catch (error) {
    if (!signal.aborted) logger.error(error, 'Import threw');
    return reportFailure({ reason: signal.aborted ? 'timeout' : 'no_recipe', url });
  }
}

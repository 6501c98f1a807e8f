import { buildDraft } from '@weeknight/core/import/build-draft.ts';
import { recipeContentSchema } from '@weeknight/core/import/recipe-content.ts';
import type { RecipeDraft } from '@weeknight/core/import/recipe-draft.ts';
import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import { decodeBuffer } from 'encoding-sniffer';
import type { FastifyBaseLogger } from 'fastify';
import type { ServerContext } from '../dependencies.ts';
import { storeImportImage } from './import-images.ts';
import { finishImportJob, IMPORT_QUEUE_NAME, startImportJob } from './import-job-repository.ts';
import type { FetchedResource } from './page-fetcher.ts';
import { fetchRecipe } from './sources/fetch-recipe.ts';
import type { TextResource } from './sources/post.ts';

const IMPORT_TIMEOUT_MS = 20 * SECOND_MS;
const IMAGE_TIMEOUT_MS = 5 * SECOND_MS;
/** A job that is still active this long after its start has lost its worker, and is retried. */
const JOB_EXPIRY_SECONDS = 25;
const CONCURRENT_JOB_COUNT = 8;

function decodeResource({ url, contentType, body }: FetchedResource): TextResource {
  const transportLayerEncodingLabel = /charset="?([\w-]+)/i.exec(contentType)?.[1];
  return {
    url,
    text: decodeBuffer(body, { defaultEncoding: 'utf-8', transportLayerEncodingLabel }),
  };
}

/** Returns null when no recipe is found in time. A missing image does not fail the import. */
async function fetchDraft(
  context: ServerContext,
  sourceUrl: string,
  logger: FastifyBaseLogger,
): Promise<RecipeDraft | null> {
  const { pageFetcher, importTimeoutMs = IMPORT_TIMEOUT_MS } = context;
  const signal = AbortSignal.timeout(importTimeoutMs);
  // An error's message holds the URL, which is the user's data, so only its kind is logged.
  function logFetchError({ name, code }: NodeJS.ErrnoException): null {
    logger.info({ name, code }, 'Import could not fetch a resource');
    return null;
  }

  const recipe = await fetchRecipe(sourceUrl, (url) =>
    pageFetcher.fetchResource(url, signal).then(decodeResource).catch(logFetchError),
  );
  if (!recipe) return null;
  const imagePath =
    recipe.imageUrl &&
    (await pageFetcher
      .fetchResource(
        recipe.imageUrl,
        AbortSignal.any([signal, AbortSignal.timeout(IMAGE_TIMEOUT_MS)]),
      )
      .then(({ body }) => storeImportImage(context, body))
      .catch(logFetchError));
  // Casting removes the characters that PostgreSQL cannot store.
  return recipeContentSchema.cast(buildDraft(recipe, { sourceUrl, imagePath: imagePath || null }));
}

export async function startImportWorker(
  context: ServerContext,
  logger: FastifyBaseLogger,
): Promise<void> {
  const { jobQueue } = context;
  await jobQueue.createQueue(IMPORT_QUEUE_NAME, {
    notify: true,
    expireInSeconds: JOB_EXPIRY_SECONDS,
    retryLimit: 2,
  });
  await jobQueue.work(
    IMPORT_QUEUE_NAME,
    { localConcurrency: CONCURRENT_JOB_COUNT, notifyPollingIntervalSeconds: 2 },
    async (jobs) => {
      for (const { id } of jobs) {
        const url = await startImportJob(context, id);
        if (url === null) continue;
        const draft = await fetchDraft(context, url, logger).catch((error: unknown) => {
          logger.error(error, `Import job ${id} threw`);
          return null;
        });
        await finishImportJob(context, id, draft);
      }
    },
  );
}

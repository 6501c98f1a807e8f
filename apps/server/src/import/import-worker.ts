import type { FastifyBaseLogger } from 'fastify';
import type { ServerContext } from '../context/server-context.ts';
import { finishImportJob, IMPORT_QUEUE_NAME, startImportJob } from './import-job-repository.ts';
import { importRecipe } from './import-recipe.ts';

/** A job that is still active this long after its start has lost its worker, and is retried. */
const JOB_EXPIRY_SECONDS = 25;
const CONCURRENT_JOB_COUNT = 8;

export async function startImportWorker(
  context: ServerContext,
  logger: FastifyBaseLogger,
): Promise<void> {
  const { jobQueue } = context;
  await jobQueue.createQueue(IMPORT_QUEUE_NAME, {
    expireInSeconds: JOB_EXPIRY_SECONDS,
    retryLimit: 2,
  });
  await jobQueue.work(
    IMPORT_QUEUE_NAME,
    { localConcurrency: CONCURRENT_JOB_COUNT },
    async (jobs) => {
      for (const { id } of jobs) {
        const url = await startImportJob(context, id);
        if (url === null) continue;
        await finishImportJob(context, id, await importRecipe(context, { url, logger }));
      }
    },
  );
}

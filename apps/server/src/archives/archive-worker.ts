import type { FastifyBaseLogger } from 'fastify';
import type { Job } from 'pg-boss';
import type { ServerContext } from '../context/server-context.ts';
import type { Manifest } from '../parsing/archive-formats/weeknight.ts';
import { ArchiveError } from './archive-error.ts';
import {
  ARCHIVE_QUEUE_NAME,
  type ArchiveImportRow,
  findImportRow,
  finishImport,
  getUploadedFile,
} from './archive-repository.ts';
import { type ArchiveJob, importRecipes } from './import-recipes.ts';
import { openArchive } from './open-archive.ts';
import { deriveRelatedRows, resolveManifest, saveRelatedRows } from './related-rows.ts';

/** Receives the jobs that have used up their retries. */
const DEAD_LETTER_QUEUE_NAME = 'archive-import-failed';

interface JobData {
  importId: string;
}

async function readManifest({ context, archive, signal }: ArchiveJob): Promise<Manifest | null> {
  if (!archive.manifestEntry) return null;
  const content = await archive.manifestEntry.readContent();
  const manifest =
    typeof content !== 'string' &&
    (await context.parserPool.runTask('readManifest', content, signal));
  if (!manifest) throw new ArchiveError('damaged');
  return manifest;
}

async function importArchive(
  context: ServerContext,
  row: ArchiveImportRow,
  signal: AbortSignal,
): Promise<void> {
  const { database } = context;
  const archive = await openArchive(getUploadedFile(database, row));
  const job = { context, row, archive, signal };
  const manifest = await readManifest(job);
  await database
    .updateTable('archiveImports')
    .set({ itemCount: archive.recipeEntries.length })
    .where('id', '=', row.id)
    .execute();
  const items = await importRecipes(job);
  const relatedRows = manifest ? resolveManifest(manifest, items) : deriveRelatedRows(items);
  await saveRelatedRows(context, row.userId, relatedRows);
}

/** Any error but an `ArchiveError` is thrown, so that the queue retries the job. */
async function runJob(context: ServerContext, { data, signal }: Job<JobData>): Promise<void> {
  const { database } = context;
  try {
    const row = await findImportRow(database, data.importId);
    if (row?.status === 'importing') await importArchive(context, row, signal);
    await finishImport(database, data.importId, null);
  } catch (error) {
    if (!(error instanceof ArchiveError)) throw error;
    await finishImport(database, data.importId, error.code);
  }
}

/** Imports one archive at a time per server instance, which bounds its memory. */
export async function startArchiveWorker(
  context: ServerContext,
  logger: FastifyBaseLogger,
): Promise<void> {
  const { database, jobQueue } = context;
  await jobQueue.createQueue(DEAD_LETTER_QUEUE_NAME);
  await jobQueue.createQueue(ARCHIVE_QUEUE_NAME, {
    heartbeatSeconds: 30,
    expireInSeconds: 3600,
    retryLimit: 5,
    retryDelay: 5,
    deadLetter: DEAD_LETTER_QUEUE_NAME,
  });
  await jobQueue.work<JobData>(ARCHIVE_QUEUE_NAME, async (jobs) => {
    for (const job of jobs) {
      await runJob(context, job).catch((error: unknown) => {
        if (!job.signal.aborted) logger.error(error, `Archive job ${job.id} threw`);
        throw error;
      });
    }
  });
  await jobQueue.work<JobData>(
    DEAD_LETTER_QUEUE_NAME,
    { pollingIntervalSeconds: 30 },
    async (jobs) => {
      for (const { data } of jobs) await finishImport(database, data.importId, 'internal_error');
    },
  );
}

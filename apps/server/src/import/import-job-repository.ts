import {
  type ImportFailure,
  type ImportJob,
  type ImportResult,
  NO_RECIPE_MESSAGE,
} from '@weeknight/core/import/import-job.ts';
import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import { fromKysely } from 'pg-boss';
import type { ServerContext } from '../context/server-context.ts';
import { wakeWorkers } from '../jobs/job-queue.ts';

export const IMPORT_QUEUE_NAME = 'import';
/** By this age every retry is used up, so an unfinished job counts as failed. */
const MAX_JOB_AGE_MS = 3 * MINUTE_MS;

/** Stores and queues the job in one transaction. A repeated `id` changes nothing. */
export async function createImportJob(
  { database, clock, jobQueue }: ServerContext,
  job: { id: string; userId: string; url: string },
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const insertedRow = await transaction
      .insertInto('importJobs')
      .values({ ...job, status: 'queued', createdAt: new Date(clock.getTime()) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedRow) return;
    await jobQueue.send(IMPORT_QUEUE_NAME, null, { id: job.id, db: fromKysely(transaction) });
  });
  wakeWorkers(jobQueue, IMPORT_QUEUE_NAME);
}

/** Returns null for a job that does not exist or that belongs to another user. */
export async function findImportJob(
  { database, clock }: ServerContext,
  id: string,
  userId: string,
): Promise<ImportJob | null> {
  const row = await database
    .selectFrom('importJobs')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) return null;
  const isAbandoned = !row.draft && clock.getTime() - row.createdAt.getTime() > MAX_JOB_AGE_MS;
  const status = isAbandoned ? 'failed' : row.status;
  const failure: ImportFailure | null =
    status === 'failed' ? (row.failure ?? { reason: 'timeout', url: row.url }) : null;
  return {
    id,
    url: row.url,
    status,
    error: failure && NO_RECIPE_MESSAGE,
    failure,
    draft: row.draft,
  };
}

/** Marks an unfinished job as `parsing` and returns its URL, or returns null. */
export async function startImportJob(
  { database }: ServerContext,
  id: string,
): Promise<string | null> {
  const row = await database
    .updateTable('importJobs')
    .set({ status: 'parsing' })
    .where('id', '=', id)
    .where('status', 'in', ['queued', 'parsing'])
    .returning('url')
    .executeTakeFirst();
  return row?.url ?? null;
}

export async function finishImportJob(
  { database }: ServerContext,
  id: string,
  { draft, failure }: ImportResult,
): Promise<void> {
  await database
    .updateTable('importJobs')
    .set(
      draft
        ? { status: 'draft', draft: JSON.stringify(draft) }
        : { status: 'failed', failure: JSON.stringify(failure) },
    )
    .where('id', '=', id)
    .execute();
}

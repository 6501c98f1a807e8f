import { UPLOADED_IMAGE_PATH_PREFIX } from '@weeknight/core/import/recipe-image.ts';
import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { sql } from 'kysely';
import type { ServerContext } from '../context/server-context.ts';

const CLEANUP_QUEUE_NAME = 'import-cleanup';
const DAILY_SCHEDULE = '30 3 * * *';
/** An unsaved draft exists only on its device, so its image is kept this long. */
const RETENTION_MS = 30 * DAY_MS;
/** A device that returns later starts its upload again. */
const UPLOAD_RETENTION_MS = 2 * DAY_MS;

/** Deletes old jobs and archive imports, and old images that no saved recipe uses. */
export async function deleteExpiredImports({ database, clock }: ServerContext): Promise<void> {
  const cutoffTime = new Date(clock.getTime() - RETENTION_MS);
  await database.deleteFrom('importJobs').where('createdAt', '<', cutoffTime).execute();
  await database.deleteFrom('archiveImports').where('createdAt', '<', cutoffTime).execute();
  await database
    .deleteFrom('archiveImports')
    .where('status', '=', 'uploading')
    .where('createdAt', '<', new Date(clock.getTime() - UPLOAD_RETENTION_MS))
    .execute();
  await sql`
    delete from import_images
    where created_at < ${cutoffTime} and not exists (
      select from scope_rows
      where table_name = 'importedRecipes' and data ->> 'deleted' = 'false'
        and data ->> 'imagePath' = ${UPLOADED_IMAGE_PATH_PREFIX} || import_images.id
    )
  `.execute(database);
}

export async function scheduleImportCleanup(context: ServerContext): Promise<void> {
  const { jobQueue } = context;
  await jobQueue.createQueue(CLEANUP_QUEUE_NAME);
  await jobQueue.schedule(CLEANUP_QUEUE_NAME, DAILY_SCHEDULE);
  await jobQueue.work(CLEANUP_QUEUE_NAME, { pollingIntervalSeconds: 30 }, () =>
    deleteExpiredImports(context),
  );
}

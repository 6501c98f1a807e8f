import {
  ARCHIVE_ERROR_MESSAGES,
  ARCHIVE_LIMITS,
  type ArchiveErrorCode,
  type ArchiveImport,
} from '@weeknight/core/archives/archive-import.ts';
import { type Selectable, sql } from 'kysely';
import { fromKysely } from 'pg-boss';
import type { ArchiveImportsTable, ArchiveItem } from '../database/archive-tables.ts';
import type { Database } from '../database/database.ts';
import type { ServerContext } from '../context/server-context.ts';
import { wakeWorkers } from '../jobs/job-queue.ts';
import type { ArchiveFile } from './archive-entries.ts';

export const ARCHIVE_QUEUE_NAME = 'archive-import';

export type ArchiveImportRow = Selectable<ArchiveImportsTable>;

export function findImportRow(
  database: Database,
  id: string,
): Promise<ArchiveImportRow | undefined> {
  return database.selectFrom('archiveImports').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function listItems(database: Database, importId: string): Promise<ArchiveItem[]> {
  const rows = await database
    .selectFrom('archiveItems')
    .select('result')
    .where('importId', '=', importId)
    .orderBy('itemIndex')
    .execute();
  return rows.map(({ result }) => result);
}

export async function insertItems(
  database: Database,
  importId: string,
  firstIndex: number,
  items: ArchiveItem[],
): Promise<void> {
  const rows = items.map((item, index) => ({
    importId,
    itemIndex: firstIndex + index,
    result: JSON.stringify(item),
  }));
  await database.insertInto('archiveItems').values(rows).execute();
}

export async function readArchiveImport(
  database: Database,
  { id, status, receivedByteCount, itemCount, errorCode }: ArchiveImportRow,
): Promise<ArchiveImport> {
  const { processedItemCount } = await database
    .selectFrom('archiveItems')
    .select(sql<number>`count(*)::integer`.as('processedItemCount'))
    .where('importId', '=', id)
    .executeTakeFirstOrThrow();
  const items = status === 'done' ? await listItems(database, id) : [];
  return {
    status,
    receivedByteCount,
    itemCount,
    processedItemCount,
    items: items.map(({ title, recipeId, skipReason, warnings }) => ({
      title,
      recipeId,
      skipReason,
      warnings,
    })),
    errorMessage: errorCode && ARCHIVE_ERROR_MESSAGES[errorCode],
  };
}

/** Stores the chunk if it is the next one, and queues the job with the last. */
export async function appendChunk(
  { database, jobQueue }: ServerContext,
  { id, byteCount }: ArchiveImportRow,
  { offset, content }: { offset: number; content: Uint8Array },
): Promise<void> {
  const receivedByteCount = offset + content.length;
  const isComplete = receivedByteCount === byteCount;
  await database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('archiveImports')
      .set({ receivedByteCount, status: isComplete ? 'importing' : 'uploading' })
      .where('id', '=', id)
      .where('status', '=', 'uploading')
      .where('receivedByteCount', '=', offset)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return;
    await transaction
      .insertInto('archiveChunks')
      .values({ importId: id, startOffset: offset, content })
      .execute();
    if (isComplete)
      await jobQueue.send(ARCHIVE_QUEUE_NAME, { importId: id }, { db: fromKysely(transaction) });
  });
  if (isComplete) wakeWorkers(jobQueue, ARCHIVE_QUEUE_NAME);
}

/** Ends an unfinished import, as failed if `errorCode` is set, and deletes its file. */
export async function finishImport(
  database: Database,
  id: string,
  errorCode: ArchiveErrorCode | null,
): Promise<void> {
  await database
    .updateTable('archiveImports')
    .set({ status: errorCode ? 'failed' : 'done', errorCode })
    .where('id', '=', id)
    .where('status', 'in', ['uploading', 'importing'])
    .execute();
  await database.deleteFrom('archiveChunks').where('importId', '=', id).execute();
}

export function getUploadedFile(
  database: Database,
  { id, fileName, byteCount }: ArchiveImportRow,
): ArchiveFile {
  async function* readRange(startOffset: number, endOffset: number): AsyncGenerator<Buffer> {
    let offset = startOffset;
    while (offset < Math.min(endOffset, byteCount)) {
      const offsetInChunk = offset % ARCHIVE_LIMITS.chunkBytes;
      const length = Math.min(endOffset - offset, ARCHIVE_LIMITS.chunkBytes);
      const { part } = await database
        .selectFrom('archiveChunks')
        .select(sql<Buffer>`substr(content, ${offsetInChunk + 1}, ${length})`.as('part'))
        .where('importId', '=', id)
        .where('startOffset', '=', offset - offsetInChunk)
        .executeTakeFirstOrThrow();
      offset += part.length;
      yield part;
    }
  }
  return { fileName, byteCount, readRange };
}

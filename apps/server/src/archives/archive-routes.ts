import { ApiError } from '@weeknight/core/api/api-error.ts';
import {
  ARCHIVE_ENDPOINTS,
  RECIPE_EXPORT_PATH,
} from '@weeknight/core/archives/archive-endpoints.ts';
import { ARCHIVE_ERROR_MESSAGES, ARCHIVE_LIMITS } from '@weeknight/core/archives/archive-import.ts';
import { HOUR_MS } from '@weeknight/core/time/durations.ts';
import type { FastifyInstance } from 'fastify';
import { type AttemptLimit, recordAttempt } from '../auth/attempt-limit.ts';
import type { ServerContext } from '../context/server-context.ts';
import { registerEndpoint } from '../http/register-endpoint.ts';
import { isRecipeFile } from '../parsing/archive-formats/read-archive-recipe.ts';
import { requireImportAccess } from '../import/import-access.ts';
import { hasZipSignature } from './archive-entries.ts';
import {
  appendChunk,
  type ArchiveImportRow,
  findImportRow,
  finishImport,
  readArchiveImport,
} from './archive-repository.ts';
import { exportRecipes } from './export-recipes.ts';

const ARCHIVES_PER_USER: AttemptLimit = {
  name: 'archive-by-user',
  maxAttemptCount: 30,
  windowMs: HOUR_MS,
  message: 'That’s 30 files in an hour. Try again later.',
};
const EXPORTS_PER_USER: AttemptLimit = { ...ARCHIVES_PER_USER, name: 'recipe-export-by-user' };

type ImportKey = Pick<ArchiveImportRow, 'id' | 'userId'>;

async function getImportRow(
  { database }: ServerContext,
  { id, userId }: ImportKey,
): Promise<ArchiveImportRow> {
  const row = await findImportRow(database, id);
  if (row?.userId === userId) return row;
  throw new ApiError(404, 'archive_not_found', 'This import has expired. Choose the file again.');
}

/** A user has one unfinished import. A new one replaces an upload, which may be abandoned. */
async function createImport(
  context: ServerContext,
  values: ImportKey & Pick<ArchiveImportRow, 'fileName' | 'byteCount'>,
): Promise<void> {
  const { database, clock } = context;
  await requireImportAccess(context, values.userId, ARCHIVES_PER_USER);
  await database
    .deleteFrom('archiveImports')
    .where('userId', '=', values.userId)
    .where('id', '!=', values.id)
    .where('status', '=', 'uploading')
    .execute();
  await database
    .insertInto('archiveImports')
    .values({ ...values, status: 'uploading', createdAt: new Date(clock.getTime()) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if (!(await findImportRow(database, values.id)))
    throw new ApiError(
      409,
      'archive_in_progress',
      'Another file is still importing. Try again in a few minutes.',
    );
}

export function registerArchiveRoutes(server: FastifyInstance, context: ServerContext): void {
  const { database } = context;

  registerEndpoint(server, ARCHIVE_ENDPOINTS.createImport, async ({ params, body, userId }) => {
    const key = { id: params.id, userId };
    if (!(await findImportRow(database, key.id))) await createImport(context, { ...body, ...key });
    return readArchiveImport(database, await getImportRow(context, key));
  });

  registerEndpoint(server, ARCHIVE_ENDPOINTS.uploadChunk, async ({ params, body, userId }) => {
    const key = { id: params.id, userId };
    const row = await getImportRow(context, key);
    const { offset, content } = body;
    if (content.length !== Math.min(ARCHIVE_LIMITS.chunkBytes, row.byteCount - offset))
      throw new ApiError(400, 'invalid_chunk_length', ARCHIVE_ERROR_MESSAGES.damaged);
    // A wrong file, such as a video, fails before the rest of it is uploaded.
    if (offset === 0 && !hasZipSignature(content) && !isRecipeFile(row.fileName))
      await finishImport(database, row.id, 'unknown_format');
    else await appendChunk(context, row, body);
    return readArchiveImport(database, await getImportRow(context, key));
  });

  registerEndpoint(server, ARCHIVE_ENDPOINTS.cancelUpload, async ({ params, userId }) => {
    await database
      .deleteFrom('archiveImports')
      .where('id', '=', params.id)
      .where('userId', '=', userId)
      .where('status', '=', 'uploading')
      .execute();
  });

  server.get(RECIPE_EXPORT_PATH, async ({ userId }, reply) => {
    await recordAttempt(context, EXPORTS_PER_USER, userId);
    const zipStream = await exportRecipes(context, userId);
    return reply.type('application/zip').send(zipStream);
  });
}

import { number, object } from 'yup';
import { defineEndpoint, defineUploadEndpoint } from '../api/endpoint.ts';
import { buildTextSchema } from '../api/field-schemas.ts';
import { ARCHIVE_ERROR_MESSAGES, ARCHIVE_LIMITS, type ArchiveImport } from './archive-import.ts';

const MAX_FILE_NAME_LENGTH = 1000;

const fileSchema = object({
  fileName: buildTextSchema(MAX_FILE_NAME_LENGTH).defined(),
  byteCount: number()
    .integer()
    .min(1, ARCHIVE_ERROR_MESSAGES.damaged)
    .max(ARCHIVE_LIMITS.fileBytes, ARCHIVE_ERROR_MESSAGES.too_large)
    .required(),
});

export const ARCHIVE_ENDPOINTS = {
  /** Creates the import unless `id` exists, and returns it. So it also polls and resumes. */
  createImport: defineEndpoint(
    'PUT',
    '/v1/archive-imports/:id',
    fileSchema,
  ).withResponse<ArchiveImport>(),
  /** Ignores a chunk whose `offset` is not `receivedByteCount`. The last chunk starts the job. */
  uploadChunk: defineUploadEndpoint(
    '/v1/archive-imports/:id/chunks',
    object({ offset: number().integer().min(0).max(ARCHIVE_LIMITS.fileBytes).required() }),
    ARCHIVE_LIMITS.chunkBytes,
  ).withResponse<ArchiveImport>(),
  /** Changes nothing once the upload is complete. */
  cancelUpload: defineEndpoint('DELETE', '/v1/archive-imports/:id').withResponse<undefined>(),
};

/** Serves the household's recipes as a ZIP file. */
export const RECIPE_EXPORT_PATH = '/v1/recipe-export';

import { ARCHIVE_LIMITS } from '@weeknight/core/archives/archive-import.ts';
import { isVisibleToUser } from '@weeknight/core/import/imported-recipe.ts';
import { recipeContentSchema } from '@weeknight/core/import/recipe-content.ts';
import { findUploadedImageId } from '@weeknight/core/import/recipe-image.ts';
import { sql } from 'kysely';
import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { Database } from '../database/database.ts';
import type { ServerContext } from '../context/server-context.ts';
import {
  EXPORT_FORMAT_VERSION,
  type Manifest,
  MANIFEST_FILE_NAME,
  RECIPE_FILE_EXTENSION,
  type RecipeFile,
} from '../parsing/archive-formats/weeknight.ts';
import { getSharedScopeId, iterateRows, readActiveRows, readRecipeRow } from './scope-tables.ts';

/** Leaves room in an importable file for the JSON and the ZIP headers of a full household. */
const MAX_IMAGE_BYTES = ARCHIVE_LIMITS.fileBytes - 200_000_000;

interface RecipeReference {
  id: string;
  createdAt: number;
  /** Null unless the recipe has an uploaded image. */
  imageId: string | null;
}

async function buildManifest(
  database: Database,
  scopeId: string,
  userId: string,
): Promise<Manifest> {
  const collections: Manifest['collections'] = [];
  for (const id of new Set([scopeId, userId])) {
    for (const { name, recipeIds } of await readActiveRows(database, id, 'collections'))
      collections.push({ name, recipeIds, isPersonal: id !== scopeId });
  }
  const feedback = await readActiveRows(database, scopeId, 'recipeFeedback');
  const declarations = await readActiveRows(database, scopeId, 'foodDeclarations');
  return {
    version: EXPORT_FORMAT_VERSION,
    collections,
    feedback: feedback.map(({ id, rating, note }) => ({ id, rating, note })),
    foodDeclarations: declarations.map(({ id, name, components }) => ({ id, name, components })),
  };
}

/** Lists the scope's recipes oldest first, which an import keeps as their order. */
async function listRecipeReferences(
  database: Database,
  scopeId: string,
  userId: string,
): Promise<RecipeReference[]> {
  const references: RecipeReference[] = [];
  for await (const row of iterateRows(database, scopeId, 'importedRecipes')) {
    const { id, createdAt, imagePath } = row;
    if (isVisibleToUser(row, userId))
      references.push({ id, createdAt, imageId: findUploadedImageId(imagePath) });
  }
  return references.sort((left, right) => left.createdAt - right.createdAt);
}

/** Returns the ids of the referenced images that still exist, up to a total of `maxBytes`. */
async function selectImageIds(
  database: Database,
  references: RecipeReference[],
  maxBytes: number,
): Promise<Set<string | null>> {
  const { rows } = await sql<{ id: string }>`
    select id from (
      select id, sum(octet_length(content)) over (order by id) as total_bytes
      from import_images where id = any(${references.map(({ imageId }) => imageId)})
    ) as images
    where total_bytes <= ${maxBytes}
  `.execute(database);
  return new Set(rows.map(({ id }) => id));
}

function encodeJson(value: Manifest | RecipeFile, indentWidth = 0): Buffer {
  return Buffer.from(JSON.stringify(value, null, indentWidth));
}

/**
 * Streams the ZIP file of the user's recipes. Each entry is read when the stream reaches it. A
 * recipe whose image would exceed `maxImageBytes` keeps the image's path on this server instead.
 */
export async function exportRecipes(
  context: ServerContext,
  userId: string,
  maxImageBytes = MAX_IMAGE_BYTES,
): Promise<Readable> {
  const { database } = context;
  const scopeId = await getSharedScopeId(context, userId);
  const manifest = await buildManifest(database, scopeId, userId);
  const references = await listRecipeReferences(database, scopeId, userId);
  const includedImageIds = await selectImageIds(database, references, maxImageBytes);

  const zipFile = new ZipFile();
  const zipStream = zipFile.outputStream as Readable;
  function addEntry(filePath: string, readContent: () => Promise<Buffer>): void {
    zipFile.addReadStreamLazy(
      filePath,
      { compress: !filePath.endsWith('.webp') },
      (provideStream) => {
        readContent().then(
          (content) => provideStream(null, Readable.from([content])),
          (error: Error) => zipStream.destroy(error),
        );
      },
    );
  }

  // Indentation could take the manifest over `ARCHIVE_LIMITS.entryBytes`.
  addEntry(MANIFEST_FILE_NAME, async () => encodeJson(manifest));
  for (const { id, imageId } of references) {
    const imageFile = includedImageIds.has(imageId) ? `${id}.webp` : null;
    addEntry(`recipes/${id}${RECIPE_FILE_EXTENSION}`, async () => {
      const row = await readRecipeRow(database, scopeId, id);
      const imagePath = imageFile ? null : row.imagePath;
      const content = recipeContentSchema.cast({ ...row, imagePath }, { stripUnknown: true });
      return encodeJson({ id, content, imageFile }, 2);
    });
    if (!imageFile) continue;
    addEntry(`recipes/${imageFile}`, async () => {
      const query = database.selectFrom('importImages').select('content').where('id', '=', imageId);
      return (await query.executeTakeFirstOrThrow()).content;
    });
  }
  zipFile.end();
  return zipStream;
}

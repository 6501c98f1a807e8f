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

interface RecipeReference {
  id: string;
  createdAt: number;
  /** Null unless the recipe has an uploaded image that still exists. */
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
  const images = await database
    .selectFrom('importImages')
    .select('id')
    .where('id', '=', sql<string>`any(${references.map(({ imageId }) => imageId)})`)
    .execute();
  const imageIds = new Set<string | null>(images.map(({ id }) => id));
  return references
    .map((reference) =>
      imageIds.has(reference.imageId) ? reference : { ...reference, imageId: null },
    )
    .sort((left, right) => left.createdAt - right.createdAt);
}

function encodeJson(value: Manifest | RecipeFile): Buffer {
  return Buffer.from(JSON.stringify(value, null, 2));
}

/** Streams the ZIP file of the user's recipes. Each entry is read when the stream reaches it. */
export async function exportRecipes(context: ServerContext, userId: string): Promise<Readable> {
  const { database } = context;
  const scopeId = await getSharedScopeId(context, userId);
  const manifest = await buildManifest(database, scopeId, userId);
  const references = await listRecipeReferences(database, scopeId, userId);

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

  addEntry(MANIFEST_FILE_NAME, async () => encodeJson(manifest));
  for (const { id, imageId } of references) {
    addEntry(`recipes/${id}${RECIPE_FILE_EXTENSION}`, async () => {
      const row = await readRecipeRow(database, scopeId, id);
      const imagePath = findUploadedImageId(row.imagePath) ? null : row.imagePath;
      const content = recipeContentSchema.cast({ ...row, imagePath }, { stripUnknown: true });
      return encodeJson({ id, content, imageFile: imageId && `${id}.webp` });
    });
    if (!imageId) continue;
    addEntry(`recipes/${id}.webp`, async () => {
      const query = database.selectFrom('importImages').select('content').where('id', '=', imageId);
      return (await query.executeTakeFirstOrThrow()).content;
    });
  }
  zipFile.end();
  return zipStream;
}

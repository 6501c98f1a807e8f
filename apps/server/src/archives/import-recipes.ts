import { buildTextSchema } from '@weeknight/core/api/field-schemas.ts';
import type { SkipReason } from '@weeknight/core/archives/archive-import.ts';
import { isVisibleToUser } from '@weeknight/core/import/imported-recipe.ts';
import { RECIPE_LIMITS } from '@weeknight/core/import/recipe-content.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import { posix } from 'node:path';
import type { ArchiveItem } from '../database/archive-tables.ts';
import type { ServerContext } from '../context/server-context.ts';
import type { ArchiveRecipe } from '../parsing/archive-formats/archive-recipe.ts';
import { storeImportImage } from '../import/import-images.ts';
import type { ArchiveEntry } from './archive-entries.ts';
import { type ArchiveImportRow, insertItems, listItems } from './archive-repository.ts';
import { commitMutations } from './commit-mutations.ts';
import type { Archive } from './open-archive.ts';
import { RecipeIndex } from './recipe-index.ts';
import { getSharedScopeId, iterateRows } from './scope-tables.ts';

const BATCH_RECIPE_COUNT = 10;
const PARSE_TIMEOUT_MS = 60 * SECOND_MS;

const storableTextSchema = buildTextSchema(RECIPE_LIMITS.titleLength).defined();

export interface ArchiveJob {
  context: ServerContext;
  row: ArchiveImportRow;
  archive: Archive;
  signal: AbortSignal;
}

interface PreparedItem {
  item: ArchiveItem;
  /** Absent if the item is skipped. */
  mutation?: Mutation;
}

function convertToStorableText(text: string): string {
  return storableTextSchema.cast(text.slice(0, RECIPE_LIMITS.titleLength));
}

async function loadRecipeIndex(
  { context, row }: ArchiveJob,
  items: ArchiveItem[],
): Promise<RecipeIndex> {
  const index = new RecipeIndex(row.userId);
  const recordedIds = new Set(items.map(({ recipeId }) => recipeId));
  const scopeId = await getSharedScopeId(context, row.userId);
  for await (const recipe of iterateRows(context.database, scopeId, 'importedRecipes')) {
    // An interrupted run may have saved a batch without recording it. Saving it again is a no-op.
    const isUnrecorded = recipe.createdAt >= row.createdAt.getTime() && !recordedIds.has(recipe.id);
    if (!isVisibleToUser(recipe, row.userId)) index.addTombstone(recipe.id);
    else if (!isUnrecorded || recipe.ownerId !== row.userId) index.addRecipe(recipe.id, recipe);
  }
  return index;
}

async function readRecipe(
  { context, signal }: ArchiveJob,
  { filePath, readContent }: ArchiveEntry,
): Promise<ArchiveRecipe | SkipReason> {
  const content = await readContent();
  if (typeof content === 'string') return content;
  const taskSignal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
  try {
    return await context.parserPool.runTask('readArchiveRecipe', { filePath, content }, taskSignal);
  } catch {
    // Unless the server is stopping, the entry exceeded its thread's time or memory.
    signal.throwIfAborted();
    return 'damaged';
  }
}

async function storeFirstImage(
  { context, archive }: ArchiveJob,
  { images }: ArchiveRecipe,
  entry: ArchiveEntry,
): Promise<string | null> {
  for (const image of images) {
    const source = await archive.readImage(image, entry);
    const imagePath = source && (await storeImportImage(context, source));
    if (imagePath) return imagePath;
  }
  return null;
}

async function prepareItem(
  job: ArchiveJob,
  index: RecipeIndex,
  entry: ArchiveEntry,
): Promise<PreparedItem> {
  const recipe = await readRecipe(job, entry);
  if (typeof recipe === 'string') {
    const title = convertToStorableText(posix.parse(entry.filePath).name);
    const details = { title, sourceId: '', rating: null, categories: [] };
    return { item: { ...details, recipeId: null, skipReason: recipe, warnings: [] } };
  }

  const { content, rating, categories } = recipe;
  const sourceId = convertToStorableText(recipe.sourceId);
  const details = { title: content.title, sourceId, rating, categories };
  const duplicateId = index.findDuplicateId(recipe);
  if (duplicateId)
    return { item: { ...details, recipeId: duplicateId, skipReason: 'duplicate', warnings: [] } };

  const id = index.deriveId(recipe);
  index.addRecipe(id, content);
  const imagePath = (await storeFirstImage(job, recipe, entry)) ?? content.imagePath;
  const warnings = [...recipe.warnings];
  if (recipe.images.length > 0 && !imagePath) warnings.push('unreadable_image');
  return {
    item: { ...details, recipeId: id, skipReason: null, warnings },
    mutation: { type: 'createRecipe', id, content: { ...content, imagePath } },
  };
}

async function saveBatch(
  { context, row }: ArchiveJob,
  batch: PreparedItem[],
): Promise<ArchiveItem[]> {
  const mutations = batch.flatMap(({ mutation }) => mutation ?? []);
  const rejectionCodes = await commitMutations(
    context,
    { userId: row.userId, scopeName: 'shared' },
    mutations,
  );
  return batch.map(({ item, mutation }) => {
    const code = mutation && rejectionCodes.get(mutation);
    if (!code) return item;
    const skipReason = code === 'entitlement_required' ? 'no_access' : 'no_space';
    return { ...item, recipeId: null, skipReason, warnings: [] };
  });
}

/** Saves the archive's recipes, continuing after the last recorded one. Returns every result. */
export async function importRecipes(job: ArchiveJob): Promise<ArchiveItem[]> {
  const { context, row, archive, signal } = job;
  const items = await listItems(context.database, row.id);
  const index = await loadRecipeIndex(job, items);
  while (items.length < archive.recipeEntries.length) {
    const entries = archive.recipeEntries.slice(items.length, items.length + BATCH_RECIPE_COUNT);
    // `Array.fromAsync` awaits each item before the next, so one entry is in memory at a time.
    const batch = await Array.fromAsync(entries, (entry) => prepareItem(job, index, entry));
    signal.throwIfAborted();
    const savedItems = await saveBatch(job, batch);
    await insertItems(context.database, row.id, items.length, savedItems);
    items.push(...savedItems);
  }
  return items;
}

import { LIMITS } from '@weeknight/core/api/limits.ts';
import type { Collection } from '@weeknight/core/collections/collection.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { randomUUID } from 'node:crypto';
import type { ArchiveItem } from '../database/archive-tables.ts';
import type { ServerContext } from '../context/server-context.ts';
import type { Manifest } from '../parsing/archive-formats/weeknight.ts';
import { commitMutations } from './commit-mutations.ts';
import { getSharedScopeId, readActiveRows } from './scope-tables.ts';

/** What an archive has besides recipes. Its recipe ids are the household's. */
export type RelatedRows = Omit<Manifest, 'version'>;

/** Builds collections and ratings from the added recipes. A duplicate keeps the ones it has. */
export function deriveRelatedRows(items: ArchiveItem[]): RelatedRows {
  const addedItems = items.flatMap(({ recipeId, skipReason, rating, categories }) =>
    recipeId && !skipReason ? { id: recipeId, rating, categories } : [],
  );
  const collectionsByKey = new Map<string, RelatedRows['collections'][number]>();
  for (const { id, categories } of addedItems) {
    for (const name of categories) {
      const key = name.toLowerCase();
      const collection = collectionsByKey.get(key) ?? { name, isPersonal: false, recipeIds: [] };
      collection.recipeIds.push(id);
      collectionsByKey.set(key, collection);
    }
  }
  return {
    // The app lists the newest collection first, so these show from A to Z.
    collections: [...collectionsByKey.values()].sort((left, right) =>
      right.name.localeCompare(left.name),
    ),
    feedback: addedItems.filter(({ rating }) => rating).map(({ id, rating }) => ({ id, rating })),
    foodDeclarations: [],
  };
}

/** Replaces each exported recipe's id with that of the household's copy. Library ids stay. */
export function resolveManifest(manifest: Manifest, items: ArchiveItem[]): RelatedRows {
  const idsBySourceId = new Map(items.map(({ sourceId, recipeId }) => [sourceId, recipeId]));
  const resolveId = (id: string): string => idsBySourceId.get(id) ?? id;
  return {
    collections: manifest.collections.map((collection) => ({
      ...collection,
      recipeIds: collection.recipeIds.map(resolveId),
    })),
    feedback: manifest.feedback.map((feedback) => ({ ...feedback, id: resolveId(feedback.id) })),
    foodDeclarations: manifest.foodDeclarations,
  };
}

/** Adds to the collection of the same name. What does not fit there starts a new collection. */
function buildCollectionMutations(
  { name, recipeIds }: RelatedRows['collections'][number],
  existingCollections: Collection[],
): Mutation[] {
  const matchingCollections = existingCollections.filter(
    (other) => other.name.toLowerCase() === name.toLowerCase(),
  );
  const includedIds = new Set(matchingCollections.flatMap((collection) => collection.recipeIds));
  const missingIds = [...new Set(recipeIds)].filter((id) => !includedIds.has(id));
  const mutations: Mutation[] = matchingCollections.flatMap(({ id, recipeIds: { length } }) =>
    missingIds
      .splice(0, LIMITS.recipesPerCollection - length)
      .map((recipeId) => ({ type: 'setCollectionRecipe', id, recipeId, isIncluded: true })),
  );
  if (matchingCollections.length > 0 && missingIds.length === 0) return mutations;
  do {
    const batchIds = missingIds.splice(0, LIMITS.recipesPerCollection);
    mutations.push({ type: 'createCollection', id: randomUUID(), name, recipeIds: batchIds });
  } while (missingIds.length > 0);
  return mutations;
}

/** Saves `rows` without replacing a rating, note or declaration. Repeating it changes nothing. */
export async function saveRelatedRows(
  context: ServerContext,
  userId: string,
  rows: RelatedRows,
): Promise<void> {
  const { database } = context;
  const sharedScopeId = await getSharedScopeId(context, userId);
  const collectionsByScopeName = Map.groupBy(rows.collections, ({ isPersonal }) =>
    isPersonal ? 'personal' : 'shared',
  );
  for (const [scopeName, collections] of collectionsByScopeName) {
    const scopeId = scopeName === 'personal' ? userId : sharedScopeId;
    const existingCollections = await readActiveRows(database, scopeId, 'collections');
    const mutations = collections.flatMap((collection) =>
      buildCollectionMutations(collection, existingCollections),
    );
    await commitMutations(context, { userId, scopeName }, mutations);
  }

  const readIds = async (tableName: 'recipeFeedback' | 'foodDeclarations'): Promise<Set<string>> =>
    new Set((await readActiveRows(database, sharedScopeId, tableName)).map(({ id }) => id));
  const feedbackIds = await readIds('recipeFeedback');
  const declarationIds = await readIds('foodDeclarations');
  await commitMutations(context, { userId, scopeName: 'shared' }, [
    ...rows.feedback
      .filter(({ id }) => !feedbackIds.has(id))
      .map((feedback): Mutation => ({ type: 'setRecipeFeedback', ...feedback })),
    ...rows.foodDeclarations
      .filter(({ id }) => !declarationIds.has(id))
      .map((declaration): Mutation => ({ type: 'declareFood', ...declaration })),
  ]);
}

import { expect, test } from 'vitest';
import { LIMITS } from '../api/limits.ts';
import { applyMutation } from '../sync/apply-mutation.ts';
import type { Mutation } from '../sync/mutation.ts';
import { applyRowChanges, EMPTY_SCOPE_ROWS } from '../sync/scope-rows.ts';

const id = 'favorites';

function buildCreation(recipeIds: string[] = []): Mutation {
  return { type: 'createCollection', id, name: 'Favorites', recipeIds };
}

function buildInclusion(recipeId: string, isIncluded: boolean): Mutation {
  return { type: 'setCollectionRecipe', id, recipeId, isIncluded };
}

/** Applies the mutations in the given order and returns the collection. */
function applyEdits(...edits: [editedAt: number, mutation: Mutation][]) {
  let rows = EMPTY_SCOPE_ROWS;
  for (const [editedAt, mutation] of edits) {
    const context = { userId: 'user', deviceId: 'device', editedAt };
    rows = applyRowChanges(rows, applyMutation(rows, mutation, context));
  }
  return rows.collections.get(id);
}

test('concurrent additions of different recipes are both kept', () => {
  const collection = applyEdits(
    [1, buildCreation()],
    [3, buildInclusion('tacos', true)],
    [2, buildInclusion('curry', true)],
  );
  expect(collection?.recipeIds).toEqual(['tacos', 'curry']);
});

test('a recipe added twice is listed once', () => {
  const collection = applyEdits([1, buildCreation(['tacos'])], [2, buildInclusion('tacos', true)]);
  expect(collection?.recipeIds).toEqual(['tacos']);
});

test('an earlier addition that arrives late does not undo a removal', () => {
  const collection = applyEdits(
    [1, buildCreation(['tacos'])],
    [3, buildInclusion('tacos', false)],
    [2, buildInclusion('tacos', true)],
  );
  expect(collection?.recipeIds).toEqual([]);
});

test('a rename and a concurrent addition are both kept', () => {
  const collection = applyEdits(
    [1, buildCreation()],
    [3, { type: 'renameCollection', id, name: 'Best' }],
    [2, buildInclusion('tacos', true)],
  );
  expect(collection).toMatchObject({ name: 'Best', recipeIds: ['tacos'] });
});

test('a repeated creation does not restore a deleted collection', () => {
  const collection = applyEdits(
    [1, buildCreation()],
    [2, { type: 'setCollectionDeleted', id, deleted: true }],
    [3, buildCreation()],
  );
  expect(collection?.deleted).toBe(true);
});

test('an addition to a deleted collection is rejected', () => {
  expect(() =>
    applyEdits(
      [1, buildCreation()],
      [2, { type: 'setCollectionDeleted', id, deleted: true }],
      [3, buildInclusion('tacos', true)],
    ),
  ).toThrow('collection_deleted');
});

test('undoing a deletion restores the collection with its recipes', () => {
  const collection = applyEdits(
    [1, buildCreation(['tacos'])],
    [2, { type: 'setCollectionDeleted', id, deleted: true }],
    [3, { type: 'setCollectionDeleted', id, deleted: false }],
  );
  expect(collection).toMatchObject({ deleted: false, recipeIds: ['tacos'] });
});

test('an addition to a purged collection is rejected', () => {
  expect(() => applyEdits([1, buildInclusion('tacos', true)])).toThrow('collection_deleted');
});

test('an addition to a full collection is rejected', () => {
  const recipeIds = Array.from(
    { length: LIMITS.recipesPerCollection },
    (_, index) => `recipe${index}`,
  );
  expect(() =>
    applyEdits([1, buildCreation(recipeIds)], [2, buildInclusion('tacos', true)]),
  ).toThrow('collection_full');
});

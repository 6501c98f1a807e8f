import type { ImportedRecipe } from '@weeknight/core/import/imported-recipe.ts';
import { createRow } from '@weeknight/core/rows/synced-row.ts';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { FakeStorage } from '../../../../dev/fakes/client/fake-storage.ts';
import { buildRecipeContent } from '../../../../test/support/imported-recipes.ts';
import { DeviceStorage } from '../storage/device-storage.ts';
import { DerivedRecipeCache } from './derived-recipe-cache.ts';

const NO_IDS = new Set<string>();
const ROWS: ImportedRecipe[] = Array.from({ length: 40 }, (_, index) =>
  createRow(
    { ...buildRecipeContent(), id: `recipe-${index}`, ownerId: null },
    { userId: 'user', deviceId: 'device', editedAt: 0 },
  ),
);

let storage: FakeStorage;

beforeEach(() => {
  vi.useFakeTimers();
  storage = new FakeStorage();
});
afterEach(() => void vi.useRealTimers());

function createCache(appVersion = '1.0.0') {
  const deviceStorage = new DeviceStorage(storage, { reportError: vi.fn(), onFull: vi.fn() });
  return new DerivedRecipeCache(deviceStorage, appVersion);
}

function loadAllRecipes(rows: ImportedRecipe[], cache = createCache()) {
  cache.startLoading(rows);
  vi.runAllTimers();
  return cache.listRecipes(rows, NO_IDS);
}

/** Stores every recipe as a faulty parser would have derived it. */
function storeRecipesWithoutAllergens() {
  loadAllRecipes(ROWS);
  for (const key of storage.getAllKeys())
    storage.set(key, storage.getString(key)!.replace('"allergens":["wheat"]', '"allergens":[]'));
}

test('only the first rows and the required ones are derived at launch', () => {
  const recipes = createCache().listRecipes(ROWS, new Set(['recipe-39']));
  expect(recipes.map(({ id }) => id).slice(-2)).toEqual(['recipe-11', 'recipe-39']);
});

test('the background loads the remaining rows', () => {
  expect(loadAllRecipes(ROWS)).toHaveLength(40);
});

test('a later launch reads the stored recipe instead of deriving it', () => {
  storeRecipesWithoutAllergens();
  expect(loadAllRecipes(ROWS)[0]?.dietaryProfile.allergens).toEqual([]);
});

test('a new app version corrects the labels of a saved import', () => {
  storeRecipesWithoutAllergens();
  const [recipe] = loadAllRecipes(ROWS, createCache('1.1.0'));
  expect(recipe?.dietaryProfile.allergens).toEqual(['wheat']);
});

test('an edit of the last row is listed at once', () => {
  const cache = createCache();
  loadAllRecipes(ROWS, cache);
  const editedRows = ROWS.with(39, { ...ROWS[39]!, title: 'Minty peas' });
  expect(cache.listRecipes(editedRows, NO_IDS)[39]?.title).toBe('Minty peas');
});

test('the stored recipe of a deleted row is removed', () => {
  loadAllRecipes(ROWS);
  loadAllRecipes(ROWS.slice(1));
  expect(storage.getAllKeys()).toHaveLength(39);
});

test('nothing is stored after the last consumer has stopped', () => {
  const stopLoading = createCache().startLoading(ROWS);
  stopLoading();
  vi.runAllTimers();
  expect(storage.getAllKeys()).toEqual([]);
});

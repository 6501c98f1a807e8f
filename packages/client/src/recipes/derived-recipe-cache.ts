import { getImportedRecipe, type ImportedRecipe } from '@weeknight/core/import/imported-recipe.ts';
import { serializeRecipeContent } from '@weeknight/core/import/recipe-content.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import { createStore } from 'zustand/vanilla';
import type { DeviceStorage } from '../storage/device-storage.ts';
import { defineStorageKey, type StorageKey } from '../storage/storage-key.ts';

/** The first rows at launch, and the few that an edit changes, load at once to avoid flicker. */
const SYNCHRONOUS_ROW_COUNT = 12;
const SLICE_MS = 8;
const PROGRESS_INTERVAL_MS = 2000;

interface StoredRecipe {
  /** All that `recipe` was derived from. */
  inputs: string;
  recipe: Recipe;
}

function getRecipeKey(id: string): StorageKey<StoredRecipe> {
  return defineStorageKey(`derivedRecipe.${id}`);
}

/**
 * Lists the recipes of many imports without blocking. Each is derived once per app version and
 * content, and stored on the device. All but the first few load in background slices.
 */
export class DerivedRecipeCache {
  /** Its state changes whenever the background has loaded more recipes. */
  readonly progress = createStore(() => ({ revision: 0 }));
  private readonly storage: DeviceStorage;
  private readonly appVersion: string;
  private readonly recipesByRow = new WeakMap<ImportedRecipe, Recipe>();
  private pendingRows: ImportedRecipe[] = [];
  private consumerCount = 0;
  private timeout: ReturnType<typeof setTimeout> | undefined;

  constructor(storage: DeviceStorage, appVersion: string) {
    this.storage = storage;
    this.appVersion = appVersion;
  }

  /** Returns the loaded recipes of `rows`, which include every one in `requiredIds`. */
  listRecipes(rows: ImportedRecipe[], requiredIds: ReadonlySet<string | null>): Recipe[] {
    const unloadedCount = rows.filter((row) => !this.recipesByRow.has(row)).length;
    for (const [index, row] of rows.entries()) {
      if (Math.min(index, unloadedCount) < SYNCHRONOUS_ROW_COUNT || requiredIds.has(row.id))
        this.loadRecipe(row);
    }
    return rows.flatMap((row) => this.recipesByRow.get(row) ?? []);
  }

  /**
   * Loads all `rows` in the background and removes the stored recipes of any others. Loading stops
   * once every caller has called the returned function.
   */
  startLoading(rows: ImportedRecipe[]): () => void {
    const keys = new Set(rows.map(({ id }) => getRecipeKey(id)));
    for (const key of this.storage.listKeys(getRecipeKey('')))
      if (!keys.has(key)) this.storage.remove(key);

    this.pendingRows = rows.filter((row) => !this.recipesByRow.has(row));
    this.consumerCount += 1;
    if (this.pendingRows.length > 0) this.scheduleSlice(Date.now());
    return () => {
      this.consumerCount -= 1;
      if (this.consumerCount === 0) clearTimeout(this.timeout);
    };
  }

  private scheduleSlice(progressTime: number): void {
    clearTimeout(this.timeout);
    this.timeout = setTimeout(() => this.loadSlice(progressTime), 0);
  }

  private loadSlice(progressTime: number): void {
    const deadline = Date.now() + SLICE_MS;
    for (let row; Date.now() < deadline && (row = this.pendingRows.shift());) this.loadRecipe(row);

    const isComplete = this.pendingRows.length === 0;
    const reportsProgress = isComplete || deadline - progressTime > PROGRESS_INTERVAL_MS;
    if (!isComplete) this.scheduleSlice(reportsProgress ? deadline : progressTime);
    if (reportsProgress) this.progress.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  private loadRecipe(row: ImportedRecipe): void {
    if (this.recipesByRow.has(row)) return;
    const key = getRecipeKey(row.id);
    const inputs = [this.appVersion, row.ownerId, serializeRecipeContent(row)].join();
    let stored = this.storage.read(key);
    if (stored?.inputs !== inputs) {
      stored = { inputs, recipe: getImportedRecipe(row) };
      this.storage.write(key, stored);
    }
    this.recipesByRow.set(row, stored.recipe);
  }
}

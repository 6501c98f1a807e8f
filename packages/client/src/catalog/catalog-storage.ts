import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import type { DeviceStorage } from '../storage/device-storage.ts';
import { defineStorageKey, type StorageKey } from '../storage/storage-key.ts';

export interface CatalogEntry {
  /** Null if the device derived the recipe itself, which makes it outdated. */
  version: string | null;
  recipe: CatalogRecipe;
}

export interface Catalog {
  /** The ETag of the server's index, if `entries` is known to match it. */
  etag: string | null;
  entries: CatalogEntry[];
}

/** An entry has a key of its own, so that an update writes only what changed. */
export const CATALOG_INDEX_KEY = defineStorageKey<{ etag: string | null; ids: string[] }>(
  'catalogIndex',
);

function buildEntryKey(recipeId: string): StorageKey<CatalogEntry> {
  return defineStorageKey(`catalogEntry.${recipeId}`);
}

export function readCatalog(storage: DeviceStorage): Catalog | null {
  const index = storage.read(CATALOG_INDEX_KEY);
  if (!index) return null;
  const entries = index.ids.flatMap((id) => storage.read(buildEntryKey(id)) ?? []);
  return { etag: entries.length === index.ids.length ? index.etag : null, entries };
}

/**
 * Writes the entries that are not in `previousEntries`, and removes the rest of those. The order
 * of the steps ensures that a crash or a full device leaves entries missing, which `readCatalog`
 * detects, and never outdated or unlisted, which could keep paid content on the device.
 */
export function writeCatalog(
  storage: DeviceStorage,
  { etag, entries }: Catalog,
  previousEntries: CatalogEntry[] = [],
): void {
  const currentSet = new Set(entries);
  const previousSet = new Set(previousEntries);
  for (const entry of previousEntries) {
    if (!currentSet.has(entry)) storage.remove(buildEntryKey(entry.recipe.id));
  }
  storage.write(CATALOG_INDEX_KEY, { etag, ids: entries.map(({ recipe }) => recipe.id) });
  for (const entry of entries) {
    if (!previousSet.has(entry)) storage.write(buildEntryKey(entry.recipe.id), entry);
  }
}

import { restrictRecipe } from '@weeknight/core/account/restrict-recipe.ts';
import {
  CATALOG_ENDPOINTS,
  MAX_SELECTION_SIZE,
  type VersionedRecipes,
} from '@weeknight/core/catalog/catalog-endpoints.ts';
import { hasSameElements } from '@weeknight/core/rows/has-same-elements.ts';
import { LARGE_TRANSFER_TIMEOUT_MS } from '../api/api-client.ts';
import { RetryingTask } from '../api/retrying-task.ts';
import { readCatalog, writeCatalog, type Catalog, type CatalogEntry } from './catalog-storage.ts';
import type { ClientContext } from '../context/client-context.ts';

function buildEntries({ recipes, versions }: VersionedRecipes): CatalogEntry[] {
  return recipes.map((recipe) => ({ recipe, version: versions[recipe.id] ?? null }));
}

function restrictEntry(entry: CatalogEntry): CatalogEntry {
  const recipe = restrictRecipe(entry.recipe);
  return recipe === entry.recipe ? entry : { recipe, version: null };
}

function restrictCatalog(catalog: Catalog): Catalog {
  const entries = catalog.entries.map(restrictEntry);
  return hasSameElements(entries, catalog.entries) ? catalog : { etag: null, entries };
}

/** The cached library and signature recipes. */
export class CatalogCache {
  readonly task: RetryingTask;
  private readonly context: ClientContext;
  private catalog: Catalog | null;
  private hasPaidAccess: boolean | null = null;

  constructor(context: ClientContext) {
    this.context = context;
    this.task = new RetryingTask((signal) => this.refreshCatalog(signal), context.reportError);
    this.catalog = readCatalog(context.storage);
    if (this.catalog) this.publishCatalog(this.catalog);
  }

  /** Reloads the catalog when access changes. Signature steps are removed without waiting for it. */
  setPaidAccess(hasPaidAccess: boolean): void {
    if (hasPaidAccess === this.hasPaidAccess) return;
    this.hasPaidAccess = hasPaidAccess;
    if (this.catalog) this.saveCatalog(this.catalog);
    this.task.schedule();
  }

  private publishCatalog({ entries }: Catalog): void {
    const catalog = entries.map(({ recipe }) => recipe);
    this.context.store.setState({ catalog, catalogStatus: 'ready' });
  }

  /** Restricts every catalog that it saves, because access may end while a response is in transit. */
  private saveCatalog(catalog: Catalog): void {
    const previousEntries = this.catalog?.entries;
    this.catalog = this.hasPaidAccess ? catalog : restrictCatalog(catalog);
    writeCatalog(this.context.storage, this.catalog, previousEntries);
    if (!previousEntries || !hasSameElements(previousEntries, this.catalog.entries))
      this.publishCatalog(this.catalog);
  }

  private async downloadCatalog(signal: AbortSignal): Promise<Catalog> {
    const options = { signal, timeoutMs: LARGE_TRANSFER_TIMEOUT_MS };
    const response = await this.context.api.requestJson(CATALOG_ENDPOINTS.getAllRecipes, options);
    return { etag: null, entries: buildEntries(response) };
  }

  private async downloadEntries(ids: string[], signal: AbortSignal): Promise<CatalogEntry[]> {
    if (ids.length === 0) return [];
    const options = { body: { ids }, signal, timeoutMs: LARGE_TRANSFER_TIMEOUT_MS };
    return buildEntries(
      await this.context.api.requestJson(CATALOG_ENDPOINTS.getSelection, options),
    );
  }

  /** Compares `catalog` with the server's index, and downloads the recipes that differ. */
  private async updateCatalog(catalog: Catalog, signal: AbortSignal): Promise<Catalog> {
    const { statusCode, etag, body } = await this.context.api.sendRequest(
      CATALOG_ENDPOINTS.getIndex,
      {
        signal,
        headers: catalog.etag ? { 'if-none-match': catalog.etag } : {},
      },
    );
    if (statusCode === 304) return catalog;

    const ids = Object.keys(body.versions);
    const entriesById = new Map(catalog.entries.map((entry) => [entry.recipe.id, entry]));
    const isOutdated = (id: string): boolean => entriesById.get(id)?.version !== body.versions[id];
    const outdatedIds = ids.filter(isOutdated);
    if (outdatedIds.length > MAX_SELECTION_SIZE) return this.downloadCatalog(signal);

    for (const entry of await this.downloadEntries(outdatedIds, signal))
      entriesById.set(entry.recipe.id, entry);
    return {
      // The user's access or the server's release may have changed between the two requests.
      etag: ids.some(isOutdated) ? null : etag,
      entries: ids.flatMap((id) => entriesById.get(id) ?? []),
    };
  }

  private async refreshCatalog(signal: AbortSignal): Promise<void> {
    try {
      const catalog = this.catalog
        ? await this.updateCatalog(this.catalog, signal)
        : await this.downloadCatalog(signal);
      if (!signal.aborted) this.saveCatalog(catalog);
    } catch (error) {
      if (!signal.aborted && !this.catalog)
        this.context.store.setState({ catalogStatus: 'failed' });
      throw error;
    }
  }
}

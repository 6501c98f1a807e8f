import { restrictRecipe } from '@weeknight/core/account/restrict-recipe.ts';
import { CATALOG_ENDPOINT } from '@weeknight/core/catalog/catalog-endpoint.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { LARGE_TRANSFER_TIMEOUT_MS } from './api/api-client.ts';
import { RetryingTask } from './api/retrying-task.ts';
import type { ClientContext } from './client-context.ts';
import { defineStorageKey } from './storage/storage-key.ts';

interface Catalog {
  etag: string | null;
  recipes: CatalogRecipe[];
}

export const CATALOG_KEY = defineStorageKey<Catalog>('catalog');

/** The cached library and signature recipes. */
export class CatalogCache {
  readonly task: RetryingTask;
  private readonly context: ClientContext;
  private catalog: Catalog | null;
  private hasPaidAccess: boolean | null = null;

  constructor(context: ClientContext) {
    this.context = context;
    this.task = new RetryingTask((signal) => this.refreshCatalog(signal), context.reportError);
    this.catalog = context.storage.read(CATALOG_KEY);
    if (this.catalog)
      context.store.setState({ catalog: this.catalog.recipes, catalogStatus: 'ready' });
  }

  /** Reloads the catalog when access changes. Signature steps are removed without waiting for it. */
  setPaidAccess(hasPaidAccess: boolean): void {
    if (hasPaidAccess === this.hasPaidAccess) return;
    this.hasPaidAccess = hasPaidAccess;
    const recipes = this.catalog?.recipes ?? [];
    if (!hasPaidAccess && recipes.some((recipe) => restrictRecipe(recipe) !== recipe)) {
      this.saveCatalog({ etag: null, recipes: recipes.map(restrictRecipe) });
    }
    this.task.schedule();
  }

  private saveCatalog(catalog: Catalog): void {
    this.context.storage.write(CATALOG_KEY, catalog);
    this.catalog = catalog;
    this.context.store.setState({ catalog: catalog.recipes, catalogStatus: 'ready' });
  }

  private async refreshCatalog(signal: AbortSignal): Promise<void> {
    try {
      const { statusCode, etag, body } = await this.context.api.sendRequest(CATALOG_ENDPOINT, {
        signal,
        headers: this.catalog?.etag ? { 'if-none-match': this.catalog.etag } : {},
        timeoutMs: LARGE_TRANSFER_TIMEOUT_MS,
      });
      if (!signal.aborted && statusCode !== 304) this.saveCatalog({ etag, recipes: body.recipes });
    } catch (error) {
      if (!signal.aborted && !this.catalog)
        this.context.store.setState({ catalogStatus: 'failed' });
      throw error;
    }
  }
}

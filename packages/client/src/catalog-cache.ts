import { restrictRecipe } from '@weeknight/core/account/restrict-recipe.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { LARGE_TRANSFER_TIMEOUT_MS } from './api/api-client.ts';
import { RetryingTask } from './api/retrying-task.ts';
import type { ClientContext } from './client-context.ts';
import { StoredValue } from './storage/stored-value.ts';

interface Catalog {
  etag: string | null;
  recipes: CatalogRecipe[];
}

/** The cached library and signature recipes. */
export class CatalogCache {
  readonly task = new RetryingTask((signal) => this.refreshCatalog(signal));
  private readonly context: ClientContext;
  private readonly storedCatalog: StoredValue<Catalog>;
  private catalog: Catalog | null;
  private hasPaidAccess: boolean | null = null;

  constructor(context: ClientContext) {
    this.context = context;
    this.storedCatalog = new StoredValue(context.storage, 'catalog');
    this.catalog = this.storedCatalog.read();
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
    this.storedCatalog.write(catalog);
    this.catalog = catalog;
    this.context.store.setState({ catalog: catalog.recipes, catalogStatus: 'ready' });
  }

  private async refreshCatalog(signal: AbortSignal): Promise<void> {
    try {
      const { statusCode, etag, body } = await this.context.api.sendRequest<{
        recipes: CatalogRecipe[];
      }>('GET', '/v1/recipes', {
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

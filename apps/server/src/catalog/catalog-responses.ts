import type { CatalogIndex, VersionedRecipes } from '@weeknight/core/catalog/catalog-endpoints.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

const HASH_LENGTH = 12;
/** Devices ask for few distinct selections: the signature recipes, and what each release changed. */
const MAX_CACHED_SELECTION_COUNT = 32;

export interface PreparedResponse {
  json: string;
  etag: string;
  gzippedJson: Promise<Buffer>;
}

function hashContent(json: string): string {
  return hash('sha256', json, 'base64url').slice(0, HASH_LENGTH);
}

function prepareResponse(body: CatalogIndex | VersionedRecipes): PreparedResponse {
  const json = JSON.stringify(body);
  return { json, etag: `W/"${hashContent(json)}"`, gzippedJson: promisify(gzip)(json) };
}

function buildIndex(recipes: CatalogRecipe[]): CatalogIndex {
  return {
    versions: Object.fromEntries(
      recipes.map((recipe) => [recipe.id, hashContent(JSON.stringify(recipe))]),
    ),
  };
}

function prepareRecipes(recipes: CatalogRecipe[]): PreparedResponse {
  return prepareResponse({ ...buildIndex(recipes), recipes });
}

/** The responses for one level of access. Each is serialized and compressed once, on first use. */
export class CatalogResponses {
  private readonly recipes: CatalogRecipe[];
  private readonly selections = new Map<string, PreparedResponse>();
  private index: PreparedResponse | undefined;
  private allRecipes: PreparedResponse | undefined;

  constructor(recipes: CatalogRecipe[]) {
    this.recipes = recipes;
  }

  getIndex(): PreparedResponse {
    return (this.index ??= prepareResponse(buildIndex(this.recipes)));
  }

  getAllRecipes(): PreparedResponse {
    return (this.allRecipes ??= prepareRecipes(this.recipes));
  }

  /** Ignores the `ids` that are not in the catalog. */
  getSelection(ids: string[]): PreparedResponse {
    const recipes = this.recipes.filter(({ id }) => ids.includes(id));
    const key = recipes.map(({ id }) => id).join();
    const cachedResponse = this.selections.get(key);
    if (cachedResponse) return cachedResponse;

    if (this.selections.size === MAX_CACHED_SELECTION_COUNT) this.selections.clear();
    const response = prepareRecipes(recipes);
    this.selections.set(key, response);
    return response;
  }
}

import type { ImportedRecipe } from '@weeknight/core/import/imported-recipe.ts';
import type { RowTypes, TableName } from '@weeknight/core/sync/scope-rows.ts';
import { getAccount } from '../users/get-account.ts';
import type { Database } from '../database/database.ts';
import type { ServerContext } from '../context/server-context.ts';

const PAGE_ROW_COUNT = 100;

/** Returns the id of the scope that holds the user's recipes: their household's, or their own. */
export async function getSharedScopeId(context: ServerContext, userId: string): Promise<string> {
  return (await getAccount(context, userId)).household?.id ?? userId;
}

/** Yields the rows of one table, tombstones included, with one page of them in memory. */
export async function* iterateRows<Name extends TableName>(
  database: Database,
  scopeId: string,
  tableName: Name,
): AsyncGenerator<RowTypes[Name]> {
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const page: { id: string; data: unknown }[] = await database
      .selectFrom('scopeRows')
      .select(['id', 'data'])
      .where('scopeId', '=', scopeId)
      .where('tableName', '=', tableName)
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(PAGE_ROW_COUNT)
      .execute();
    yield* page.map(({ data }) => data as RowTypes[Name]);
    lastId = page[PAGE_ROW_COUNT - 1]?.id;
  }
}

/** Lists the rows that are not deleted, oldest first. */
export async function readActiveRows<Name extends TableName>(
  database: Database,
  scopeId: string,
  tableName: Name,
): Promise<RowTypes[Name][]> {
  const rows: RowTypes[Name][] = await Array.fromAsync(iterateRows(database, scopeId, tableName));
  return rows.filter((row) => !row.deleted).sort((left, right) => left.createdAt - right.createdAt);
}

export async function readRecipeRow(
  database: Database,
  scopeId: string,
  id: string,
): Promise<ImportedRecipe> {
  const { data } = await database
    .selectFrom('scopeRows')
    .select('data')
    .where('scopeId', '=', scopeId)
    .where('tableName', '=', 'importedRecipes')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return data as ImportedRecipe;
}

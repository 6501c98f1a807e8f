import { listActiveRows } from '@weeknight/core/rows/table.ts';
import { type ScopeRows } from '@weeknight/core/sync/scope-rows.ts';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import {
  incrementScopeVersion,
  lockScope,
  purgeScopeRows,
  readScopeRows,
  writeScopeRows,
} from '../sync/scope-repository.ts';

/** Lists the scopes with a row that names the user. Households come first, which is the lock order. */
async function listReferencingScopeIds(database: Database, userId: string): Promise<string[]> {
  const { rows } = await sql<{ scopeId: string }>`
    select scope_id from scope_rows
    where data ->> 'updatedBy' = ${userId} or data ->> 'ownerId' = ${userId}
    group by scope_id
    order by exists (select from users where users.id = scope_id)
  `.execute(database);
  return rows.map((row) => row.scopeId);
}

function listUsedRecipeIds({ planEntries, collections }: ScopeRows): string[] {
  return [
    ...listActiveRows(planEntries).flatMap((entry) => entry.recipeId ?? []),
    ...listActiveRows(collections).flatMap((collection) => collection.recipeIds),
  ];
}

/** Members' personal collections may contain the household's imports. */
async function readMemberRows(database: Database, householdId: string): Promise<ScopeRows[]> {
  const members = await database
    .selectFrom('householdMembers')
    .select('userId')
    .where('householdId', '=', householdId)
    .execute();
  return Array.fromAsync(members, (member) => readScopeRows(database, member.userId));
}

/** Keeps the user's imports that a plan or collection uses, without an owner, and purges the rest. */
async function releaseImports(
  transaction: Database,
  scopeId: string,
  userId: string,
): Promise<void> {
  const rows = await readScopeRows(transaction, scopeId);
  const usedIds = new Set(
    [rows, ...(await readMemberRows(transaction, scopeId))].flatMap(listUsedRecipeIds),
  );
  const ownedRows = [...rows.importedRecipes.values()].filter((row) => row.ownerId === userId);
  const keptRows = ownedRows
    .filter((row) => !row.deleted && usedIds.has(row.id))
    .map((row) => ({ ...row, ownerId: null }));
  await purgeScopeRows(transaction, scopeId, { importedRecipes: ownedRows });
  await writeScopeRows(transaction, scopeId, { importedRecipes: keptRows });
}

async function eraseFromScope(
  transaction: Database,
  scopeId: string,
  userId: string,
): Promise<void> {
  if (!(await lockScope(transaction, scopeId))) return;
  await releaseImports(transaction, scopeId, userId);
  const version = await incrementScopeVersion(transaction, scopeId);
  await sql`
    update scope_rows set version = ${version}, data = data || '{"updatedBy": null}'
    where scope_id = ${scopeId} and data ->> 'updatedBy' = ${userId}
  `.execute(transaction);
  // The household still cooks for the eaters that the user added.
  await sql`
    update scope_rows set version = ${version}, data = data || '{"ownerId": null}'
    where scope_id = ${scopeId} and data ->> 'ownerId' = ${userId}
  `.execute(transaction);
}

/** Removes `userId` from the rows of every scope, tombstones included. Returns the changed scopes' ids. */
export async function eraseUserReferences(
  transaction: Database,
  userId: string,
): Promise<string[]> {
  const scopeIds = await listReferencingScopeIds(transaction, userId);
  if (scopeIds.length === 0) return [];
  for (const scopeId of scopeIds) await eraseFromScope(transaction, scopeId, userId);
  // A member who left before their household was locked may have copied rows to another scope.
  return [...scopeIds, ...(await eraseUserReferences(transaction, userId))];
}

import { hasPaidAccess } from '@weeknight/core/account/account.ts';
import { ApiError } from '@weeknight/core/api/api-error.ts';
import { getAccount } from '../users/get-account.ts';
import { type AttemptLimit, recordAttempt } from '../auth/attempt-limit.ts';
import type { ServerContext } from '../context/server-context.ts';

async function hasSavedRecipe({ database }: ServerContext, scopeId: string): Promise<boolean> {
  const row = await database
    .selectFrom('scopeRows')
    .select('id')
    .where('scopeId', '=', scopeId)
    .where('tableName', '=', 'importedRecipes')
    .where('data', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/** Counts one import against `limit`. @throws ApiError if the user may not start an import. */
export async function requireImportAccess(
  context: ServerContext,
  userId: string,
  limit: AttemptLimit,
): Promise<void> {
  if (!context.appConfig.import_enabled) {
    throw new ApiError(403, 'import_disabled', 'Importing is paused for the moment.');
  }
  if (!hasPaidAccess(await getAccount(context, userId))) {
    throw new ApiError(403, 'entitlement_required', 'Importing recipes needs a subscription.');
  }
  await recordAttempt(context, limit, userId);
}

/**
 * Counts one upload against `limit`. Without paid access, an image can only be for a saved recipe.
 *
 * @throws ApiError if the user has neither.
 */
export async function requireImageUploadAccess(
  context: ServerContext,
  userId: string,
  limit: AttemptLimit,
): Promise<void> {
  const account = await getAccount(context, userId);
  const scopeId = account.household?.id ?? userId;
  if (!hasPaidAccess(account) && !(await hasSavedRecipe(context, scopeId))) {
    throw new ApiError(403, 'entitlement_required', 'Adding a recipe needs a subscription.');
  }
  await recordAttempt(context, limit, userId);
}

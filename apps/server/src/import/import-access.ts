import { hasPaidAccess } from '@weeknight/core/account/account.ts';
import { ApiError } from '@weeknight/core/api/api-error.ts';
import { getAccount } from '../account/get-account.ts';
import { type AttemptLimit, recordAttempt } from '../auth/attempt-limit.ts';
import type { ServerContext } from '../dependencies.ts';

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

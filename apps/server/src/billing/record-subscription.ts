import { uuidSchema } from '@weeknight/core/api/field-schemas.ts';
import type { StoreName } from '@weeknight/core/billing/subscription.ts';
import { sql } from 'kysely';
import { publishAccount } from '../users/publish-account.ts';
import type { Database } from '../database/database.ts';
import type { ServerContext } from '../context/server-context.ts';
import { buildBillingError } from './billing-errors.ts';
import type { StoreSubscription } from '../context/purchase-verifier.ts';
import { deriveEntitlement } from '../users/subscription-repository.ts';

interface Verification {
  store: StoreName;
  subscription: StoreSubscription;
  /** When the read from the store began. Of two concurrent reads, the later one is kept. */
  verifiedAt: Date;
  /** The user who submitted the purchase. A notification has none. */
  claimantId?: string;
}

async function findOwnerId(
  database: Database,
  store: StoreName,
  subscriptionId: string | null,
): Promise<string | undefined> {
  if (!subscriptionId) return undefined;
  const record = await database
    .selectFrom('subscriptions')
    .select('userId')
    .where('store', '=', store)
    .where('id', '=', subscriptionId)
    .executeTakeFirst();
  return record?.userId;
}

async function findExistingUserId(
  database: Database,
  userId: string | null,
): Promise<string | undefined> {
  if (!uuidSchema.isValidSync(userId)) return undefined;
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user?.id;
}

/** Returns the ids of the affected users, which is empty if the subscription belongs to no account. */
async function saveSubscription(
  transaction: Database,
  { store, subscription, verifiedAt, claimantId }: Verification,
): Promise<string[]> {
  const { purchaserId, acknowledgeDelivery, ...state } = subscription;
  // Serializes concurrent claims of one purchase.
  await sql`select pg_advisory_xact_lock(hashtext(${state.id}))`.execute(transaction);

  // In order of precedence. The claimant gets a purchase that was made outside the app or by a deleted account.
  const candidateIds = [
    await findExistingUserId(transaction, purchaserId),
    await findOwnerId(transaction, store, state.id),
    await findOwnerId(transaction, store, state.replacedId),
    claimantId,
  ];
  const userIds = [...new Set(candidateIds)].filter((userId) => userId !== undefined);
  const [ownerId] = userIds;
  if (!ownerId) return [];
  if (claimantId && claimantId !== ownerId)
    throw buildBillingError('purchase_owned_by_other_account');

  await transaction
    .selectFrom('users')
    .where('id', 'in', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const record = { ...state, store, userId: ownerId, verifiedAt };
  await transaction
    .insertInto('subscriptions')
    .values(record)
    .onConflict((conflict) =>
      conflict
        .columns(['store', 'id'])
        .doUpdateSet(record)
        .where('subscriptions.verifiedAt', '<=', verifiedAt),
    )
    .execute();
  for (const userId of userIds) await deriveEntitlement(transaction, userId);
  return userIds;
}

/**
 * Stores a verified subscription, updates entitlements and notifies the affected households.
 *
 * @throws ApiError with status 409 if it belongs to an account other than `claimantId`.
 */
export async function recordSubscription(
  context: ServerContext,
  verification: Verification,
): Promise<void> {
  const userIds = await context.database
    .transaction()
    .execute((transaction) => saveSubscription(transaction, verification));
  for (const userId of userIds) await publishAccount(context, userId);
  if (userIds.length > 0) await verification.subscription.acknowledgeDelivery?.();
}

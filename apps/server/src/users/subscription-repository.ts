import {
  ENTITLED_STATUSES,
  isEntitledStatus,
  type Subscription,
} from '@weeknight/core/billing/subscription.ts';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import type { ServerContext } from '../context/server-context.ts';

/** Finds the subscription that grants the longest entitlement, or else the one that ended last. */
async function findCurrentSubscription(
  database: Database,
  userId: string,
): Promise<Subscription | null> {
  const record = await database
    .selectFrom('subscriptions')
    .select(['store', 'period', 'status', 'willRenew', 'expiresAt'])
    .where('userId', '=', userId)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('subscriptions as successors')
            .whereRef('successors.store', '=', 'subscriptions.store')
            .whereRef('successors.replacedId', '=', 'subscriptions.id'),
        ),
      ),
    )
    .orderBy((builder) => builder('status', 'in', ENTITLED_STATUSES), 'desc')
    .orderBy('expiresAt', 'desc')
    .executeTakeFirst();
  return record ? { ...record, expiresAt: record.expiresAt.toISOString() } : null;
}

/** Returns the user's subscription, as `expired` once its expiry passes without a notification. */
export async function findSubscription(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  userId: string,
): Promise<Subscription | null> {
  const subscription = await findCurrentSubscription(database, userId);
  if (!subscription || !isEntitledStatus(subscription.status)) return subscription;
  return Date.parse(subscription.expiresAt) > clock.getTime()
    ? subscription
    : { ...subscription, status: 'expired' };
}

/** The only writer of `users.entitlementExpiresAt`. The caller holds the lock on the user's row. */
export async function deriveEntitlement(transaction: Database, userId: string): Promise<void> {
  const subscription = await findCurrentSubscription(transaction, userId);
  const expiresAt =
    subscription && isEntitledStatus(subscription.status) ? new Date(subscription.expiresAt) : null;
  await transaction
    .updateTable('users')
    .set({ entitlementExpiresAt: sql`greatest(${expiresAt}, complimentary_access_expires_at)` })
    .where('id', '=', userId)
    .execute();
}

/** Entitles the user until `expiresAt`, whatever happens to their subscriptions. */
export function grantComplimentaryAccess(
  database: Database,
  userId: string,
  expiresAt: Date,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('users')
      .set({ complimentaryAccessExpiresAt: expiresAt })
      .where('id', '=', userId)
      .execute();
    await deriveEntitlement(transaction, userId);
  });
}

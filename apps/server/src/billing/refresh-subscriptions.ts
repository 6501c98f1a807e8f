import { ENTITLED_STATUSES, type StoreName } from '@weeknight/core/billing/subscription.ts';
import { DAY_MS, MINUTE_MS } from '@weeknight/core/time/durations.ts';
import type { FastifyBaseLogger } from 'fastify';
import type { ServerContext } from '../context/server-context.ts';
import { recordSubscription } from './record-subscription.ts';

const QUEUE_NAME = 'subscription-refresh';
const TEN_MINUTE_SCHEDULE = '*/10 * * * *';
const WORKER_OPTIONS = { pollingIntervalSeconds: 30 };
/** Longer than the schedule's interval, so that an early renewal is read before the expiry. */
const LOOKAHEAD_MS = 15 * MINUTE_MS;
/** Bounds the retries for a subscription that the store does not return. */
const LOOKBACK_MS = 7 * DAY_MS;

type Logger = Pick<FastifyBaseLogger, 'warn'>;

async function refreshSubscription(
  context: ServerContext,
  store: StoreName,
  id: string,
): Promise<void> {
  const verifiedAt = new Date(context.clock.getTime());
  const subscription = await context.purchaseVerifiers[store]?.fetchSubscription(id);
  if (subscription) await recordSubscription(context, { store, subscription, verifiedAt });
}

/** Reads each entitled subscription near its expiry from its store, in case a notification was lost. */
export async function refreshExpiringSubscriptions(
  context: ServerContext,
  logger: Logger,
): Promise<void> {
  const currentTime = context.clock.getTime();
  const records = await context.database
    .selectFrom('subscriptions')
    .select(['store', 'id'])
    .where('status', 'in', ENTITLED_STATUSES)
    .where('expiresAt', '>', new Date(currentTime - LOOKBACK_MS))
    .where('expiresAt', '<', new Date(currentTime + LOOKAHEAD_MS))
    .execute();
  for (const { store, id } of records) {
    await refreshSubscription(context, store, id).catch((error: unknown) =>
      logger.warn({ err: error, store }, 'Subscription refresh failed'),
    );
  }
}

export async function scheduleSubscriptionRefresh(
  context: ServerContext,
  logger: Logger,
): Promise<void> {
  const { jobQueue } = context;
  await jobQueue.createQueue(QUEUE_NAME);
  await jobQueue.schedule(QUEUE_NAME, TEN_MINUTE_SCHEDULE);
  await jobQueue.work(QUEUE_NAME, WORKER_OPTIONS, () =>
    refreshExpiringSubscriptions(context, logger),
  );
}

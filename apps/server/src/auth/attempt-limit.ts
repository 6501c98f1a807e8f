import { ApiError } from '@weeknight/core/api/api-error.ts';
import { sql } from 'kysely';
import type { ServerContext } from '../context/server-context.ts';
import { hashToken } from './tokens.ts';

export interface AttemptLimit {
  name: string;
  maxAttemptCount: number;
  windowMs: number;
  /** Shown to the user when the limit is exceeded. */
  message: string;
}

function getKeyHash(limit: AttemptLimit, subject: string): string {
  return hashToken(`${limit.name}:${subject}`);
}

/**
 * Counts one attempt by `subject` (an email address, a user id or an IP address) in a fixed window
 * that all server instances share.
 *
 * @throws ApiError with status 429 if the attempt exceeds `limit`.
 */
export async function recordAttempt(
  { database, clock }: ServerContext,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  const now = clock.getTime();
  const isExpired = sql`attempt_counters.expires_at <= ${new Date(now)}`;
  const { attemptCount } = await database
    .insertInto('attemptCounters')
    .values({
      keyHash: getKeyHash(limit, subject),
      attemptCount: 1,
      expiresAt: new Date(now + limit.windowMs),
    })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        attemptCount: sql`case when ${isExpired} then 1 else attempt_counters.attempt_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else attempt_counters.expires_at end`,
      }),
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();
  if (attemptCount > limit.maxAttemptCount)
    throw new ApiError(429, 'too_many_attempts', limit.message);
}

/** Reverts `recordAttempt` for an attempt that had no effect. */
export async function revertAttempt(
  { database }: ServerContext,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  await database
    .updateTable('attemptCounters')
    .set((builder) => ({ attemptCount: builder('attemptCount', '-', 1) }))
    .where('keyHash', '=', getKeyHash(limit, subject))
    .execute();
}

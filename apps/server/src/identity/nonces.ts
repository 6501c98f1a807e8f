import { MINUTE_MS } from '@weeknight/core/time/durations.ts';
import { generateToken, hashToken } from '../auth/tokens.ts';
import type { ServerContext } from '../context/server-context.ts';
import { buildIdentityError } from './identity-errors.ts';

const NONCE_LIFETIME_MS = 15 * MINUTE_MS;

export async function issueNonce({ database, clock }: ServerContext): Promise<string> {
  const nonce = generateToken();
  const expiresAt = new Date(clock.getTime() + NONCE_LIFETIME_MS);
  await database
    .insertInto('signInNonces')
    .values({ nonceHash: hashToken(nonce), expiresAt })
    .execute();
  return nonce;
}

/** @throws ApiError if `nonce` was not issued here, has expired or was already redeemed. */
export async function redeemNonce(
  { database, clock }: ServerContext,
  nonce: string,
): Promise<void> {
  const { numDeletedRows } = await database
    .deleteFrom('signInNonces')
    .where('nonceHash', '=', hashToken(nonce))
    .where('expiresAt', '>', new Date(clock.getTime()))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw buildIdentityError('grant_invalid');
}

import type { Session } from '@weeknight/core/account/account.ts';
import { ApiError } from '@weeknight/core/api/api-error.ts';
import { DAY_MS } from '@weeknight/core/time/durations.ts';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { getAccount } from '../users/get-account.ts';
import { executePreparedStatement } from '../database/prepared-statements.ts';
import type { ServerContext } from '../context/server-context.ts';
import { generateToken, hashToken } from './tokens.ts';

declare module 'fastify' {
  /** Set on the routes behind `requireSession`. */
  interface FastifyRequest {
    userId: string;
    sessionTokenHash: string;
  }
}

/** A session expires after this long without a renewal. */
export const SESSION_LIFETIME_MS = 365 * DAY_MS;

type SessionContext = Pick<ServerContext, 'database' | 'clock'>;

export async function createSession(context: SessionContext, userId: string): Promise<Session> {
  const token = generateToken();
  const expiresAt = new Date(context.clock.getTime() + SESSION_LIFETIME_MS);
  await context.database
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, expiresAt })
    .execute();
  return { token, account: await getAccount(context, userId) };
}

/** Extends the session's lifetime, with at most one write a day. */
export async function renewSession(
  { database, clock }: SessionContext,
  tokenHash: string,
): Promise<void> {
  const expiryTime = clock.getTime() + SESSION_LIFETIME_MS;
  await database
    .updateTable('sessions')
    .set({ expiresAt: new Date(expiryTime) })
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '<', new Date(expiryTime - DAY_MS))
    .execute();
}

export async function deleteSession(
  { database }: SessionContext,
  tokenHash: string,
): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

/** Checks the bearer token of every request to the routes of `server`. */
export function requireSession(server: FastifyInstance, { database, clock }: SessionContext): void {
  server.decorateRequest('userId', '');
  server.decorateRequest('sessionTokenHash', '');
  server.addHook('onRequest', async (request) => {
    const tokenHash = hashToken(request.headers.authorization?.replace(/^Bearer /, '') ?? '');
    const { rows } = await executePreparedStatement(
      database,
      sql<{ userId: string | null }>`
        select user_id from sessions
        where token_hash = ${tokenHash} and expires_at > ${new Date(clock.getTime())}
      `,
    );
    const [session] = rows;
    if (!session) throw new ApiError(401, 'unauthenticated', 'Sign in again to continue.');
    if (!session.userId) throw new ApiError(401, 'account_deleted', 'Your account is deleted.');
    request.userId = session.userId;
    request.sessionTokenHash = tokenHash;
  });
}

import { AUTH_ENDPOINTS } from '@weeknight/core/account/auth-endpoints.ts';
import { DAY_MS } from '@weeknight/core/time/durations.ts';
import type { FastifyInstance } from 'fastify';
import { findOrCreateUser } from '../users/user-repository.ts';
import { grantComplimentaryAccess } from '../users/subscription-repository.ts';
import type { ServerContext } from '../context/server-context.ts';
import { registerEndpoint } from '../http/register-endpoint.ts';
import { buildSignInEmail } from './code-emails.ts';
import { getSignInLinkEmail, redeemSignInCode, redeemSignInLink } from './email-sign-in.ts';
import { sendCodeEmail } from './send-code-email.ts';
import { createSession } from './sessions.ts';

/** Counted from each sign-in, so that access ends by itself once the review account is off. */
const REVIEW_ACCESS_MS = 90 * DAY_MS;

export function registerSignInRoutes(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(server, AUTH_ENDPOINTS.requestCode, async (request) => {
    const { email } = request.body;
    await sendCodeEmail(context, { email, ipAddress: request.ip }, buildSignInEmail);
  });

  registerEndpoint(server, AUTH_ENDPOINTS.redeemCode, async (request) => {
    const { email, code } = request.body;
    await redeemSignInCode(context, email, code);
    const userId = await findOrCreateUser(context, email);
    if (email === context.reviewAccount?.email) {
      const expiresAt = new Date(context.clock.getTime() + REVIEW_ACCESS_MS);
      await grantComplimentaryAccess(context.database, userId, expiresAt);
    }
    return createSession(context, userId);
  });

  registerEndpoint(server, AUTH_ENDPOINTS.getLinkEmail, async ({ body }) => ({
    email: await getSignInLinkEmail(context, body.token),
  }));

  registerEndpoint(server, AUTH_ENDPOINTS.redeemLink, async (request) => {
    const { token } = request.body;
    const email = await redeemSignInLink(context, token);
    return createSession(context, await findOrCreateUser(context, email));
  });
}

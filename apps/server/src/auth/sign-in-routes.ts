import { AUTH_ENDPOINTS } from '@weeknight/core/account/auth-endpoints.ts';
import type { FastifyInstance } from 'fastify';
import { findOrCreateUser } from '../account/user-repository.ts';
import type { ServerContext } from '../dependencies.ts';
import { registerEndpoint } from '../http/register-endpoint.ts';
import { buildSignInEmail } from './code-emails.ts';
import { redeemSignInCode, redeemSignInLink } from './email-sign-in.ts';
import { sendCodeEmail } from './send-code-email.ts';
import { createSession } from './sessions.ts';

export function registerSignInRoutes(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(server, AUTH_ENDPOINTS.requestCode, async (request) => {
    const { email } = request.body;
    await sendCodeEmail(context, { email, ipAddress: request.ip }, buildSignInEmail);
  });

  registerEndpoint(server, AUTH_ENDPOINTS.redeemCode, async (request) => {
    const { email, code } = request.body;
    await redeemSignInCode(context, email, code);
    return createSession(context, await findOrCreateUser(context, email));
  });

  registerEndpoint(server, AUTH_ENDPOINTS.redeemLink, async (request) => {
    const { token } = request.body;
    const email = await redeemSignInLink(context, token);
    return createSession(context, await findOrCreateUser(context, email));
  });
}

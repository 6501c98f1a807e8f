import { AUTH_ENDPOINTS } from '@weeknight/core/account/auth-endpoints.ts';
import type { FastifyInstance } from 'fastify';
import { createSession } from '../auth/sessions.ts';
import type { ServerContext } from '../context/server-context.ts';
import { registerEndpoint } from '../http/register-endpoint.ts';
import { buildIdentityError } from './identity-errors.ts';
import { linkIdentity } from './identity-repository.ts';
import { issueNonce, redeemNonce } from './nonces.ts';

export function registerIdentityRoutes(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(server, AUTH_ENDPOINTS.requestNonce, async () => ({
    nonce: await issueNonce(context),
  }));

  registerEndpoint(server, AUTH_ENDPOINTS.redeemGrant, async ({ body }) => {
    const { provider, nonce, grant } = body;
    const verifier = context.identityVerifiers[provider];
    if (!verifier) throw buildIdentityError('provider_unavailable');

    await redeemNonce(context, nonce);
    const identity = await verifier.verifyGrant(grant, nonce);
    return createSession(context, await linkIdentity(context, provider, identity));
  });
}

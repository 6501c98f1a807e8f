import { IDENTITY_PROVIDERS } from '@weeknight/core/account/platform-sign-in.ts';
import type { FastifyInstance } from 'fastify';
import { object, string } from 'yup';
import { createSession } from '../auth/sessions.ts';
import type { ServerContext } from '../dependencies.ts';
import { parseInput } from '../http/parse-input.ts';
import { buildIdentityError } from './identity-errors.ts';
import { linkIdentity } from './identity-repository.ts';
import { issueNonce, redeemNonce } from './nonces.ts';

const parameterSchema = string().max(2000);

const signInRequestSchema = object({
  provider: string().oneOf(IDENTITY_PROVIDERS).required(),
  nonce: parameterSchema.required(),
  grant: object({
    authorizationCode: parameterSchema.required(),
    givenName: parameterSchema,
    clientId: parameterSchema,
    redirectUri: parameterSchema,
    codeVerifier: parameterSchema,
  }),
});

export function registerIdentityRoutes(server: FastifyInstance, context: ServerContext): void {
  server.post('/v1/auth/nonce', async () => ({ nonce: await issueNonce(context) }));

  server.post('/v1/auth/platform', async ({ body }) => {
    const { provider, nonce, grant } = parseInput(signInRequestSchema, body);
    const verifier = context.identityVerifiers[provider];
    if (!verifier) throw buildIdentityError('provider_unavailable');

    await redeemNonce(context, nonce);
    const identity = await verifier.verifyGrant(grant, nonce);
    return createSession(context, await linkIdentity(context, provider, identity));
  });
}

import type { JWTPayload } from 'jose';
import { randomUUID } from 'node:crypto';
import { startLoopbackServer } from './loopback-server.ts';
import { createTokenSigner } from './token-signer.ts';

/** Simulates an OpenID Connect provider's key, token and revocation endpoints, at Apple's paths. */
export async function startIdentityProviderSimulator() {
  const trustedSigner = await createTokenSigner();
  const idTokensByCode = new Map<string, string>();
  const tokenRequests: Record<string, string>[] = [];
  const revokedTokens: string[] = [];

  const url = await startLoopbackServer(async (path, body) => {
    const form = Object.fromEntries(new URLSearchParams(body));
    if (path === '/auth/keys') return { body: trustedSigner.publicKeySet };
    if (path === '/auth/revoke') {
      revokedTokens.push(form.token!);
      return {};
    }
    tokenRequests.push(form);
    const idToken = idTokensByCode.get(form.code!);
    return idToken
      ? { body: { id_token: idToken, refresh_token: `refresh-${form.code}` } }
      : { statusCode: 400, body: { error: 'invalid_grant' } };
  });

  return {
    url,
    signer: trustedSigner,
    tokenRequests,
    revokedTokens,
    /** Returns an authorization code that the token endpoint exchanges for an ID token with `claims`. */
    async issueCode(claims: JWTPayload, signer = trustedSigner) {
      const code = randomUUID();
      idTokensByCode.set(code, await signer.signToken(claims));
      return code;
    },
  };
}

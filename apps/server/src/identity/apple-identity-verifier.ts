import { createRemoteJWKSet, SignJWT } from 'jose';
import type { KeyObject } from 'node:crypto';
import { exchangeCode, postForm } from './exchange-code.ts';
import { buildIdentityError } from './identity-errors.ts';
import type { IdentityVerifier, VerifiedIdentity } from '../context/identity-verifier.ts';
import { verifyIdToken } from './verify-id-token.ts';

interface AppleIdentityOptions {
  /** The origin of Apple's endpoints and the issuer of its tokens. */
  issuer: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

async function buildClientCredentials({
  issuer,
  bundleId,
  teamId,
  keyId,
  privateKey,
}: AppleIdentityOptions): Promise<{ client_id: string; client_secret: string }> {
  const clientSecret = await new SignJWT({ iss: teamId, sub: bundleId, aud: issuer })
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(privateKey);
  return { client_id: bundleId, client_secret: clientSecret };
}

export function createAppleIdentityVerifier(options: AppleIdentityOptions): IdentityVerifier {
  const { issuer, bundleId } = options;
  const keySet = createRemoteJWKSet(new URL('/auth/keys', issuer));

  return {
    async verifyGrant({ authorizationCode, givenName }, nonce): Promise<VerifiedIdentity> {
      if (!authorizationCode) throw buildIdentityError('grant_invalid');
      const { idToken, refreshToken } = await exchangeCode(`${issuer}/auth/token`, {
        ...(await buildClientCredentials(options)),
        code: authorizationCode,
      });
      const claims = await verifyIdToken(idToken, { keySet, issuer, audience: bundleId, nonce });
      // Apple sends this claim as a boolean or as a string.
      const isEmailVerified = String(claims.email_verified) === 'true';
      const verifiedEmail = isEmailVerified ? (claims.email ?? null) : null;
      return { subject: claims.sub, verifiedEmail, givenName, refreshToken };
    },

    async revokeRefreshToken(refreshToken): Promise<void> {
      const response = await postForm(`${issuer}/auth/revoke`, {
        ...(await buildClientCredentials(options)),
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
      if (!response.ok)
        throw new Error(
          `POST ${response.url} returned ${response.status}: ${await response.text()}`,
        );
    },
  };
}

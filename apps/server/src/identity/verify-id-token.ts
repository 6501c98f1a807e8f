import { errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { buildIdentityError } from './identity-errors.ts';

export interface IdTokenClaims extends JWTPayload {
  sub: string;
  email?: string;
  given_name?: string;
}

interface IdTokenRequirements {
  keySet: JWTVerifyGetKey;
  issuer: string | string[];
  audience: string | string[];
  nonce: string;
}

/** jose reports a key set's failed response with its base class, and passes on a network error. */
function isKeySetUnreachable(error: unknown): boolean {
  if (!(error instanceof errors.JOSEError)) return true;
  return [errors.JOSEError.code, errors.JWKSTimeout.code].includes(error.code);
}

/** @throws ApiError with status 400 for an invalid token, or 503 if the keys are unreachable. */
export async function verifyIdToken(
  idToken: string,
  { keySet, issuer, audience, nonce }: IdTokenRequirements,
): Promise<IdTokenClaims> {
  const { payload: claims } = await jwtVerify<IdTokenClaims>(idToken, keySet, {
    issuer,
    audience,
    algorithms: ['RS256'],
    requiredClaims: ['sub', 'exp'],
  }).catch((error: unknown) => {
    throw buildIdentityError(
      isKeySetUnreachable(error) ? 'provider_unavailable' : 'grant_invalid',
      error,
    );
  });
  if (claims.nonce !== nonce) throw buildIdentityError('grant_invalid');
  return claims;
}

import { jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { VENDOR_TIMEOUT_MS } from '../vendor-config.ts';
import { buildIdentityError } from './identity-errors.ts';

interface CodeExchange {
  tokenUrl: string;
  parameters: { client_id: string; code: string } & Record<string, string>;
  keySet: JWTVerifyGetKey;
  issuer: string | string[];
  nonce: string;
}

interface IdTokenClaims extends JWTPayload {
  sub: string;
  email?: string;
  given_name?: string;
}

export function postForm(url: string, parameters: Record<string, string>): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    body: new URLSearchParams(parameters),
    signal: AbortSignal.timeout(VENDOR_TIMEOUT_MS),
  });
}

/** Redeems an OpenID Connect authorization code and verifies the ID token in the response. */
export async function exchangeCode({
  tokenUrl,
  parameters,
  keySet,
  issuer,
  nonce,
}: CodeExchange): Promise<{ claims: IdTokenClaims; refreshToken: string | undefined }> {
  const response = await postForm(tokenUrl, {
    ...parameters,
    grant_type: 'authorization_code',
  }).catch((error: unknown) => {
    throw buildIdentityError('provider_unavailable', error);
  });
  if (!response.ok) {
    const cause = new Error(
      `POST ${tokenUrl} returned ${response.status}: ${await response.text()}`,
    );
    throw buildIdentityError(
      response.status === 400 ? 'grant_invalid' : 'provider_unavailable',
      cause,
    );
  }

  const tokens = (await response.json()) as { id_token: string; refresh_token?: string };
  const { payload: claims } = await jwtVerify<IdTokenClaims>(tokens.id_token, keySet, {
    issuer,
    audience: parameters.client_id,
    algorithms: ['RS256'],
    requiredClaims: ['sub', 'exp'],
  }).catch((error: unknown) => {
    throw buildIdentityError('grant_invalid', error);
  });
  if (claims.nonce !== nonce) throw buildIdentityError('grant_invalid');
  return { claims, refreshToken: tokens.refresh_token };
}

import { VENDOR_TIMEOUT_MS } from '../config/vendor-config.ts';
import { buildIdentityError } from './identity-errors.ts';

export function postForm(url: string, parameters: Record<string, string>): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    body: new URLSearchParams(parameters),
    signal: AbortSignal.timeout(VENDOR_TIMEOUT_MS),
  });
}

/** Redeems an OpenID Connect authorization code. The caller verifies the ID token. */
export async function exchangeCode(
  tokenUrl: string,
  parameters: { client_id: string; code: string } & Record<string, string>,
): Promise<{ idToken: string; refreshToken: string | undefined }> {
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
  return { idToken: tokens.id_token, refreshToken: tokens.refresh_token };
}

import type { Session } from '@weeknight/core/account/account.ts';
import { AUTH_ENDPOINTS } from '@weeknight/core/account/auth-endpoints.ts';
import type { AuthorizationGrant, IdentityProvider } from '@weeknight/core/api/platform-sign-in.ts';
import type { ApiClient } from './api-client.ts';

export interface AuthClient {
  /** Sends an email with a code and a link. */
  requestSignInCode(email: string): Promise<void>;
  redeemSignInCode(email: string, code: string): Promise<Session>;
  /** Returns the address that the link signs in, without redeeming it. */
  getSignInLinkEmail(token: string): Promise<{ email: string }>;
  redeemSignInLink(token: string): Promise<Session>;
  /** Returns a single-use value that binds a provider's sign-in to this attempt. */
  requestNonce(): Promise<{ nonce: string }>;
  redeemGrant(
    provider: IdentityProvider,
    grant: AuthorizationGrant,
    nonce: string,
  ): Promise<Session>;
}

export function createHttpAuthClient(api: ApiClient): AuthClient {
  return {
    requestSignInCode: (email) => api.requestJson(AUTH_ENDPOINTS.requestCode, { body: { email } }),
    redeemSignInCode: (email, code) =>
      api.requestJson(AUTH_ENDPOINTS.redeemCode, { body: { email, code } }),
    getSignInLinkEmail: (token) =>
      api.requestJson(AUTH_ENDPOINTS.getLinkEmail, { body: { token } }),
    redeemSignInLink: (token) => api.requestJson(AUTH_ENDPOINTS.redeemLink, { body: { token } }),
    requestNonce: () => api.requestJson(AUTH_ENDPOINTS.requestNonce),
    redeemGrant: (provider, grant, nonce) =>
      api.requestJson(AUTH_ENDPOINTS.redeemGrant, { body: { provider, grant, nonce } }),
  };
}

export const IDENTITY_PROVIDERS = ['apple', 'google'] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

/** The result of a provider's sign-in on the device, which the server exchanges for an ID token. */
export interface AuthorizationGrant {
  authorizationCode: string;
  /** Apple gives the name to the device only, and only on the first authorization. */
  givenName?: string;
  /** Google only: the parameters of the authorization request. */
  clientId?: string;
  redirectUri?: string;
  codeVerifier?: string;
}

import type { AuthorizationGrant } from '@weeknight/core/api/platform-sign-in.ts';

export interface VerifiedIdentity {
  /** The provider's permanent id for the user. */
  subject: string;
  /** Null unless the provider guarantees that the user controls the address now. */
  verifiedEmail: string | null;
  givenName: string | undefined;
  /** Stored only to be revoked when the account is deleted. */
  refreshToken: string | undefined;
}

export interface IdentityVerifier {
  /**
   * Exchanges `grant` for an ID token and verifies that the token was issued for `nonce`.
   *
   * @throws ApiError with status 400 if either is invalid, or 503 if the provider is unreachable.
   */
  verifyGrant(grant: AuthorizationGrant, nonce: string): Promise<VerifiedIdentity>;
  revokeRefreshToken?(refreshToken: string): Promise<void>;
}

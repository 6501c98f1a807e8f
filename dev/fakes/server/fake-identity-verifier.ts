import type { AuthorizationGrant } from '@weeknight/core/api/platform-sign-in.ts';
import type {
  IdentityVerifier,
  VerifiedIdentity,
} from '@weeknight/server/context/identity-verifier.ts';

/** Treats the authorization code as a verified email address. */
export class FakeIdentityVerifier implements IdentityVerifier {
  async verifyGrant({
    authorizationCode: email = '',
    givenName,
  }: AuthorizationGrant): Promise<VerifiedIdentity> {
    return { subject: email, verifiedEmail: email, givenName, refreshToken: undefined };
  }
}

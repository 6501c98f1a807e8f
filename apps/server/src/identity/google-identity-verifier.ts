import type { JWTVerifyGetKey } from 'jose';
import { exchangeCode } from './exchange-code.ts';
import { buildIdentityError } from './identity-errors.ts';
import type { IdentityVerifier, VerifiedIdentity } from './identity-verifier.ts';

export const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
export const GOOGLE_KEY_SET_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');

const GMAIL_PATTERN = /@(gmail|googlemail)\.com$/i;

interface GoogleIdentityOptions {
  tokenUrl: string;
  keySet: JWTVerifyGetKey;
  /** The app's iOS and Android OAuth clients. They are public clients, so they have no secret. */
  clientIds: string[];
}

export function createGoogleIdentityVerifier({
  tokenUrl,
  keySet,
  clientIds,
}: GoogleIdentityOptions): IdentityVerifier {
  return {
    async verifyGrant(grant, nonce): Promise<VerifiedIdentity> {
      const { authorizationCode, clientId = '', redirectUri, codeVerifier } = grant;
      if (!clientIds.includes(clientId) || !redirectUri || !codeVerifier)
        throw buildIdentityError('grant_invalid');

      const { claims } = await exchangeCode({
        tokenUrl,
        parameters: {
          client_id: clientId,
          code: authorizationCode,
          code_verifier: codeVerifier,
          redirect_uri: redirectUri,
        },
        keySet,
        issuer: GOOGLE_ISSUERS,
        nonce,
      });
      // Outside Gmail and Workspace (`hd`), an address may have changed owner since Google verified it.
      const { email = '' } = claims;
      const isHostedByGoogle = GMAIL_PATTERN.test(email) || claims.hd !== undefined;
      return {
        subject: claims.sub,
        verifiedEmail: claims.email_verified === true && isHostedByGoogle ? email : null,
        givenName: claims.given_name,
        refreshToken: undefined,
      };
    },
  };
}

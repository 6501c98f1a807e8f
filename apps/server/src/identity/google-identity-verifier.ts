import type { AuthorizationGrant } from '@weeknight/core/api/platform-sign-in.ts';
import type { JWTVerifyGetKey } from 'jose';
import { exchangeCode } from './exchange-code.ts';
import { buildIdentityError } from './identity-errors.ts';
import type { IdentityVerifier, VerifiedIdentity } from '../context/identity-verifier.ts';
import { verifyIdToken } from './verify-id-token.ts';

export const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
export const GOOGLE_KEY_SET_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');

const GMAIL_PATTERN = /@(gmail|googlemail)\.com$/i;

interface GoogleIdentityOptions {
  tokenUrl: string;
  keySet: JWTVerifyGetKey;
  /** The iOS OAuth client, and the web client that Android's ID tokens are issued to. */
  clientIds: string[];
}

async function requestIdToken(
  { tokenUrl, clientIds }: GoogleIdentityOptions,
  { authorizationCode, clientId = '', redirectUri, codeVerifier }: AuthorizationGrant,
): Promise<string> {
  if (!authorizationCode || !clientIds.includes(clientId) || !redirectUri || !codeVerifier)
    throw buildIdentityError('grant_invalid');
  const { idToken } = await exchangeCode(tokenUrl, {
    client_id: clientId,
    code: authorizationCode,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  });
  return idToken;
}

export function createGoogleIdentityVerifier(options: GoogleIdentityOptions): IdentityVerifier {
  return {
    async verifyGrant(grant, nonce): Promise<VerifiedIdentity> {
      const idToken = grant.idToken ?? (await requestIdToken(options, grant));
      const claims = await verifyIdToken(idToken, {
        keySet: options.keySet,
        issuer: GOOGLE_ISSUERS,
        audience: options.clientIds,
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

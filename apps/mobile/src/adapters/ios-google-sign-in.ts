import { AuthRequest, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import type { PlatformSignIn } from '../services/platform-sign-in.ts';
import { GoogleSignInButton } from '../ui/google-sign-in-button.tsx';

/** Requests an authorization code with PKCE in the system browser. The server exchanges it. */
export function createIosGoogleSignIn(clientId: string, appIdentifier: string): PlatformSignIn {
  const redirectUri = `${appIdentifier}:/oauthredirect`;
  return {
    provider: 'google',
    Button: GoogleSignInButton,
    async requestGrant(nonce) {
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'email', 'profile'],
        prompt: Prompt.SelectAccount,
        extraParams: { nonce },
      });
      const result = await request.promptAsync(discovery);
      if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
      if (result.type !== 'success' || !result.params.code) return null;
      return {
        authorizationCode: result.params.code,
        clientId,
        redirectUri,
        codeVerifier: request.codeVerifier,
      };
    },
  };
}

import type { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import type { PlatformSignIn } from '../services/platform-sign-in.ts';
import { GoogleSignInButton } from '../ui/google-sign-in-button.tsx';

type CredentialManager = Pick<
  typeof GoogleOneTapSignIn,
  'configure' | 'presentExplicitSignIn' | 'signOut'
>;

/** The library needs its native module on import, and iOS builds do not link it. */
async function importCredentialManager(): Promise<CredentialManager> {
  return (await import('react-native-nitro-google-signin')).GoogleOneTapSignIn;
}

/** Requests an ID token for `webClientId` from Credential Manager. The server verifies it. */
export function createAndroidGoogleSignIn(
  webClientId: string,
  loadCredentialManager = importCredentialManager,
): PlatformSignIn {
  return {
    provider: 'google',
    Button: GoogleSignInButton,
    async requestGrant(nonce) {
      const credentialManager = await loadCredentialManager();
      credentialManager.configure({ webClientId, nonce });
      const { type, data } = await credentialManager.presentExplicitSignIn();
      if (type === 'cancelled') return null;
      if (!data) throw new Error(`Credential Manager responded with type ${type} and no ID token`);
      // The library stores the token and profile, which would outlive a sign-out from the app.
      // It deletes them first, so a later failure of Credential Manager must not fail the sign-in.
      await credentialManager.signOut().catch(() => {});
      return { idToken: data.idToken };
    },
  };
}

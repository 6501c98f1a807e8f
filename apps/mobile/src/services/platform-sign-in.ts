import type { AuthorizationGrant, IdentityProvider } from '@weeknight/core/api/platform-sign-in.ts';
import type { ComponentType } from 'react';

export const SIGN_IN_BUTTON_HEIGHT = 48;

export interface SignInButtonProps {
  onPress: () => void;
}

/** A provider that this device can sign in with. */
export interface PlatformSignIn {
  provider: IdentityProvider;
  /** The button that the provider's brand rules prescribe. */
  Button: ComponentType<SignInButtonProps>;
  /** Shows the provider's prompt. Resolves with null if the user cancels. */
  requestGrant(nonce: string): Promise<AuthorizationGrant | null>;
}

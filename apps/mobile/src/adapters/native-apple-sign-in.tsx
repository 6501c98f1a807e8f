import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import {
  SIGN_IN_BUTTON_HEIGHT,
  type PlatformSignIn,
  type SignInButtonProps,
} from '../services/platform-sign-in.ts';
import { useTheme } from '../ui/theme/use-theme.ts';

const BUTTON_STYLES = {
  light: AppleAuthenticationButtonStyle.BLACK,
  dark: AppleAuthenticationButtonStyle.WHITE,
};

function AppleButton({ onPress }: SignInButtonProps): ReactElement {
  const { colorScheme } = useTheme();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={BUTTON_STYLES[colorScheme]}
      cornerRadius={SIGN_IN_BUTTON_HEIGHT / 2}
      style={{ height: SIGN_IN_BUTTON_HEIGHT }}
      onPress={onPress}
    />
  );
}

export function createNativeAppleSignIn(): PlatformSignIn {
  // Apple returns the name only once, so it is kept for a retry after a failed request.
  let givenName: string | undefined;

  return {
    provider: 'apple',
    Button: AppleButton,
    async requestGrant(nonce) {
      const requestedScopes = [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL];
      const credential = await signInAsync({ requestedScopes, nonce }).catch(
        (error: { code?: string }) => {
          if (error.code === 'ERR_REQUEST_CANCELED') return null;
          throw error;
        },
      );
      if (!credential?.authorizationCode) return null;
      givenName = credential.fullName?.givenName ?? givenName;
      return { authorizationCode: credential.authorizationCode, givenName };
    },
  };
}

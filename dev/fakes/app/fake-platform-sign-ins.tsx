import type { IdentityProvider } from '@weeknight/core/api/platform-sign-in.ts';
import type { DialogPresenter } from '@weeknight/mobile/services/dialog-presenter.ts';
import {
  SIGN_IN_BUTTON_HEIGHT,
  type PlatformSignIn,
  type SignInButtonProps,
} from '@weeknight/mobile/services/platform-sign-in.ts';
import { Button } from '@weeknight/mobile/ui/button.tsx';
import { GoogleSignInButton } from '@weeknight/mobile/ui/google-sign-in-button.tsx';
import { useTheme } from '@weeknight/mobile/ui/theme/use-theme.ts';
import Apple from 'lucide-react-native/icons/apple';
import type { ReactElement } from 'react';

function FakeAppleButton({ onPress }: SignInButtonProps): ReactElement {
  const { colors } = useTheme();
  const style = { minHeight: SIGN_IN_BUTTON_HEIGHT, backgroundColor: colors.textPrimary };
  return <Button label="Continue with Apple" icon={Apple} style={style} onPress={onPress} />;
}

function createFakeSignIn(
  provider: IdentityProvider,
  dialogPresenter: DialogPresenter,
): Omit<PlatformSignIn, 'Button'> {
  const email = `${provider}-user@example.com`;
  return {
    provider,
    requestGrant: () =>
      dialogPresenter.showDialog({
        title: 'Sign in to Weeknight?',
        message: email,
        actions: [{ label: 'Continue', value: { authorizationCode: email, givenName: 'Sam' } }],
        cancelLabel: 'Cancel',
      }),
  };
}

/** Each provider shows a dialog, and grants a code that `FakeIdentityVerifier` accepts. */
export function createFakePlatformSignIns(dialogPresenter: DialogPresenter): PlatformSignIn[] {
  return [
    { ...createFakeSignIn('apple', dialogPresenter), Button: FakeAppleButton },
    { ...createFakeSignIn('google', dialogPresenter), Button: GoogleSignInButton },
  ];
}

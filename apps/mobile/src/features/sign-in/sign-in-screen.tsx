import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SignInLinkScreen } from './sign-in-link-screen.tsx';
import { WelcomeScreen } from './welcome-screen.tsx';

/** The emailed link opens this route with a `token`. */
export function SignInScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token?: string }>();
  return token ? <SignInLinkScreen key={token} token={token} /> : <WelcomeScreen />;
}

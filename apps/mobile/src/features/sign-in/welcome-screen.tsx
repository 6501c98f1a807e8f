import { ACCOUNT_KEY } from '@weeknight/client/account/account-cache.ts';
import { emailSchema } from '@weeknight/core/account/account-schemas.ts';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type TextInputInstance } from 'react-native';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useClient, useClientState } from '../../hooks/use-client.ts';
import { useIsOnline } from '../../hooks/use-is-online.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { DishCollage } from './dish-collage.tsx';
import { StatusBarScrim } from '../../ui/recipes/status-bar-scrim.tsx';
import { Screen } from '../../ui/screen.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { PlatformSignInButtons } from './platform-sign-in-buttons.tsx';
import { usePendingCodeEmail, useRequestCode } from './use-pending-code.ts';

const FIRST_USE_TEXT = {
  title: 'Good dinners in 30\u00a0minutes',
  subtitle: 'Plan the week, share one grocery list and cook without touching your phone.',
};

const EXPIRED_SESSION_TEXT = {
  title: 'Welcome back',
  subtitle:
    'Your sign-in has expired. Use the same account, and everything will be as you left it.',
};

export function WelcomeScreen(): ReactElement {
  const { storage } = useClient();
  const hasLargeText = useHasLargeText();
  const isOnline = useIsOnline();
  const isSessionExpired = useClientState((state) => state.sessionStatus === 'expired');
  const requestCode = useRequestCode();
  const pendingEmail = usePendingCodeEmail();
  // An expired session's address is offered, because another account would delete its unsent changes.
  const [emailText, setEmailText] = useState(
    () => pendingEmail ?? storage.read(ACCOUNT_KEY)?.user.email ?? '',
  );
  const hasPendingCode = emailSchema.cast(emailText) === pendingEmail;
  const emailInputRef = useRef<TextInputInstance>(null);

  const codeRequest = useAsyncAction(async () => {
    // On a small screen the field and its error may be out of view; focusing scrolls to them.
    if (emailText === '') emailInputRef.current?.focus();
    const email = emailSchema.validateSync(emailText);
    if (!hasPendingCode) await requestCode(email);
    router.push({ pathname: '/sign-in/code', params: { email } });
  });

  // With large text the field comes first, so that it is on the screen with its button.
  const firstUseText = hasLargeText ? { title: FIRST_USE_TEXT.title } : FIRST_USE_TEXT;
  return (
    <Screen
      hasTopInset={hasLargeText}
      header={!hasLargeText && <StatusBarScrim />}
      contentStyle={styles.content}
      footer={
        <Button
          label={hasPendingCode ? 'Enter your code' : 'Email me a code'}
          isLoading={codeRequest.isPending}
          onPress={codeRequest.run}
        />
      }
    >
      {!hasLargeText && <DishCollage style={styles.collage} />}
      <LargeTitle
        eyebrow="Weeknight"
        {...(isSessionExpired ? EXPIRED_SESSION_TEXT : firstUseText)}
      />
      {!isOnline && !codeRequest.errorMessage && (
        <Banner icon={CloudOff} message="You’re offline. Connect to sign in." />
      )}
      {!hasLargeText && <PlatformSignInButtons />}
      <TextField
        ref={emailInputRef}
        label="Email"
        placeholder={hasLargeText ? undefined : 'name@example.com'}
        hint={
          hasPendingCode
            ? 'We’ve emailed a code to this address.'
            : 'No password needed. No ads, ever.'
        }
        error={codeRequest.errorMessage}
        value={emailText}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={(text) => {
          setEmailText(text);
          codeRequest.clearError();
        }}
        onSubmitEditing={codeRequest.run}
      />
      {hasLargeText && <PlatformSignInButtons isBelowField />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingBottom: SPACING.xs },
  collage: { flexGrow: 1, minHeight: 136, marginHorizontal: -SPACING.screen },
});

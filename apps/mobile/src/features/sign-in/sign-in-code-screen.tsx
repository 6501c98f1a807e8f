import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
} from '@weeknight/core/account/account-schemas.ts';
import { Redirect, useLocalSearchParams } from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useClient } from '../../hooks/use-client.ts';
import { BreakableText } from '../../ui/breakable-text.tsx';
import { Button } from '../../ui/button.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { CodeInput } from './code-input.tsx';
import { ResendCodeButton } from './resend-code-button.tsx';
import { useStartSession } from './use-start-session.ts';

export function SignInCodeScreen(): ReactElement {
  const client = useClient();
  const startSession = useStartSession();
  const { email } = useLocalSearchParams<{ email: string }>();
  const hasLargeText = useHasLargeText();
  const [code, setCode] = useState('');

  const signIn = useAsyncAction(async (codeText: string) => {
    const session = await client.auth.redeemSignInCode(
      email,
      signInCodeSchema.validateSync(codeText),
    );
    if (!(await startSession(session))) navigateBack();
  });

  function changeCode(nextCode: string): void {
    if (nextCode === code) return;
    setCode(nextCode);
    signIn.clearError();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void signIn.run(nextCode);
  }

  if (!email) return <Redirect href="/" />;
  return (
    <Screen
      header={<NavigationHeader />}
      footer={
        <Button label="Sign in" isLoading={signIn.isPending} onPress={() => signIn.run(code)} />
      }
    >
      <View style={styles.introduction}>
        {!hasLargeText && <IconCircle icon={MailOpen} size={64} />}
        <LargeTitle title="Check your email" />
        <Text color="textSecondary">
          Tap the link or enter the code that we sent to{' '}
          <BreakableText variant="bodyStrong">{email}</BreakableText>.
        </Text>
      </View>
      <View style={styles.field}>
        <CodeInput value={code} isInvalid={signIn.errorMessage !== null} onChange={changeCode} />
        {signIn.errorMessage ? (
          <FieldError message={signIn.errorMessage} />
        ) : (
          <Text variant="small" color="textSecondary">
            It works for {SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Can’t find it? Look in spam.
          </Text>
        )}
      </View>
      <ResendCodeButton email={email} onSent={() => changeCode('')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, paddingTop: SPACING.md },
  field: { gap: SPACING.md },
});

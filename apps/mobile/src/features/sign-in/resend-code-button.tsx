import { SECOND_MS } from '@weeknight/core/time/durations.ts';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { useCurrentTime } from '../../hooks/use-current-time.ts';
import { useServices } from '../../services/services-provider.tsx';
import { Button } from '../../ui/button.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';

/** A new code invalidates the previous one, which may still be on its way. */
const COOLDOWN_MS = 30 * SECOND_MS;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactElement {
  const { client, clock } = useServices();
  const showToast = useShowToast();
  const [sentAt, setSentAt] = useState(() => clock.getTime());
  const elapsedMs = Math.max(0, useCurrentTime(SECOND_MS) - sentAt);
  const remainingSeconds = Math.ceil((COOLDOWN_MS - elapsedMs) / SECOND_MS);

  const codeRequest = useAsyncAction(async () => {
    await client.auth.requestSignInCode(email);
    setSentAt(clock.getTime());
    showToast({ message: 'A new code is on its way.' });
    onSent();
  });

  if (remainingSeconds > 0) {
    return (
      <Text variant="smallStrong" color="textSecondary" hasTabularDigits>
        You can ask for a new code in {remainingSeconds}s
      </Text>
    );
  }
  return (
    <View style={styles.container}>
      <Button
        label="Send a new code"
        variant="secondary"
        size="small"
        icon={RotateCw}
        isLoading={codeRequest.isPending}
        onPress={codeRequest.run}
      />
      {codeRequest.errorMessage && <FieldError message={codeRequest.errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', gap: SPACING.md },
});

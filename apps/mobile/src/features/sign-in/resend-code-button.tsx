import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/use-async-action.ts';
import { Button } from '../../ui/button.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { useCooldownSeconds, useRequestCode } from './use-pending-code.ts';

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactElement {
  const showToast = useShowToast();
  const requestCode = useRequestCode();
  const cooldownSeconds = useCooldownSeconds();

  const codeRequest = useAsyncAction(async () => {
    await requestCode(email);
    showToast({ message: 'A new code is on its way.' });
    onSent();
  });

  if (cooldownSeconds > 0) {
    return (
      <Text variant="smallStrong" color="textSecondary" hasTabularDigits>
        You can ask for a new code in {cooldownSeconds}s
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

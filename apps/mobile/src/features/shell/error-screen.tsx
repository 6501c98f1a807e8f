import type { ErrorBoundaryProps } from 'expo-router';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import type { ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';

/** Replaces `RootLayout`, and with it the `KeyboardProvider` that `Screen` needs. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <KeyboardProvider>
      <Screen>
        <EmptyState
          icon={CookingPot}
          title="Something boiled over"
          message="Weeknight ran into a problem. Your plan and grocery list are safe."
        >
          <Button label="Try again" onPress={() => void retry()} />
        </EmptyState>
      </Screen>
    </KeyboardProvider>
  );
}

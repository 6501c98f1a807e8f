import CloudOff from 'lucide-react-native/icons/cloud-off';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import type { Action } from '../../ui/inline-action.tsx';
import { Scene } from '../../ui/scene.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useTheme } from '../../ui/theme/use-theme.ts';

interface LinkStatusScreenProps {
  request: { run: () => void; errorMessage: string | null; errorCode: string | null };
  progressTitle: string;
  failureTitle: string;
  exitAction: Action;
}

/** Shows the progress or the failure of a request with a sign-in link's token. */
export function LinkStatusScreen({
  request,
  progressTitle,
  failureTitle,
  exitAction,
}: LinkStatusScreenProps): ReactElement {
  const { colors } = useTheme();
  if (!request.errorMessage) {
    return (
      <Screen>
        <EmptyState
          illustration={<Scene name="signIn" />}
          title={progressTitle}
          message="This only takes a moment."
        >
          <ActivityIndicator color={colors.accent} />
        </EmptyState>
      </Screen>
    );
  }

  const canRetry = request.errorCode !== 'link_expired';
  return (
    <Screen>
      <EmptyState
        icon={canRetry ? CloudOff : Unlink}
        title={failureTitle}
        message={request.errorMessage}
      >
        {canRetry && <Button label="Try again" onPress={request.run} />}
        <Button {...exitAction} variant={canRetry ? 'text' : 'primary'} />
      </EmptyState>
    </Screen>
  );
}

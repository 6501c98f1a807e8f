import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useAsyncAction } from '../hooks/use-async-action.ts';
import { useClient } from '../hooks/use-client.ts';
import { Button } from '../ui/button.tsx';
import { EmptyState } from '../ui/empty-state.tsx';

interface ConnectionErrorProps {
  title: string;
  /** Replaced by the error of a failed retry. */
  message: string;
}

/** The state of a screen that needs the server and cannot reach it. */
export function ConnectionError({ title, message }: ConnectionErrorProps): ReactElement {
  const client = useClient();
  const retry = useAsyncAction(() => client.synchronize());
  return (
    <EmptyState
      icon={CloudOff}
      tone="highlight"
      title={title}
      message={retry.errorMessage ?? message}
    >
      <Button label="Try again" isLoading={retry.isPending} onPress={() => void retry.run()} />
    </EmptyState>
  );
}

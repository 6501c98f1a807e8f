import { NO_RECIPE_MESSAGE } from '@weeknight/core/import/import-job.ts';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { InterruptionLayout, type InterruptionProps } from './interruption-layout.tsx';

const PASTE_ADVICE =
  'Some sites and posts don’t let apps read them. Copy the caption or the recipe and paste it instead.';

export function FailedScreen({
  url,
  errorMessage,
  send,
}: InterruptionProps & { url: string; errorMessage: string | null }): ReactElement {
  const isRejected = errorMessage !== null && errorMessage !== NO_RECIPE_MESSAGE;
  return (
    <InterruptionLayout url={url} send={send}>
      <EmptyState
        icon={SearchX}
        title={isRejected ? 'Couldn’t start the import' : NO_RECIPE_MESSAGE}
        message={isRejected ? errorMessage : PASTE_ADVICE}
      >
        <Button label="Try again" onPress={() => send({ type: 'submitText', text: url })} />
      </EmptyState>
    </InterruptionLayout>
  );
}

export function OfflineScreen(props: InterruptionProps): ReactElement {
  return (
    <InterruptionLayout {...props}>
      <EmptyState
        icon={CloudOff}
        tone="highlight"
        title="You’re offline"
        message="Importing needs a connection. Your link is kept, and we’ll read it when you’re back online."
      />
    </InterruptionLayout>
  );
}

export function PausedScreen(props: InterruptionProps): ReactElement {
  return (
    <InterruptionLayout {...props}>
      <EmptyState
        icon={CirclePause}
        tone="highlight"
        title="Importing is paused"
        message="We can’t read links right now. You can still paste a recipe or type it in."
      />
    </InterruptionLayout>
  );
}

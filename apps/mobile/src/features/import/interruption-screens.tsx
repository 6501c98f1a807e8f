import { type ImportFailureReason, NO_RECIPE_MESSAGE } from '@weeknight/core/import/import-job.ts';
import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { InterruptionLayout, type InterruptionProps } from './interruption-layout.tsx';

const FAILURE_STATES: Record<
  ImportFailureReason,
  { icon: LucideIcon; title: string; message: string }
> = {
  rejected: {
    icon: Lock,
    title: 'This site only opens in a browser',
    message: 'Open it here, and import the recipe once you can see it.',
  },
  no_recipe: {
    icon: SearchX,
    title: NO_RECIPE_MESSAGE,
    message: 'Some recipes only show in a browser, or after you sign in. Open the page to check.',
  },
  timeout: {
    icon: SearchX,
    title: NO_RECIPE_MESSAGE,
    message: 'The site took too long to answer. It may still open on your phone.',
  },
  unreachable: {
    icon: SearchX,
    title: NO_RECIPE_MESSAGE,
    message: 'We couldn’t reach that page. Check the link, or open it here.',
  },
};

export function FailedScreen({
  reason,
  ...props
}: InterruptionProps & { reason: ImportFailureReason }): ReactElement {
  const { send } = props;
  return (
    <InterruptionLayout {...props}>
      <EmptyState {...FAILURE_STATES[reason]}>
        <Button label="Open the page" icon={Globe} onPress={() => send({ type: 'openPage' })} />
        <Button label="Try again" variant="text" onPress={() => send({ type: 'retry' })} />
      </EmptyState>
    </InterruptionLayout>
  );
}

export function NotStartedScreen({
  errorMessage,
  ...props
}: InterruptionProps & { errorMessage: string }): ReactElement {
  return (
    <InterruptionLayout {...props}>
      <EmptyState icon={SearchX} title="Couldn’t start the import" message={errorMessage}>
        <Button label="Try again" onPress={() => props.send({ type: 'retry' })} />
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

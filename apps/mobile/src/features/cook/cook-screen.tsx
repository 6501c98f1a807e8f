import { router } from 'expo-router';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { DarkScreen } from '../../ui/dark-screen.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { CookSessionView } from './cook-session-view.tsx';
import { useCookActor } from './session/use-cook-session.ts';

function NoSessionView(): ReactElement {
  return (
    <Screen header={<NavigationHeader variant="close" />}>
      <EmptyState
        icon={CookingPot}
        title="Nothing on the stove"
        message="Open a dinner and tap Start cooking."
      >
        <Button label="Find a dinner" onPress={() => router.dismissTo('/browse')} />
      </EmptyState>
    </Screen>
  );
}

export function CookScreen(): ReactElement {
  const currentActor = useCookActor();
  // An ended session stays on screen while the route closes.
  const [initialActor] = useState(currentActor);
  const actor = currentActor ?? initialActor;
  return (
    <DarkScreen>
      {actor ? <CookSessionView key={actor.sessionId} actor={actor} /> : <NoSessionView />}
    </DarkScreen>
  );
}

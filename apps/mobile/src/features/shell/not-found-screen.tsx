import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Scene } from '../../ui/scene.tsx';
import { Screen } from '../../ui/screen.tsx';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        illustration={<Scene name="emptyPlate" />}
        title="That’s not on the menu"
        message="This link doesn’t lead anywhere in Weeknight. It may be old or incomplete."
      >
        <Button label="Back to Weeknight" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}

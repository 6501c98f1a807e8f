import type { ReactElement } from 'react';
import { useServices } from '../../services/services-provider.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Scene } from '../../ui/scene.tsx';
import { Screen } from '../../ui/screen.tsx';

export function UpdateRequiredScreen(): ReactElement {
  const { linkOpener } = useServices();
  return (
    <Screen
      footer={<Button label="Update Weeknight" onPress={() => void linkOpener.openStorePage()} />}
    >
      <EmptyState
        illustration={<Scene name="timer" />}
        title="Time for an update"
        message="This version of Weeknight is no longer supported. Your plan and grocery list will be waiting in the new one."
      />
    </Screen>
  );
}

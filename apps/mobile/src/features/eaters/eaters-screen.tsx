import type { ReactElement } from 'react';
import { LargeTitle } from '../../ui/large-title.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EaterList } from './eater-list.tsx';
import { PlannedConflicts } from './planned-conflicts.tsx';
import { SuitableRecipes } from './suitable-recipes.tsx';

export function EatersScreen(): ReactElement {
  return (
    <Screen header={<NavigationHeader />}>
      <LargeTitle
        title="Who’s eating"
        subtitle="Recipes, your plan and your grocery list adapt to everyone here."
      />
      <EaterList editorPath="/eater" />
      <PlannedConflicts />
      <SuitableRecipes />
    </Screen>
  );
}

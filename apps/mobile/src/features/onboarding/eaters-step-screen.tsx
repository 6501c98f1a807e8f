import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useEaters } from '../../hooks/use-eaters.ts';
import { Button } from '../../ui/button.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { Screen } from '../../ui/screen.tsx';
import { EaterList } from '../eaters/eater-list.tsx';
import { SuitableRecipes } from '../eaters/suitable-recipes.tsx';
import { OnboardingHeader } from './onboarding-header.tsx';

export function EatersStepScreen(): ReactElement {
  const hasOtherEaters = useEaters().length > 1;
  return (
    <Screen
      header={<OnboardingHeader stepIndex={1} onBack={navigateBack} />}
      footer={
        <Button
          label={hasOtherEaters ? 'That’s everyone' : 'Skip for now'}
          variant={hasOtherEaters ? 'primary' : 'secondary'}
          onPress={() => router.navigate('/onboarding/profile')}
        />
      }
    >
      <LargeTitle
        title="Who else is eating?"
        subtitle="Add children and anyone else you cook for. We’ll plan around what they can’t or won’t eat."
      />
      <EaterList editorPath="/onboarding/eater" />
      <SuitableRecipes />
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useClient } from '../../hooks/use-client.ts';
import { useEaters } from '../../hooks/use-eaters.ts';
import { Button } from '../../ui/button.tsx';
import { LargeTitle } from '../../ui/large-title.tsx';
import { Screen } from '../../ui/screen.tsx';
import { usePrecomputedAdaptations } from '../eaters/use-precomputed-adaptations.ts';
import { AllergenPicker } from '../preferences/allergen-picker.tsx';
import { DietPicker } from '../preferences/diet-picker.tsx';
import { PreferenceSection } from '../preferences/preference-section.tsx';
import { useConfirmSignOut } from '../sign-in/use-confirm-sign-out.ts';
import { OnboardingHeader } from './onboarding-header.tsx';

export function DietsStepScreen(): ReactElement {
  const client = useClient();
  const confirmSignOut = useConfirmSignOut();
  const { user } = useAccount();
  usePrecomputedAdaptations(useEaters());

  async function signOut(): Promise<void> {
    if (await confirmSignOut('Use a different account?', `You’re signed in as ${user.email}.`))
      await client.signOut();
  }

  return (
    <Screen
      header={<OnboardingHeader stepIndex={0} onBack={signOut} />}
      footer={<Button label="Continue" onPress={() => router.navigate('/onboarding/eaters')} />}
    >
      <LargeTitle
        title="How do you eat?"
        subtitle="Pick any that apply, or none. You can change this later in Settings."
      />
      <DietPicker value={user.diets} onChange={(diets) => client.updateProfile({ diets })} />
      <PreferenceSection
        title="Any allergies?"
        subtitle="We’ll hide dinners made with these, for your whole household. Always check the labels on what you buy."
      >
        <AllergenPicker
          value={user.allergens}
          onChange={(allergens) => client.updateProfile({ allergens })}
        />
      </PreferenceSection>
    </Screen>
  );
}

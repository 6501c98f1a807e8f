import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account.ts';
import { useClient } from '../../hooks/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { navigateBack } from '../../ui/navigate-back.ts';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { AllergenPicker } from '../preferences/allergen-picker.tsx';
import { DietPicker } from '../preferences/diet-picker.tsx';

export function DietsSheet(): ReactElement {
  const client = useClient();
  const { user } = useAccount();
  return (
    <Sheet
      title="Diets"
      subtitle="Browse and Plan my week follow these."
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <DietPicker value={user.diets} onChange={(diets) => client.updateProfile({ diets })} />
      <SectionHeader
        title="Allergens"
        subtitle="Dinners with these are hidden for your household."
      />
      <AllergenPicker
        value={user.allergens}
        onChange={(allergens) => client.updateProfile({ allergens })}
      />
    </Sheet>
  );
}

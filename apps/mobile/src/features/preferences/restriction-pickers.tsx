import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/use-account.ts';
import { useClient } from '../../hooks/use-client.ts';
import { SectionHeader } from '../../ui/section-header.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { AllergenPicker } from './allergen-picker.tsx';
import { DietPicker } from './diet-picker.tsx';

/** The user's diets and allergens. Each change is saved to the profile at once. */
export function RestrictionPickers(): ReactElement {
  const client = useClient();
  const { user } = useAccount();
  return (
    <>
      <DietPicker value={user.diets} onChange={(diets) => client.updateProfile({ diets })} />
      <View style={styles.allergens}>
        <SectionHeader
          title="Any allergies?"
          subtitle="We’ll hide dinners made with these, for your whole household. Always check the labels on what you buy."
        />
        <AllergenPicker
          value={user.allergens}
          onChange={(allergens) => client.updateProfile({ allergens })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  allergens: { gap: SPACING.sm, paddingTop: SPACING.xs },
});

import { ALLERGEN_LABELS, ALLERGENS, type Allergen } from '@weeknight/core/diets/diets.ts';
import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '../../ui/chip.tsx';
import { playSelectionHaptic } from '../../ui/haptics.ts';
import { toggleItem } from '../../ui/toggle-item.ts';

interface AllergenPickerProps {
  value: Allergen[];
  onChange: (allergens: Allergen[]) => void;
}

export function AllergenPicker({ value, onChange }: AllergenPickerProps): ReactElement {
  function toggleAllergen(allergen: Allergen): void {
    playSelectionHaptic();
    onChange(toggleItem(value, allergen));
  }

  return (
    <ChipGroup>
      {ALLERGENS.map((allergen) => (
        <Chip
          key={allergen}
          label={ALLERGEN_LABELS[allergen]}
          isSelected={value.includes(allergen)}
          onPress={() => toggleAllergen(allergen)}
        />
      ))}
    </ChipGroup>
  );
}

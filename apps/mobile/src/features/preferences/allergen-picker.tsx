import { ALLERGENS, getAllergenLabel, type Allergen } from '@weeknight/core/diets/diets.ts';
import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '../../ui/chip.tsx';
import { playSelectionHaptic } from '../../ui/haptics.ts';
import { toggleItem } from '../../ui/toggle-item.ts';

interface AllergenPickerProps {
  value: Allergen[];
  onChange: (allergens: Allergen[]) => void;
}

export function AllergenPicker({ value, onChange }: AllergenPickerProps): ReactElement {
  // `value` may contain an allergen that only a newer server knows.
  const options = [...new Set([...ALLERGENS, ...value])];

  function toggleAllergen(allergen: Allergen): void {
    playSelectionHaptic();
    onChange(toggleItem(value, allergen));
  }

  return (
    <ChipGroup>
      {options.map((allergen) => (
        <Chip
          key={allergen}
          label={getAllergenLabel(allergen)}
          isSelected={value.includes(allergen)}
          onPress={() => toggleAllergen(allergen)}
        />
      ))}
    </ChipGroup>
  );
}

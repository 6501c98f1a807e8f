import { LIMITS } from '@weeknight/core/api/limits.ts';
import { suggestFamilyNames } from '@weeknight/core/foods/food-families.ts';
import { capitalizeText } from '@weeknight/core/text/format-text.ts';
import { useState, type ReactElement } from 'react';
import { Chip, ChipGroup } from '../../ui/chip.tsx';
import { playSelectionHaptic } from '../../ui/haptics.ts';
import { SearchField } from '../../ui/search-field.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowToast } from '../../ui/toast/toast-provider.tsx';
import { toggleItem } from '../../ui/toggle-item.ts';

const COMMON_DISLIKES = [
  'mushrooms',
  'olives',
  'seafood',
  'cilantro',
  'eggplant',
  'tofu',
  'bell peppers',
  'beans',
];
const MAX_SUGGESTION_COUNT = 6;

interface DislikePickerProps {
  value: string[];
  onChange: (dislikedFoods: string[]) => void;
}

/** Shows the common dislikes and the chosen ones, or the matches of a search. */
export function DislikePicker({ value, onChange }: DislikePickerProps): ReactElement {
  const [query, setQuery] = useState('');
  // A deselected food stays in the list, so that no chip moves under the finger.
  const [listedNames, setListedNames] = useState(() => [
    ...new Set([...value, ...COMMON_DISLIKES]),
  ]);
  const showToast = useShowToast();
  const isSearching = query.trim() !== '';
  const names = isSearching ? suggestFamilyNames(query, MAX_SUGGESTION_COUNT) : listedNames;

  function toggleFood(name: string): void {
    const dislikedFoods = toggleItem(value, name);
    if (dislikedFoods.length > LIMITS.dislikedFoods) {
      showToast({ message: `Choose at most ${LIMITS.dislikedFoods} foods.` });
      return;
    }
    playSelectionHaptic();
    onChange(dislikedFoods);
    if (!listedNames.includes(name)) setListedNames([name, ...listedNames]);
    setQuery('');
  }

  function selectFirstMatch(): void {
    const [name] = names;
    if (isSearching && name && !value.includes(name)) toggleFood(name);
  }

  return (
    <>
      <SearchField
        label="Find a food"
        placeholder="Find any food"
        enterKeyHint="done"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={selectFirstMatch}
      />
      {names.length === 0 && (
        <Text variant="small" color="textSecondary">
          We don’t know “{query.trim()}”. Try one ingredient, like “beets”.
        </Text>
      )}
      <ChipGroup>
        {names.map((name) => (
          <Chip
            key={name}
            label={capitalizeText(name)}
            isSelected={value.includes(name)}
            onPress={() => toggleFood(name)}
          />
        ))}
      </ChipGroup>
    </>
  );
}

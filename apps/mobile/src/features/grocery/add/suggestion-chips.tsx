import { LIMITS } from '@weeknight/core/api/limits.ts';
import { suggestFoods } from '@weeknight/core/foods/suggest-foods.ts';
import { parseIngredientLine } from '@weeknight/core/ingredients/parse-ingredient-line.ts';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../ui/chip.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { AISLE_ICONS } from '../aisles/aisle-icons.ts';

const SUGGESTION_COUNT = 6;

interface SuggestionChipsProps {
  text: string;
  onSelect: (completedText: string) => void;
}

/** Completes the food's name in `text` and keeps the rest: "2 lem" becomes "2 lemons". */
export function SuggestionChips({ text, onSelect }: SuggestionChipsProps): ReactNode {
  if (text.length > LIMITS.itemNameLength) return null;
  const typedName = parseIngredientLine(text).name;
  const nameIndex = text.lastIndexOf(typedName);
  const suggestions = suggestFoods(typedName, SUGGESTION_COUNT);
  if (nameIndex === -1 || suggestions.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
    >
      {suggestions.map(({ name, aisle }) => {
        const completedText =
          text.slice(0, nameIndex) + name + text.slice(nameIndex + typedName.length);
        return (
          <Chip
            key={name}
            label={completedText}
            aria-label={`Add ${completedText}`}
            icon={AISLE_ICONS[aisle]}
            onPress={() => onSelect(completedText)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});

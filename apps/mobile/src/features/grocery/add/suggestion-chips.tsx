import { suggestItems } from '@weeknight/core/grocery/suggest-items.ts';
import { capitalizeText } from '@weeknight/core/text/format-text.ts';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../ui/chip.tsx';
import { SPACING } from '../../../ui/theme/tokens.ts';
import { getAisleIcon } from '../aisles/aisle-icons.ts';
import { usePastItems } from './use-past-items.ts';

interface SuggestionChipsProps {
  text: string;
  onSelect: (completedText: string) => void;
}

export function SuggestionChips({ text, onSelect }: SuggestionChipsProps): ReactNode {
  const suggestions = suggestItems(text, usePastItems());
  if (suggestions.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {suggestions.map(({ completedText, aisle }) => (
        <Chip
          key={completedText}
          label={capitalizeText(completedText)}
          aria-label={`Add ${completedText}`}
          icon={getAisleIcon(aisle)}
          onPress={() => onSelect(completedText)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.screen, marginBottom: -SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
});

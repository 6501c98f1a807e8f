import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { RecipeSectionHeader } from './recipe-section-header.tsx';

export function RecipeNotes({ notes }: { notes: string }): ReactElement | null {
  const paragraphs = notes.split('\n').filter((paragraph) => paragraph.trim() !== '');
  if (paragraphs.length === 0) return null;
  return (
    <View style={styles.section}>
      <RecipeSectionHeader title="Notes" />
      {paragraphs.map((paragraph, index) => (
        <Text key={index}>{paragraph}</Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });

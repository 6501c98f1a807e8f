import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../ui/section-header.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';

export function RecipeNotes({ notes }: { notes: string }): ReactElement | null {
  const paragraphs = notes.split('\n').filter((paragraph) => paragraph.trim() !== '');
  if (paragraphs.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title="Notes" />
      {paragraphs.map((paragraph, index) => (
        <Text key={index}>{paragraph}</Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });

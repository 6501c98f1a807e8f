import type { PlanEntry } from '@weeknight/core/plan/plan-entry.ts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { NIGHT_APPEARANCES } from '../plan/planned-night.ts';

const CONTENT_BY_KIND = {
  leftovers: {
    message: 'Nothing to cook, nothing to buy.',
    label: 'Cook instead',
    variant: 'secondary',
  },
  eatingOut: {
    message: 'The kitchen has the night off.',
    label: 'Cook instead',
    variant: 'secondary',
  },
  recipe: {
    message: 'It’s no longer in your recipes.',
    label: 'Choose another dinner',
    variant: 'primary',
  },
} as const;

/** The card of Leftovers, Eating out or a deleted import. */
export function NoRecipeCard({ entry }: { entry: PlanEntry }): ReactElement {
  const { message, ...buttonProps } = CONTENT_BY_KIND[entry.kind];
  return (
    <Card isPadded={false} style={styles.card}>
      <EmptyState {...NIGHT_APPEARANCES[entry.kind]} message={message}>
        <Button {...buttonProps} onPress={() => router.push(`/plan/choose?date=${entry.date}`)} />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingTop: 36, paddingBottom: SPACING.xs },
});

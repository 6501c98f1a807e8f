import { router } from 'expo-router';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { SPACING } from '../../ui/theme/tokens.ts';
import { getNightAppearance, type PlannedNight } from '../plan/planned-night.ts';

const CONTENT_BY_KIND = {
  empty: {
    message: 'Cook, have leftovers or go out.',
    label: 'Choose a dinner',
    variant: 'primary',
  },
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

/** The card of an empty night, Leftovers, Eating out or a deleted import. */
export function NoRecipeCard({ night }: { night: PlannedNight }): ReactElement {
  const { message, ...buttonProps } = CONTENT_BY_KIND[night.entry?.kind ?? 'empty'];
  const { title, icon, tone } = getNightAppearance(night);
  return (
    <Card isPadded={false} style={styles.card}>
      <EmptyState
        title={title}
        message={message}
        icon={night.entry ? icon : CookingPot}
        tone={tone}
      >
        <Button {...buttonProps} onPress={() => router.push(`/plan/choose?date=${night.date}`)} />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingTop: 36, paddingBottom: SPACING.xs },
});
